import {
  buildTasteProfile,
  type Sake,
  type TasteProfile,
  type TastingGroup,
} from '@kikicho/domain';
import { queryBodies } from './database';
import type { SakeWithPhoto } from './entries';
import type { Journal } from './journal';
import { findPhotoIds } from './photos';

// A wish does not count as logged.
const LOGGED_SAKE_IDS = `SELECT sake_id FROM records INDEXED BY records_by_sake
  WHERE owner = ? AND kind IN ('tasting', 'bottle') AND deleted = 0`;

export async function loadTasteProfile({ database, owner }: Journal): Promise<TasteProfile> {
  const groups = await database.queryRows<TastingGroup>(
    `SELECT prefecture_code AS prefectureCode, grade, sum(tasting_count) AS tastingCount,
       sum(aroma) AS aroma, sum(sweetness) AS sweetness, sum(acidity) AS acidity,
       sum(flavor_body) AS body, sum(cleanness) AS cleanness
     FROM (
       SELECT sake_id, count(*) AS tasting_count, sum(aroma) AS aroma, sum(sweetness) AS sweetness,
         sum(acidity) AS acidity, sum(flavor_body) AS flavor_body, sum(cleanness) AS cleanness
       FROM records WHERE owner = ? AND kind = 'tasting' AND deleted = 0 GROUP BY sake_id
     ) LEFT JOIN sake INDEXED BY sake_summaries ON sake.id = sake_id
     GROUP BY prefecture_code, grade`,
    [owner],
  );
  return buildTasteProfile(groups);
}

export async function listTastedSakeIds({ database, owner }: Journal): Promise<Set<string>> {
  const rows = await database.queryRows<{ sake_id: string }>(
    "SELECT DISTINCT sake_id FROM records WHERE owner = ? AND kind = 'tasting' AND deleted = 0",
    [owner],
  );
  return new Set(rows.map((row) => row.sake_id));
}

/** Returns the number of logged sake by prefecture code. */
export async function countSakeByPrefecture({
  database,
  owner,
}: Journal): Promise<Map<number, number>> {
  const rows = await database.queryRows<{ prefecture_code: number; count: number }>(
    `SELECT prefecture_code, count(*) AS count FROM sake INDEXED BY sake_summaries
     WHERE id IN (${LOGGED_SAKE_IDS}) AND prefecture_code IS NOT NULL GROUP BY prefecture_code`,
    [owner],
  );
  return new Map(rows.map((row) => [row.prefecture_code, row.count]));
}

export async function listPrefectureSake(
  { database, owner }: Journal,
  prefectureCode: number,
): Promise<SakeWithPhoto[]> {
  const sakeList = await queryBodies<Sake>(
    database,
    `SELECT body FROM sake INDEXED BY sake_summaries
     WHERE id IN (${LOGGED_SAKE_IDS}) AND prefecture_code = ? ORDER BY search_text`,
    [owner, prefectureCode],
  );
  const photoIds = await findPhotoIds(
    database,
    owner,
    sakeList.map((sake) => sake.id),
  );
  return sakeList.map((sake) => ({ sake, photoId: photoIds.get(sake.id) ?? null }));
}
