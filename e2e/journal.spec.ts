import { addDays, getJapanDate } from '@kikicho/domain';
import { buildRecord } from '@kikicho/server/test/support/records';
import { expect, test } from './support/fixtures';
import { chooseCardAction, enterSake, getHistoryCards, rateAndSave } from './support/scenarios';

test('invalid input shows its reason at the field and keeps what was typed', async ({ phone }) => {
  await phone.continueAsGuest();
  await phone.startLogging('Enter manually');
  await phone.fillFields({ Name: 'Strong Sake', Brewery: 'Test Brewery', 'Alcohol (%)': '４０' });
  await phone.pickDate('Bottling date', '2099-01-01');
  await phone.getField('Name').scrollIntoViewIfNeeded();

  await phone.tapButton('Add to cellar');

  await expect(phone.getText('Enter a number from 0 to 25.')).toBeInViewport();
  await expect(phone.getText('The date can’t be in the future.')).toBeVisible();
  await expect(phone.getField('Alcohol (%)')).toHaveValue('４０');
});

test('Manual suggests catalog sake offline', async ({ phone }) => {
  await phone.continueAsGuest();
  await phone.setOffline(true);
  await phone.startLogging('Enter manually');

  await phone.fillFields({ Name: '닷사이 45' });
  await phone.tapButton(/^Dassai/);

  await expect(phone.getButton('Prefecture: Yamaguchi')).toBeVisible();
  await expect(phone.getField('Polishing ratio (%)')).toHaveValue('45');
});

test('a half-written tasting survives closing the app', async ({ phone }) => {
  await phone.continueAsGuest();
  await enterSake(phone, 'Interrupted Sake', 'Log a tasting');
  await phone.fillFields({ Notes: 'Green apple and' });
  await phone.setSlider('Rating', 3);

  await phone.restartApp();
  await phone.openTab('Journal');
  await phone.tapButton(/^Interrupted Sake/);

  await expect(phone.getField('Notes')).toHaveValue('Green apple and');
});

test('the next glass keeps the place and companions', async ({ phone }) => {
  await phone.continueAsGuest();
  await enterSake(phone, 'First Glass', 'Log a tasting');
  await phone.setSlider('Rating', 4);
  await phone.fillFields({ Place: 'Ebisu', Companions: '민지' });

  await phone.tapButton('Save and next glass');
  await phone.tapButton(/^Enter manually/);
  await phone.fillFields({ Name: 'Second Glass', Brewery: 'Test Brewery' });
  await phone.tapButton('Log a tasting');

  await expect(phone.getField('Place')).toHaveValue('Ebisu');
  await expect(phone.getButton('Remove 민지')).toBeVisible();
});

test('a Korean name composed while a sync lands becomes one chip on Enter', async ({ phone }) => {
  const { page } = phone;
  const account = await phone.signIn();
  const inputMethod = await page.context().newCDPSession(page);
  const composeText = (text) =>
    inputMethod.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  await phone.setOffline(true);
  await account.syncRecords([buildRecord('sake')]);
  await enterSake(phone, 'Composed Sake', 'Log a tasting');
  await phone.getField('Companions').focus();

  await composeText('ㅎ');
  await Promise.all([page.waitForResponse(/\/sync/), phone.setOffline(false)]);
  await composeText('하');
  await composeText('한');
  await inputMethod.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await inputMethod.send('Input.insertText', { text: '한' });
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { name: /^Remove/ })).toHaveAccessibleName('Remove 한');
  await expect(phone.getField('Companions')).toBeEmpty();
});

test('a date picked just after midnight in Tokyo is the same day in Los Angeles', async ({
  phone,
  openPhone,
}) => {
  const { user } = await phone.signIn();
  await phone.page.clock.setSystemTime('2026-01-01T00:15:00+09:00');
  await enterSake(phone, 'New Year Sake', 'Log a tasting');
  await rateAndSave(phone);
  await expect(phone.getText('Everything is backed up')).toBeVisible();

  const travellingPhone = await openPhone({ timezoneId: 'America/Los_Angeles' });
  await travellingPhone.signIn(user.email);
  await travellingPhone.openTab('Journal');

  await expect(getHistoryCards(travellingPhone)).toContainText('Jan 1, 2026');
});

