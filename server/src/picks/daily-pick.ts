import { getEpochDay, isEligibleForPicks, type Sake, selectDailyPick } from '@kikicho/domain';
import type { CatalogSnapshot } from '../catalog/catalog-cache';
import { type Queryable, queryRows, upsertRows } from '../database/query';

// Covers every time zone. Storing any requested date would let clients fill the table.
const MAX_STORED_DAYS_FROM_TODAY = 1;

/** Stores the pick on first request, so that a catalog change does not alter it during the day. */
export async function getDailyPick(
  database: Queryable,
  catalog: CatalogSnapshot,
  date: string,
  today: string,
): Promise<Sake | null> {
  const storedPicks = await queryRows<{ date: string; sakeId: string }>(
    database,
    'SELECT date, sake_id FROM daily_picks WHERE date BETWEEN $1::date - 1 AND $1::date + 1',
    [date],
  );
  const storedPick = storedPicks.find((pick) => pick.date === date);
  const storedSake = storedPick && catalog.sakeById.get(storedPick.sakeId);
  if (storedSake && isEligibleForPicks(storedSake)) return storedSake;

  const sakeId = selectDailyPick(
    date,
    catalog.eligibleSake.map((sake) => sake.id),
    storedPicks.map((pick) => pick.sakeId),
  );
  if (!sakeId) return null;
  if (Math.abs(getEpochDay(date) - getEpochDay(today)) <= MAX_STORED_DAYS_FROM_TODAY) {
    await upsertRows(database, 'daily_picks', ['date'], [{ date, sakeId }]);
  }
  return catalog.sakeById.get(sakeId) ?? null;
}
