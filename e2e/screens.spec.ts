import { addDays, getJapanDate, getPrefectureName, LOCALES } from '@kikicho/domain';
import { signIn } from '@kikicho/server/test/support/api-client';
import { drawLabel } from '@kikicho/server/test/support/draw-label';
import { buildRecord } from '@kikicho/server/test/support/records';
import { test } from './support/fixtures';
import { createScreenTour } from './support/screen-tour';

const LONG_NAME = {
  en: 'Koshinokagetora Shizukushibori Junmai Daiginjo Muroka Namagenshu Winter Limited Edition',
  ko: '고시노카게토라 시즈쿠시보리 준마이 다이긴조 무로카 나마겐슈 겨울 한정판',
  ja: '越乃景虎 袋吊り雫搾り純米大吟醸無濾過生原酒 全国新酒鑑評会出品 冬季限定',
};

function buildJournal() {
  const sake = buildRecord('sake', {
    name: LONG_NAME,
    grade: 'junmai_daiginjo',
    polishingRatio: 35,
    abv: 16.5,
    unpasteurized: true,
  });
  const otherSake = buildRecord('sake', {
    name: { ja: '作 雅乃智' },
    brewery: '清水清三郎商店',
    prefectureCode: 24,
    grade: 'tokubetsu_junmai',
  });
  const lastMonth = addDays(getJapanDate(new Date()), -40);
  return [
    sake,
    otherSake,
    buildRecord('tasting', {
      sakeId: sake.id,
      date: lastMonth,
      rating: 4.5,
      aroma: 5,
      body: 2,
      notes: 'Melon, then a long dry finish.',
      place: '神楽坂',
      pairings: ['Oysters'],
      companions: ['민지', 'Ken'],
    }),
    buildRecord('tasting', { sakeId: otherSake.id, cleanness: 5 }),
    buildRecord('tasting', { sakeId: otherSake.id, rating: 3.5, sweetness: 1 }),
    buildRecord('bottle', {
      sakeId: sake.id,
      bottlingDate: lastMonth,
      purchasedAt: lastMonth,
      purchasePrice: 5500,
    }),
    buildRecord('bottle', { sakeId: otherSake.id, status: 'opened' }),
    buildRecord('wish', { sakeId: sake.id, reason: 'buy_again', note: 'For New Year' }),
  ];
}

test.describe.configure({ timeout: 300_000 });

