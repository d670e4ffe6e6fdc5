import type { Bar, Shop } from '@kikicho/domain';
import { type Queryable, queryRow, queryRows } from '../database/query';

export const SHOP_COLUMNS = 'id, place_ref, name, address, prefecture_code, lat, lng';
export const BAR_COLUMNS = 'id, name, address, prefecture_code, lat, lng, rare_bottles, vibe';

// A range, unlike "$1 IS NULL OR …", can use the index in a prepared statement's generic plan.
const PLACE_FILTER = 'NOT retired AND prefecture_code BETWEEN coalesce($1, 1) AND coalesce($1, 47)';

export function listShops(
  database: Queryable,
  { sakeId, prefecture }: { sakeId?: string; prefecture?: number },
): Promise<Shop[]> {
  if (!sakeId) {
    return queryRows(
      database,
      `SELECT ${SHOP_COLUMNS}, NULL AS last_seen FROM shops
       WHERE ${PLACE_FILTER} ORDER BY prefecture_code, name`,
      [prefecture],
    );
  }
  return queryRows(
    database,
    `SELECT ${SHOP_COLUMNS}, last_seen FROM stock JOIN shops ON shops.id = shop_id
     WHERE sake_id = $2 AND NOT retired AND coalesce(prefecture_code = $1, true)
     ORDER BY prefecture_code, name`,
    [prefecture, sakeId],
  );
}

export function listBars(
  database: Queryable,
  { prefecture, rare = false }: { prefecture?: number; rare?: boolean },
): Promise<Bar[]> {
  return queryRows(
    database,
    `SELECT ${BAR_COLUMNS} FROM bars
     WHERE ${PLACE_FILTER} AND (NOT $2 OR rare_bottles <> '{}') ORDER BY prefecture_code, name`,
    [prefecture, rare],
  );
}

export async function getPlaceRevision(database: Queryable): Promise<number> {
  const row = await queryRow<{ revision: number }>(database, 'SELECT revision FROM place_state');
  return row.revision;
}
