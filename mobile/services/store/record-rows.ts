import { buildUserSake, type SyncRecord } from '@kikicho/domain';
import { type Queryable, replaceRows } from './database';
import { indexSake } from './sake-index';

// SQLite uses the partial index only when a query repeats its condition.
export const PENDING_CONDITION = "sync_state <> 'synced' AND sync_state = 'pending'";

export interface RecordRow {
  record: SyncRecord;
  syncState: 'pending' | 'synced' | 'rejected';
  isRewardPending: boolean;
}

/** Returns the rows by record ID, tombstones included. */
export async function findRecordRows(
  database: Queryable,
  owner: string,
  ids: string[],
): Promise<Map<string, RecordRow>> {
  const rows = await database.queryRows<{
    id: string;
    body: string;
    sync_state: RecordRow['syncState'];
    reward_pending: number;
  }>(
    `SELECT id, body, sync_state, reward_pending FROM records
     WHERE owner = ? AND id IN (SELECT value FROM json_each(?))`,
    [owner, JSON.stringify(ids)],
  );
  return new Map(
    rows.map((row) => [
      row.id,
      {
        record: JSON.parse(row.body) as SyncRecord,
        syncState: row.sync_state,
        isRewardPending: row.reward_pending === 1,
      },
    ]),
  );
}

export async function saveRecordRows(
  transaction: Queryable,
  owner: string,
  rows: RecordRow[],
): Promise<void> {
  await replaceRows(
    transaction,
    'records',
    rows.map(({ record, syncState, isRewardPending }) => ({
      owner,
      id: record.id,
      sync_state: syncState,
      reward_pending: isRewardPending,
      body: record,
    })),
  );
  const sakeRecords = rows.map((row) => row.record).filter((record) => record.kind === 'sake');
  // Deleted sake stays in the index as retired, so that tastings which refer to it keep their name.
  await indexSake(
    transaction,
    owner,
    sakeRecords.map((record) => ({ ...buildUserSake(record), retired: record.deleted })),
  );
}
