import { buildRecord } from '@kikicho/server/test/support/records';
import { expect, test } from './support/fixtures';
import {
  drawFrontLabel,
  enterSake,
  getHistoryCards,
  openSettings,
  rateAndSave,
  setUsedScans,
} from './support/scenarios';

test('1. Scan uses quota', async ({ phone, camera }) => {
  await camera.showImage(await drawFrontLabel());
  await phone.signIn();
  await expect(phone.getCounter()).toContainText('10/10 this month');

  await phone.startLogging('Scan label');
  await phone.takePhoto();

  await expect(phone.getField('Name')).toHaveValue(/^Hakkaisan Junmai Daiginjo/);
  await expect(phone.getField('Brewery')).toHaveValue('八海醸造');
  await expect(phone.getButton('Grade: Junmai Daiginjo')).toBeVisible();
  await expect(phone.getField('Polishing ratio (%)')).toHaveValue('45');
  await phone.restartApp();
  await expect(phone.getCounter()).toHaveAccessibleName('9 Label scans left 9/10 this month');
});

test('2. Quota exhausted', async ({ phone, server }) => {
  const account = await phone.signIn();
  await setUsedScans(server.databaseUrl, account.user.id, 10);
  const [catalogSake] = (await account.getJson('/picks')).picks;

  await phone.tapButton('Log sake');
  await expect(phone.getButton(/^Scan label/)).toBeDisabled();
  await expect(phone.getButton(/^Share a review/)).toBeVisible();

  await phone.tapButton(/^Scan barcode/);
  await phone.fillFields({ 'Barcode number': catalogSake.barcodes[0] });
  await phone.tapButton('Look up');
  await expect(phone.page.getByRole('heading', { name: catalogSake.name.en })).toBeVisible();

  await phone.tapButton('Back');
  await enterSake(phone, 'Typed Sake', 'Log a tasting');
  await rateAndSave(phone);
  await expect(getHistoryCards(phone)).toContainText('Typed Sake');
});

test('3. Earning a scan', async ({ phone, server }) => {
  const account = await phone.signIn();
  await setUsedScans(server.databaseUrl, account.user.id, 10);

  await enterSake(phone, 'Shared Sake', 'Log a tasting');
  await expect(phone.getText('Sharing earns 1 scan.')).toBeVisible();
  await phone.toggleSwitch('Share as a review');
  await rateAndSave(phone);

  await expect(phone.page.getByRole('status')).toContainText('You earned 1 scan');
  await phone.openTab('Home');
  await expect(phone.getCounter()).toHaveAccessibleName(
    '1 Label scans left 0/10 this month + 1 earned',
  );
  await expect.poll(() => account.getJson('/quota')).toMatchObject({ remaining: 1 });
});

test('4. Tasting saved', async ({ openPhone }) => {
  const phone = await openPhone({
    permissions: ['geolocation'],
    geolocation: { latitude: 35.7, longitude: 139.74 },
  });
  const axes = { Aroma: 5, Sweetness: 2, Acidity: 4, Body: 1, Cleanness: 5 };
  await phone.continueAsGuest();
  await enterSake(phone, 'Earlier Sake', 'Log a tasting');
  await rateAndSave(phone);

  await enterSake(phone, 'Latest Sake', 'Log a tasting');
  for (const [axis, value] of Object.entries(axes)) await phone.setSlider(axis, value);
  await phone.tapButton('Add Sashimi');
  await phone.fillFields({ Notes: 'Pear and melon', Companions: 'Minji', Place: 'Kagurazaka' });
  await phone.toggleSwitch('Save my location');
  await rateAndSave(phone, 4.5);

  await expect(getHistoryCards(phone)).toHaveText([/Latest Sake.*4\.5/, /Earlier Sake/]);
  await getHistoryCards(phone).first().click();
  for (const text of [
    '4.5',
    'Pear and melon',
    'Sashimi',
    'Minji',
    'Kagurazaka',
    '35.7000, 139.7400',
  ]) {
    await expect(phone.getText(text)).toBeVisible();
  }
  for (const [axis, value] of Object.entries(axes))
    await expect(phone.getText(`${axis}${value}/5`)).toBeVisible();
});

test('5. Prefecture map', async ({ phone }) => {
  await phone.continueAsGuest();
  await enterSake(phone, 'Snow Country', 'Log a tasting', 'Niigata');
  await rateAndSave(phone);

  await phone.openTab('Profile');
  await phone.selectOption('Prefecture map');

  await expect(phone.getText('1/47')).toBeVisible();
  await expect(phone.page.locator('[data-testid^=prefecture][fill="#1F3A5F"]')).toHaveAttribute(
    'data-testid',
    'prefecture-15',
  );
});

