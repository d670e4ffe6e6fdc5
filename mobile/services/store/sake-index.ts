import {
  buildSakeSearchText,
  getIdentityKeys,
  isEligibleForPicks,
  type Sake,
} from '@kikicho/domain';
import { type Queryable, queryBodies, replaceRows } from './database';

export const CATALOG_OWNER = 'catalog';

export async function indexSake(
  transaction: Queryable,
  owner: string,
  sakeList: Sake[],
): Promise<void> {
  if (sakeList.length === 0) return;
  await replaceRows(
    transaction,
    'sake',
    sakeList.map((sake) => ({
      id: sake.id,
      owner,
      eligible: isEligibleForPicks(sake),
      search_text: buildSakeSearchText(sake),
      body: sake,
    })),
  );
  await transaction.queryRows(
    'DELETE FROM sake_keys WHERE sake_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(sakeList.map((sake) => sake.id))],
  );
  const keyRows = sakeList.flatMap((sake) =>
    [...sake.barcodes, ...getIdentityKeys(sake)].map((key) => ({ key, sake_id: sake.id })),
  );
  await replaceRows(transaction, 'sake_keys', keyRows);
}

export async function findSake(
  database: Queryable,
  owner: string,
  sakeId: string,
): Promise<Sake | null> {
  const [sake] = await queryBodies<Sake>(
    database,
    'SELECT body FROM sake WHERE id = ? AND owner IN (?, ?)',
    [sakeId, owner, CATALOG_OWNER],
  );
  return sake ?? null;
}

/** Looks up barcodes or identity keys in the catalog and among `owner`'s own sake. */
export async function findSakeByKeys(database: Queryable, owner: string, keys: string[]) {
  const matches = await queryBodies<Sake>(
    database,
    `SELECT body FROM sake_keys JOIN sake ON sake.id = sake_id
     WHERE key IN (SELECT value FROM json_each(?)) AND owner IN (?, ?) AND retired = 0
     ORDER BY sake_id`,
    [JSON.stringify(keys), owner, CATALOG_OWNER],
  );
  return {
    catalogSake: matches.find((sake) => sake.source === 'catalog'),
    ownSake: matches.find((sake) => sake.source === 'user'),
  };
}
