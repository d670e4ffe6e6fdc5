import { randomUUID } from 'node:crypto';
import { signIn } from '@kikicho/server/test/support/api-client';
import { expect, test } from './support/fixtures';
import { enterSake, getHistoryCards, openSettings, rateAndSave } from './support/scenarios';

test("a guest's records upload on the first sign-in", async ({ phone, server }) => {
  const email = `${randomUUID()}@example.test`;
  await phone.continueAsGuest();
  await enterSake(phone, 'Guest Sake', 'Log a tasting');
  await rateAndSave(phone);

  await openSettings(phone);
  await phone.tapButton(/^Sign in/);
  await phone.submitSignIn(email);
  await phone.fillFields({ 'Display name': '민지' });
  await phone.tapButton('Save');

  await expect(phone.getText('Everything is backed up')).toBeVisible();
  expect(await (await signIn(server, email)).syncRecords()).toMatchObject({
    user: { displayName: '민지' },
    records: [{ name: { en: 'Guest Sake' } }, { rating: 4 }],
  });
});

test('sign-out warns of unsynced changes and hides the journal from the guest', async ({
  phone,
}) => {
  await phone.signIn();
  await phone.setOffline(true);
  await enterSake(phone, 'Private Sake', 'Log a tasting');
  await rateAndSave(phone);

  await openSettings(phone);
  await phone.tapButton('Sign out');
  await expect(phone.page.getByRole('dialog')).toContainText('Changes not backed up yet: 2');
  await phone.tapButton('Sign out');

  await phone.tapButton('Back');
  await phone.openTab('Journal');
  await expect(phone.getText('No tastings yet')).toBeVisible();
});

test('deleting the account ends its other sessions, which keep their data', async ({
  phone,
  openPhone,
}) => {
  const { user } = await phone.signIn();
  await enterSake(phone, 'Kept Sake', 'Log a tasting');
  await rateAndSave(phone);
  const otherPhone = await openPhone();
  await otherPhone.signIn(user.email);

  await openSettings(otherPhone);
  await otherPhone.tapButton('Delete account');
  await otherPhone.tapButton('Delete');
  await expect(otherPhone.getText('Account deleted')).toBeVisible();

  await phone.restartApp();
  await phone.openTab('Journal');
  await expect(phone.getText('Backup is paused until you sign in again.')).toBeVisible();
  await expect(getHistoryCards(phone)).toContainText('Kept Sake');
});
