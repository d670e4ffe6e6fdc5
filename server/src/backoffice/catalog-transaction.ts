import type pg from 'pg';
import { lockCatalog } from '../catalog/writes';
import { runTransaction } from '../database/pool';

/** Serializes curators' writes, so that a duplicate check still holds when the write commits. */
export function runCatalogTransaction<Result>(
  pool: pg.Pool,
  callback: (transaction: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  return runTransaction(pool, async (transaction) => {
    await lockCatalog(transaction);
    return callback(transaction);
  });
}
