import { signIn } from '@kikicho/server/test/support/api-client';
import { buildRecord } from '@kikicho/server/test/support/records';
import { expect, test } from './support/fixtures';
import { getHistoryCards, rateAndSave } from './support/scenarios';

const SAPPORO = { latitude: 43.06, longitude: 141.35 };

test('Distance mode sorts shops from the nearest', async ({ openPhone }) => {
  const phone = await openPhone({ permissions: ['geolocation'], geolocation: SAPPORO });
  await phone.continueAsGuest();

  await phone.openTab('Explore');

  const shops = phone.page.getByTestId('place');
  await expect(shops.nth(0)).toContainText('0.2 km · 北海道札幌市');
  await expect(shops.nth(1)).toContainText('函館市');
});

test('bars filter by prefecture and rare stock', async ({ phone }) => {
  const account = await phone.signIn();
  const expectedBars = await account.getJson('/bars?prefecture=13&rare=true');
  await phone.openTab('Explore');
  await phone.selectOption('Bars');

  await phone.tapButton('All Japan');
  await phone.selectOption('Tokyo');
  await phone.page.getByRole('checkbox', { name: 'Rare stock' }).click();

  await expect(phone.page.getByTestId('place')).toHaveText(
    expectedBars.map((bar) => new RegExp(bar.name)),
  );
});

test('offline, the finders need a connection and recover with it', async ({ phone }) => {
  await phone.continueAsGuest();
  await phone.setOffline(true);

  await phone.openTab('Explore');
  await expect(phone.getText('Needs connection')).toBeVisible();

  await phone.setOffline(false);
  await expect(phone.page.getByTestId('place').first()).toBeVisible();
});

test("a tasting logged from someone's review outlives their account", async ({ phone, server }) => {
  const reviewer = await signIn(server);
  const sake = buildRecord('sake', { name: { en: 'Reviewed Sake' } });
  const account = await phone.signIn();
  await reviewer.syncRecords([sake, buildRecord('tasting', { sakeId: sake.id, shared: true })]);
  await phone.openTab('Community');
  await phone.page
    .getByRole('button', { name: /^Reviewed Sake/ })
    .first()
    .click();
  await phone.tapButton('Log a tasting');
  await rateAndSave(phone);
  await expect(phone.getText('Everything is backed up')).toBeVisible();

  await reviewer.sendRequest('DELETE', '/account');

  await expect(getHistoryCards(phone)).toContainText('Reviewed Sake');
  const [ownSake, tasting] = (await account.syncRecords()).records;
  expect(ownSake).toMatchObject({ id: tasting.sakeId, name: sake.name });
});