for (const locale of LOCALES) {
  test(`a new guest's screens fit and are accessible (${locale})`, async ({ openPhone }) => {
    const phone = await openPhone({ locale });
    const { page } = phone;
    const { auditScreen, tapButton, selectOption, openTab } = await createScreenTour(phone, locale);

    await auditScreen('onboarding', 'onboarding.guestHint');
    await tapButton('onboarding.continueAsGuest');
    await auditScreen('home', page.getByTestId('daily-pick'));
    await auditScreen('home-picks', page.getByTestId('pick').nth(1));
    await page.getByTestId('pick').first().click();
    await auditScreen('catalog-sake', 'sake.logTasting');
    await tapButton('shops.whereToBuy');
    await auditScreen('where-to-buy', page.getByTestId('place').first());
    await page.getByTestId('place').first().click();
    await auditScreen('shop', 'places.directions');
    await tapButton('common.close');
    await tapButton('common.back');
    await tapButton('common.back');

    await openTab('journal');
    await auditScreen('history-empty', 'history.emptyTitle');
    await selectOption('journal.cellar');
    await auditScreen('cellar-empty', 'cellar.emptyTitle');
    await selectOption('journal.wishlist');
    await auditScreen('wishlist-empty', 'wishlist.emptyTitle');
    await openTab('explore');
    await auditScreen('shops', page.getByTestId('place').first());
    await selectOption('bars.title');
    await auditScreen('bars', page.getByTestId('place').first());
    await page.getByTestId('place').first().click();
    await auditScreen('bar', 'places.directions');
    await tapButton('common.close');
    await openTab('community');
    await page.getByTestId('review').first().waitFor();
    await auditScreen('community', 'community.latest');
    await openTab('profile');
    await auditScreen('profile-empty', 'profile.lockedTitle');
    await phone.setOffline(true);
    await openTab('community');
    await auditScreen('community-offline', 'errors.offline.title');
  });

  test(`the logging screens fit and are accessible (${locale})`, async ({ openPhone, camera }) => {
    await camera.showImage(
      await drawLabel({ brand: '八海山', grade: '純米大吟醸', lines: ['八海醸造株式会社'] }),
    );
    const phone = await openPhone({ locale });
    const { t, auditScreen, tapButton } = await createScreenTour(phone, locale);
    await tapButton('onboarding.continueAsGuest');

    await phone.getText(t('quota.scansLeft')).click();
    await auditScreen('quota', 'quota.earnTitle');
    await tapButton('common.close');
    await tapButton('add.title');
    await auditScreen('add-sake', 'add.manual');
    await tapButton('barcode.title');
    await tapButton('barcode.lookUp');
    await auditScreen('barcode', 'fieldErrors.invalid_barcode');
    await tapButton('common.back');
    await tapButton('add.title');
    await tapButton('add.manual');
    await phone.getField(t('sake.name')).fill('kubo');
    await tapButton('sake.logTasting');
    await auditScreen('manual', 'sake.suggestions');
    await tapButton('common.back');
    await auditScreen('leave-dialog', 'form.leaveTitle');
    await tapButton('drafts.keep');

    await tapButton('add.addButton');
    await tapButton('scan.title');
    await auditScreen('camera', 'scan.privacyNotice');
    await phone.choosePhoto(await drawLabel({ grade: '純米吟醸' }), t('camera.choosePhoto'));
    await auditScreen('scan-unreadable', 'errors.unreadable.title');
    await tapButton('scan.retake');
    await phone.setOffline(true);
    await phone.takePhoto(t('camera.takePhoto'));
    await auditScreen('scan-offline', 'scan.rateNow');
    await tapButton('common.back');
    await auditScreen('drafts', 'drafts.unreadLabel');
    await phone.setOffline(false);
    await phone.getText(t('drafts.unreadLabel')).click();
    await auditScreen('scan-result', 'scan.addBackLabel');
    await auditScreen('scan-result-details', 'sake.unpasteurized');

    await tapButton('sake.logTasting');
    await phone.setSlider(t('tasting.rating'), 4.5);
    await auditScreen('tasting-editor', 'tasting.impression');
    await auditScreen('tasting-editor-occasion', 'tasting.occasion');
    await tapButton('common.save');
    await auditScreen('tasting-saved', 'drafts.title');
  });

  test(`an account's screens fit long names and are accessible (${locale})`, async ({
    openPhone,
    server,
  }) => {
    const account = await signIn(server, `${locale}${Date.now() % 1e6}@example.test`);
    await account.syncRecords(buildJournal());
    const phone = await openPhone({ locale, permissions: [] });
    const { t, auditScreen, tapButton, selectOption, openTab, fillField } = await createScreenTour(
      phone,
      locale,
    );
    const longName = phone.getText(LONG_NAME[locale]);

    await tapButton('account.signIn');
    await fillField('account.email', account.user.email);
    await auditScreen('sign-in', 'account.emailHeading');
    await tapButton('account.sendCode');
    await auditScreen('sign-in-code', 'account.codeHeading');
    await fillField('account.code', await server.getSignInCode(account.user.email));
    await tapButton('account.signIn');
    await fillField('account.displayName', 'Aiko');
    await auditScreen('display-name', 'account.nameHeading');
    await tapButton('common.save');

    await openTab('journal');
    await auditScreen('history', longName);
    await longName.click();
    await auditScreen('tasting', 'tasting.impression');
    await longName.click();
    await auditScreen('own-sake', 'sake.logTasting');
    await auditScreen('own-sake-bottles', 'readiness.chill.chill');
    await tapButton('common.edit');
    await auditScreen('bottle-editor', 'cellar.editTitle');
    await tapButton('common.back');
    await tapButton('sake.editTitle');
    await auditScreen('sake-editor', 'sake.details');
    await tapButton('common.back');
    await tapButton('sake.addToWishlist');
    await auditScreen('wish-editor', 'wishlist.reason');
    await tapButton('common.save');
    await auditScreen('wishlist', 'backup.complete');
    await selectOption('journal.cellar');
    await auditScreen('cellar', longName);
    await phone.tapButton(t('common.actionsFor').replace('{{item}}', LONG_NAME[locale]));
    await auditScreen('cellar-menu', 'cellar.tasteBottle');
    await tapButton('common.close');
    await tapButton('add.addButton');
    await tapButton('scan.title');
    await auditScreen('camera-denied', 'camera.deniedTitle');
    await tapButton('common.back');

    await openTab('profile');
    await auditScreen('profile', 'profile.flavor');
    await selectOption('profile.sections.map');
    await auditScreen('prefecture-map', phone.page.getByTestId('prefecture-1'));
    await phone.tapButton(`${getPrefectureName(15, locale)} · 1`);
    await auditScreen('prefecture', longName);
    await tapButton('common.close');
    await tapButton('settings.title');
    await auditScreen('settings', 'settings.signOut');
    await tapButton('settings.deleteLocal');
    await auditScreen('delete-dialog', 'settings.deleteLocalTitle');
    await tapButton('common.cancel');
    await tapButton('credits.title');
    await auditScreen('credits', 'credits.reader.title');
  });
}
