import { buildFlavor, type Tasting, type TastingFields } from '@kikicho/domain';
import { getLocalDate } from '../local-date';
import { queryBodies } from './database';
import type { Journal } from './journal';
import { readOwnerSetting, writeOwnerSettings } from './settings';

// One evening: an abandoned "Next glass" must not fill in tomorrow's tasting.
const NEXT_GLASS_LIFETIME_MS = 6 * 3_600_000;
const RECENT_TASTING_COUNT = 50;
const NEUTRAL_AXIS_VALUE = 3;

/** The rating starts at 0, which is invalid, so that the user has to choose one. */
export async function buildNewTasting({
  database,
  owner,
  getDeviceTime,
}: Journal): Promise<TastingFields> {
  const nextGlass = await readOwnerSetting(database, owner, 'nextGlass');
  return {
    ...buildFlavor(() => NEUTRAL_AXIS_VALUE),
    date: getLocalDate(new Date(getDeviceTime())),
    bottleId: null,
    rating: 0,
    pairings: [],
    companions: [],
    place: null,
    lat: null,
    lng: null,
    notes: '',
    shared: false,
    ...(nextGlass && nextGlass.expiresAtMs > getDeviceTime() && nextGlass.fields),
  };
}

/** Carries the place and companions of `tasting` into the next one. Null clears them. */
export function setNextGlass(
  { database, owner, getDeviceTime }: Journal,
  tasting: TastingFields | null,
): Promise<void> {
  if (!tasting) return writeOwnerSettings(database, owner, { nextGlass: null });
  const { place, lat, lng, companions } = tasting;
  const expiresAtMs = getDeviceTime() + NEXT_GLASS_LIFETIME_MS;
  return writeOwnerSettings(database, owner, {
    nextGlass: { fields: { place, lat, lng, companions }, expiresAtMs },
  });
}

/** Returns the tags of recent tastings, most recent first. */
export async function listRecentTags({ database, owner }: Journal) {
  const tastings = await queryBodies<Tasting>(
    database,
    "SELECT body FROM records WHERE owner = ? AND kind = 'tasting' AND deleted = 0 ORDER BY sort_key DESC LIMIT ?",
    [owner, RECENT_TASTING_COUNT],
  );
  return {
    pairings: [...new Set(tastings.flatMap((tasting) => tasting.pairings))],
    companions: [...new Set(tastings.flatMap((tasting) => tasting.companions))],
  };
}
