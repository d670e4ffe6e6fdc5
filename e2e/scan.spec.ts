import { drawLabel } from '@kikicho/server/test/support/draw-label';
import { createSolidImage } from '@kikicho/server/test/support/photos';
import { drawBarcode } from './support/draw-barcode';
import { expect, test } from './support/fixtures';
import { drawFrontLabel, getHistoryCards, rateAndSave } from './support/scenarios';

test.beforeEach(async ({ camera }) => camera.showImage(await drawFrontLabel()));

test('a scanned and rated tasting takes six taps from Home', async ({ phone }) => {
  await phone.continueAsGuest();

  await phone.tapButton('Log sake');
  await phone.tapButton(/^Scan label/);
  await phone.takePhoto();
  await phone.tapButton('Log a tasting');
  await phone.setSlider('Rating', 4);
  await phone.tapButton('Save');

  await expect(getHistoryCards(phone)).toContainText('Hakkaisan');
});

test('the back label is free and fills only blank fields', async ({ phone }) => {
  await phone.continueAsGuest();
  await phone.startLogging('Scan label');
  await phone.takePhoto();
  await phone.fillFields({ 'Alcohol (%)': '' });

  await phone.tapButton('Add back label (free)');
  await phone.choosePhoto(
    await drawLabel({ lines: ['精米歩合 60%', 'アルコール分 17度', '製造年月 2025.11'] }),
  );

  await expect(phone.getField('Alcohol (%)')).toHaveValue('17');
  await expect(phone.getButton('Bottling date: Nov 1, 2025')).toBeVisible();
  await expect(phone.getField('Polishing ratio (%)')).toHaveValue('45');
  await expect(phone.getText('Label read · 9 left')).toBeVisible();
});

test('bad photos are refused and cost nothing', async ({ phone }) => {
  const label = await drawFrontLabel();
  const badPhotos = [
    [Buffer.alloc(0), 'Couldn’t open this photo'],
    [Buffer.from('not an image'), 'Couldn’t open this photo'],
    [label.subarray(0, 100), 'Couldn’t open this photo'],
    [Buffer.concat([label, Buffer.alloc(11e6)]), 'This photo is too large'],
    [await createSolidImage('white', 7200).toBuffer(), 'This photo is too large'],
  ];
  await phone.continueAsGuest();
  await phone.startLogging('Scan label');

  for (const [photo, expectedTitle] of badPhotos) {
    await phone.choosePhoto(photo);
    await expect(phone.getText(expectedTitle)).toBeVisible();
    await phone.tapButton('Take another photo');
  }

  await phone.tapButton('Back');
  await expect(phone.getCounter()).toContainText('10/10');
});

test('a cancelled scan that was charged is offered back for free', async ({ phone }) => {
  const account = await phone.signIn();
  await phone.page.route(/\/scan\?scanId/, (route) => void route.fetch(), { times: 1 });
  await phone.startLogging('Scan label');
  await phone.takePhoto();
  await expect.poll(() => account.getJson('/quota')).toMatchObject({ used: 1 });

  await phone.tapButton('Cancel');
  await phone.tapButton('Log sake');
  await phone.tapButton(/^Finish your last scan/);

  await expect(phone.getText('Label read · 9 left')).toBeVisible();
});

test('with no signal, the photo and tasting are kept as a draft and read later', async ({
  phone,
}) => {
  await phone.continueAsGuest();
  await phone.setOffline(true);
  await phone.startLogging('Scan label');
  await phone.takePhoto();
  await expect(phone.getText('Needs connection')).toBeVisible();
  await phone.tapButton('Rate now, read it later');
  await rateAndSave(phone, 3.5);
  await expect(phone.getText('Kept as a draft')).toBeVisible();

  await phone.setOffline(false);
  await phone.tapButton(/^Label not read yet/);
  await phone.tapButton('Log a tasting');
  await phone.tapButton('Save');

  await expect(getHistoryCards(phone)).toHaveText([/Hakkaisan.*3\.5/]);
});

test('a label photo is restored on a new phone', async ({ phone, openPhone }) => {
  const { user } = await phone.signIn();
  await phone.startLogging('Scan label');
  await phone.takePhoto();
  await phone.tapButton('Log a tasting');
  await rateAndSave(phone);
  await expect(phone.getText('Everything is backed up')).toBeVisible();

  const newPhone = await openPhone();
  await newPhone.signIn(user.email);
  await newPhone.openTab('Journal');

  await expect(getHistoryCards(newPhone).locator('img')).toHaveAttribute('src', /^blob:/);
});

test('with the camera denied, manual entry and settings are offered', async ({ openPhone }) => {
  const phone = await openPhone({ permissions: [] });
  await phone.continueAsGuest();
  await phone.startLogging('Scan label');

  await expect(phone.getButton('Open settings')).toBeVisible();
  await phone.tapButton('Enter manually');
  await expect(phone.getField('Name')).toBeVisible();
});

test("an unknown barcode opens Manual, and then finds the user's own sake", async ({
  phone,
  camera,
}) => {
  await camera.showImage(await drawBarcode('0036000291452'));
  await phone.continueAsGuest();
  await phone.startLogging('Scan barcode');
  await expect(phone.getText('Barcode 0036000291452 will find this sake.')).toBeVisible();
  await phone.fillFields({ Name: 'Exported Sake', Brewery: 'Test Brewery' });
  await phone.tapButton('Add to wishlist');
  await phone.tapButton('Save');

  await phone.startLogging('Scan barcode');

  await expect(phone.page.getByRole('heading', { name: 'Exported Sake' })).toBeVisible();
});
