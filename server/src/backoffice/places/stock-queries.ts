import type { Sake } from '@kikicho/domain';
import type pg from 'pg';
import { z } from 'zod';
import { type Queryable, queryOptionalRow, queryRows, upsertRows } from '../../database/query';
import type { Entry } from '../forms/editor';

export interface StockInput {
  lastSeen: string;
}

type StockedSake = Pick<Sake, 'name' | 'brewery' | 'grade' | 'polishingRatio'>;
export type StockRow = Entry<StockInput> &
  StockedSake & { shopId: string; shopName: string; sakeId: string };

/** Stock has a composite key, which URLs carry as `<shop ID>_<sake ID>`. */
export const stockIdSchema = z.templateLiteral([z.uuid(), '_', z.uuid()]);

export const STOCK_ENTRIES = `(
  SELECT shop_id, sake_id, last_seen, false AS retired FROM stock
  UNION ALL SELECT shop_id, sake_id, last_seen, true FROM retired_stock
) AS entries`;

export const STOCK_TABLES = `${STOCK_ENTRIES}
  JOIN shops ON shops.id = shop_id JOIN catalog_sake ON catalog_sake.id = sake_id`;

export const STOCK_COLUMNS = `shops.id || '_' || catalog_sake.id AS id, last_seen, entries.retired,
  shops.id AS shop_id, shops.name AS shop_name,
  catalog_sake.id AS sake_id, catalog_sake.name, brewery, grade, polishing_ratio`;

export function findStock(database: Queryable, id: string): Promise<StockRow | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${STOCK_COLUMNS} FROM ${STOCK_TABLES} WHERE shop_id = $1 AND sake_id = $2`,
    id.split('_'),
  );
}

export async function saveStock(
  transaction: pg.PoolClient,
  { id, lastSeen, retired }: Entry<StockInput>,
): Promise<void> {
  const [shopId, sakeId] = id.split('_');
  const sourceTable = retired ? 'stock' : 'retired_stock';
  const targetTable = retired ? 'retired_stock' : 'stock';
  await queryRows(transaction, `DELETE FROM ${sourceTable} WHERE shop_id = $1 AND sake_id = $2`, [
    shopId,
    sakeId,
  ]);
  await upsertRows(
    transaction,
    targetTable,
    ['shop_id', 'sake_id'],
    [{ shopId, sakeId, lastSeen }],
  );
}
