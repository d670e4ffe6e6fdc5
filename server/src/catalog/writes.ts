import {
  type Brand,
  buildBrandSearchText,
  buildSakeSearchText,
  type CatalogSakeInput,
} from '@kikicho/domain';
import type pg from 'pg';
import { queryRow, queryRows, upsertRows } from '../database/query';

// Every write takes a new revision, which is how devices, caches and the label reader learn of it.

export type CatalogSakeRow = CatalogSakeInput & { id: string; retired: boolean };

/** Serializes catalog writers until `transaction` ends, and returns the current revision. */
export async function lockCatalog(transaction: pg.PoolClient): Promise<number> {
  const row = await queryRow<{ revision: number }>(
    transaction,
    'SELECT revision FROM catalog_state FOR UPDATE',
  );
  return row.revision;
}

/** Returns the first of `count` consecutive new revisions. */
async function allocateRevisions(transaction: pg.PoolClient, count: number): Promise<number> {
  const { revision } = await queryRow<{ revision: number }>(
    transaction,
    'UPDATE catalog_state SET revision = revision + $1 RETURNING revision',
    [count],
  );
  return revision - count + 1;
}

async function saveEntries<Entry>(
  transaction: pg.PoolClient,
  table: string,
  entries: Entry[],
  buildSearchText: (entry: Entry) => string,
): Promise<void> {
  const firstRevision = await allocateRevisions(transaction, entries.length);
  const rows = entries.map((entry, index) => ({
    ...entry,
    searchText: buildSearchText(entry),
    revision: firstRevision + index,
  }));
  await upsertRows(transaction, table, ['id'], rows);
}

export function saveBrands(transaction: pg.PoolClient, brands: Brand[]): Promise<void> {
  return saveEntries(transaction, 'brands', brands, buildBrandSearchText);
}

/** Leaves each sake's photo unchanged. */
export function saveCatalogSake(transaction: pg.PoolClient, sake: CatalogSakeRow[]): Promise<void> {
  return saveEntries(transaction, 'catalog_sake', sake, buildSakeSearchText);
}

export async function replaceCatalogPhoto(
  transaction: pg.PoolClient,
  sakeId: string,
  jpeg: Buffer,
): Promise<void> {
  const revision = await allocateRevisions(transaction, 1);
  // All parts of one statement share a snapshot, so the DELETE sees the previous photo_id.
  await queryRows(
    transaction,
    `WITH photo AS (INSERT INTO catalog_photos (jpeg) VALUES ($2) RETURNING id),
     sake AS (UPDATE catalog_sake SET photo_id = (SELECT id FROM photo), revision = $3 WHERE id = $1)
     DELETE FROM catalog_photos WHERE id = (SELECT photo_id FROM catalog_sake WHERE id = $1)`,
    [sakeId, jpeg, revision],
  );
}
