import {
  buildTasteProfile,
  FLAVOR_AXES,
  type TasteProfile,
  type TastingGroup,
} from '@kikicho/domain';
import { type Queryable, queryRow, queryRows } from '../database/query';

/** Returns an empty history when `userId` is undefined. */
export async function loadTastingHistory(
  database: Queryable,
  userId: string | undefined,
): Promise<{ profile: TasteProfile; tastedSakeIds: Set<string> }> {
  const groups = await queryRows<TastingGroup & { sakeId: string }>(
    database,
    `SELECT totals.*,
       coalesce(catalog_sake.prefecture_code, user_sake.prefecture_code) AS prefecture_code,
       coalesce(catalog_sake.grade, user_sake.grade) AS grade
     FROM (
       SELECT sake_id, count(*) AS tasting_count,
         ${FLAVOR_AXES.map((axis) => `sum(${axis}) AS ${axis}`).join()}
       FROM tastings WHERE user_id = $1 AND NOT deleted GROUP BY sake_id
     ) totals
     LEFT JOIN catalog_sake ON catalog_sake.id = sake_id
     LEFT JOIN user_sake ON user_sake.user_id = $1 AND user_sake.id = sake_id`,
    [userId],
  );
  return {
    profile: buildTasteProfile(groups),
    tastedSakeIds: new Set(groups.map((group) => group.sakeId)),
  };
}

/** Returns a value that changes whenever the catalog or the user's journal does. */
export async function getPickInputVersion(
  database: Queryable,
  userId: string | undefined,
): Promise<string> {
  const row = await queryRow<{ version: string }>(
    database,
    "SELECT concat(revision, ':', (SELECT revision FROM users WHERE id = $1)) AS version FROM catalog_state",
    [userId],
  );
  return row.version;
}