test('History shows an edit and filters by name', async ({ phone }) => {
  await phone.continueAsGuest();
  for (const name of ['<script>100% 🍶', 'Other Sake']) {
    await enterSake(phone, name, 'Log a tasting');
    await rateAndSave(phone);
  }

  await chooseCardAction(phone, '<script>100% 🍶', 'Edit');
  await rateAndSave(phone, 2.5);
  await phone.fillFields({ 'Search by name': '%' });

  await expect(getHistoryCards(phone)).toHaveText([/<script>100% 🍶.*2\.5/]);
});

test("a swipe changes a bottle's status", async ({ phone }) => {
  const { mouse } = phone.page;
  await phone.continueAsGuest();
  await enterSake(phone, 'Cellar Sake', 'Add to cellar');
  await phone.tapButton('Save');
  await phone.getButton(/^Cellar Sake/).hover();
  const { y } = await phone.getButton(/^Cellar Sake/).boundingBox();

  await mouse.move(300, y + 20);
  await mouse.down();
  await mouse.move(60, y + 20, { steps: 12 });
  await mouse.up();
  await phone.tapButton('Mark opened');

  await expect(phone.getButton(/^Cellar Sake/)).toContainText('Opened');
  await phone.selectOption('Unopened');
  await expect(phone.getText('No matches')).toBeVisible();
});

test('a deleted bottle comes back with Undo', async ({ phone }) => {
  await phone.continueAsGuest();
  await enterSake(phone, 'Cellar Sake', 'Add to cellar');
  await phone.tapButton('Save');

  await chooseCardAction(phone, 'Cellar Sake', 'Delete');
  await expect(phone.getText('Your cellar is empty')).toBeVisible();
  await phone.tapButton('Undo');

  await expect(phone.getButton(/^Cellar Sake/)).toBeVisible();
});

test('a wish moves to the cellar, and its purchase earns a guest a scan', async ({ phone }) => {
  await phone.continueAsGuest();
  await enterSake(phone, 'Wished Sake', 'Add to wishlist');
  await phone.tapButton('Save');

  await chooseCardAction(phone, 'Wished Sake', 'Move to cellar');
  await phone.tapButton('Bought today');
  await phone.tapButton('Save');

  await expect(phone.getButton(/^Wished Sake.*Unopened/)).toBeVisible();
  await phone.selectOption('Wishlist');
  await expect(phone.getText('Nothing on your wishlist')).toBeVisible();
  await phone.openTab('Home');
  await expect(phone.getCounter()).toContainText('10/10 this month + 1 earned');
});

test('a dated bottle shows its verdict and chill advice', async ({ phone }) => {
  await phone.continueAsGuest();
  await enterSake(phone, 'Dated Sake', 'Add to cellar');
  await phone.pickDate('Bottling date', addDays(getJapanDate(new Date()), -400));
  await phone.selectOption('Opened');
  await phone.tapButton('Save');

  await phone.tapButton(/^Dated Sake/);

  await expect(phone.getText('Past its peak')).toBeVisible();
  await expect(phone.getText('Keep it in the fridge')).toBeVisible();
});

test('a tap on the map lists the sake of that prefecture', async ({ phone }) => {
  await phone.continueAsGuest();
  await enterSake(phone, 'Northern Sake', 'Log a tasting', 'Hokkaido');
  await rateAndSave(phone);
  await phone.openTab('Profile');
  await phone.selectOption('Prefecture map');

  await phone.page.getByTestId('prefecture-1').click();

  await expect(phone.page.getByRole('dialog', { name: 'Hokkaido' })).toContainText('Northern Sake');
});

test('a long History loads to its end as it is scrolled', async ({ phone }) => {
  const account = await phone.signIn();
  const sake = buildRecord('sake');
  const tastings = Array.from({ length: 100 }, (_, index) =>
    buildRecord('tasting', { sakeId: sake.id, date: addDays('2025-01-01', index) }),
  );
  await account.syncRecords([sake, ...tastings]);
  await phone.restartApp();
  await phone.openTab('Journal');
  await getHistoryCards(phone).first().hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    expect(await phone.getText('Jan 1, 2025').count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test("a user's own sake can be corrected", async ({ phone }) => {
  await phone.continueAsGuest();
  await enterSake(phone, 'Mispelt Sake', 'Add to cellar');
  await phone.tapButton('Save');
  await phone.tapButton(/^Mispelt Sake/);

  await phone.tapButton('Edit sake');
  await phone.fillFields({ Name: 'Corrected Sake' });
  await phone.tapButton('Save');

  await expect(phone.page.getByRole('heading', { name: 'Corrected Sake' })).toBeVisible();
});