test('6. Readiness unknown', async ({ phone }) => {
  const requestUrls = [];
  phone.page.on('request', (request) => requestUrls.push(request.url()));
  await phone.continueAsGuest();
  await enterSake(phone, 'Undated Sake', 'Add to cellar');
  await phone.tapButton('Save');

  await phone.tapButton(/^Undated Sake/);

  await expect(phone.getText('Readiness unknown')).toBeVisible();
  expect(requestUrls.filter((url) => url.endsWith('/readiness'))).toEqual([]);
});

test('7. Taste picks', async ({ phone }) => {
  const account = await phone.signIn();
  const tastedSake = (await account.getJson('/picks')).picks.slice(0, 5);
  await account.syncRecords(tastedSake.map(({ id }) => buildRecord('tasting', { sakeId: id })));
  const { picks } = await account.getJson('/picks');

  await phone.restartApp();

  const cards = phone.page.getByTestId('pick');
  await expect(phone.getText('Picked for your taste')).toBeVisible();
  await expect(cards).toHaveCount(6);
  await expect(cards).toContainText(picks.map((sake) => sake.description.en));
  for (const card of await cards.all()) {
    await card.scrollIntoViewIfNeeded();
    await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 720);
  }
  for (const { name } of tastedSake)
    await expect(cards.getByText(name.en, { exact: true })).toHaveCount(0);
});

test('8. Daily pick rollover', async ({ phone }) => {
  const { page } = phone;
  await page.clock.install({ time: '2030-01-31T23:50:00+09:00' });
  await phone.restartApp();
  await phone.continueAsGuest();
  const pickOnThe31st = await page.getByTestId('daily-pick').textContent();

  await Promise.all([
    page.waitForResponse(/daily-pick\?date=2030-02-01/),
    page.clock.fastForward('15:00'),
  ]);

  await expect(page.getByTestId('daily-pick')).not.toHaveText(pickOnThe31st);
});

test('9. Location denied', async ({ phone }) => {
  await phone.continueAsGuest();

  await phone.openTab('Explore');

  await expect(
    phone.page.getByRole('radiogroup', { name: 'Browse by' }).getByRole('radio'),
  ).toHaveText(['Region']);
  await expect(phone.page.getByTestId('place').first()).toBeVisible();
});

test('10. Offline logging', async ({ phone, openPhone }) => {
  const { user } = await phone.signIn();
  await phone.setOffline(true);
  await enterSake(phone, 'Airplane Sake', 'Add to wishlist');
  await phone.tapButton('Save');
  await expect(phone.getText(/waiting for backup/)).toBeVisible();

  await phone.setOffline(false);

  await expect(phone.getText('Everything is backed up')).toBeVisible();
  const secondPhone = await openPhone();
  await secondPhone.signIn(user.email);
  await secondPhone.openTab('Journal');
  await secondPhone.selectOption('Wishlist');
  await expect(secondPhone.getText('Airplane Sake')).toBeVisible();
});

test('11. Community notes', async ({ phone }) => {
  const notes = 'Soft pear, then steamed rice. '.repeat(50).slice(0, -4).concat('END.');
  await phone.signIn();
  await enterSake(phone, 'Long Review', 'Log a tasting');
  await phone.fillFields({ Notes: notes });
  await phone.toggleSwitch('Share as a review');
  await rateAndSave(phone);

  await phone.openTab('Community');

  expect(notes).toHaveLength(1500);
  await expect(phone.page.getByTestId('review')).toHaveCount(6);
  const hiddenHeight = await phone
    .getText(notes)
    .evaluate((element) => element.scrollHeight - element.clientHeight);
  expect(hiddenHeight).toBe(0);
});

test('12. Language switch', async ({ phone }) => {
  const account = await phone.signIn();
  const { picks } = await account.getJson('/picks');
  const untranslatedSake = buildRecord('sake', { name: { en: 'Yukiguni', ja: '雪国' } });
  await account.syncRecords([
    untranslatedSake,
    buildRecord('tasting', { sakeId: untranslatedSake.id }),
  ]);
  await openSettings(phone);

  await phone.selectOption('한국어');

  await phone.tapButton('뒤로');
  await expect(phone.page.getByRole('tab')).toContainText([
    '홈',
    '기록',
    '탐색',
    '커뮤니티',
    '프로필',
  ]);
  await phone.restartApp();
  await expect(phone.getText(picks[0].name.ko)).toBeVisible();
  await phone.openTab('기록');
  await expect(phone.getText('雪国')).toBeVisible();
});
