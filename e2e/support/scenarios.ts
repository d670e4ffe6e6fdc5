import { getJapanMonth } from '@kikicho/domain';
import { createPool } from '@kikicho/server/database/pool';
import { upsertRows } from '@kikicho/server/database/query';
import { drawLabel } from '@kikicho/server/test/support/draw-label';
import type { Phone } from './phone';

export function drawFrontLabel() {
  return drawLabel({ brand: '八海山', grade: '純米大吟醸', lines: ['精米歩合 45%'] });
}

/** Sets the count directly, which is much faster than reading that many labels. */
export async function setUsedScans(databaseUrl: string, userId: string, used: number) {
  const pool = createPool(databaseUrl);
  await upsertRows(
    pool,
    'scan_quotas',
    ['user_id', 'month'],
    [{ userId, month: getJapanMonth(new Date()), used }],
  );
  await pool.end();
}

/** Fills in the Manual form and opens the editor behind `saveChoice`. */
export async function enterSake(
  phone: Phone,
  name: string,
  saveChoice: string,
  prefecture?: string,
) {
  await phone.startLogging('Enter manually');
  await phone.fillFields({ Name: name, Brewery: 'Test Brewery' });
  if (prefecture) {
    await phone.tapButton(/^Prefecture:/);
    await phone.selectOption(prefecture);
  }
  await phone.tapButton(saveChoice);
  await phone.getButton('Save').waitFor();
}

export async function rateAndSave(phone: Phone, rating = 4) {
  await phone.setSlider('Rating', rating);
  await phone.tapButton('Save');
}

export async function chooseCardAction(phone: Phone, sakeName: string, action: string) {
  await phone.tapButton(`Actions for ${sakeName}`);
  await phone.tapButton(action);
}

export async function openSettings(phone: Phone) {
  await phone.openTab('Profile');
  await phone.tapButton('Settings');
}

export function getHistoryCards(phone: Phone) {
  return phone.page.getByRole('button', { name: /out of 5 stars/ });
}
