import { clampTimestamps, getEditTimestamp, type SyncRecord } from '@kikicho/domain';
import type pg from 'pg';
import { queryRows, upsertRows } from '../database/query';
import { getRecordKey } from './record-tables';

interface ClampContext {
  userId: string;
  now: Date;
  storedRecords: ReadonlyMap<string, SyncRecord>;
}

/** Lowers future timestamps to the server's time. A retry gets the same timestamp as the first try. */
export async function clampFutureEdits(
  transaction: pg.PoolClient,
  records: SyncRecord[],
  { userId, now, storedRecords }: ClampContext,
): Promise<SyncRecord[]> {
  const previousClamps = await queryRows<{ editId: string; updatedAt: string }>(
    transaction,
    'SELECT edit_id, updated_at FROM clamped_edits WHERE user_id = $1 AND edit_id = ANY($2)',
    [userId, records.map((record) => record.editId)],
  );
  const limitByEditId = new Map(previousClamps.map(({ editId, updatedAt }) => [editId, updatedAt]));

  const clampedRecords = records.map((record) => {
    const storedTimestamp = storedRecords.get(getRecordKey(record))?.updatedAt;
    const limit = limitByEditId.get(record.editId) ?? getEditTimestamp(now, storedTimestamp);
    if (record.updatedAt > limit) limitByEditId.set(record.editId, limit);
    return clampTimestamps(record, limit);
  });

  const rows = [...limitByEditId].map(([editId, updatedAt]) => ({ userId, editId, updatedAt }));
  await upsertRows(transaction, 'clamped_edits', ['user_id', 'edit_id'], rows);
  return clampedRecords;
}
