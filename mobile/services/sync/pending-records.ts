import type { SyncRecord } from '@kikicho/domain';
import { countRows, type Queryable, queryBodies } from '../store/database';
import type { Journal } from '../store/journal';
import { PENDING_CONDITION } from '../store/record-rows';

/** Leaves out a photo until its file is uploaded, so that other devices can always download it. */
export function listPushableRecords(
  { database, owner }: Journal,
  limit: number,
): Promise<SyncRecord[]> {
  return queryBodies(
    database,
    `SELECT body FROM records LEFT JOIN photo_files USING (id)
     WHERE owner = ? AND ${PENDING_CONDITION} AND (kind <> 'photo' OR deleted OR uploaded) LIMIT ?`,
    [owner, limit],
  );
}

export async function countUnsyncedRecords({ database, owner }: Journal) {
  const countState = (state: string) =>
    countRows(database, "records WHERE owner = ? AND sync_state <> 'synced' AND sync_state = ?", [
      owner,
      state,
    ]);
  return { pendingCount: await countState('pending'), rejectedCount: await countState('rejected') };
}

/** Counts what exists only on this device, for every owner: unsynced journal entries and drafts. */
export async function countDeviceOnlyItems(database: Queryable): Promise<number> {
  const recordCount = await countRows(
    database,
    "records WHERE sync_state <> 'synced' AND deleted = 0",
  );
  return recordCount + (await countRows(database, 'drafts'));
}

/** A refusal can be temporary: a file was unreadable, or a date was still in the future. */
export async function requeueRejectedRecords(database: Queryable): Promise<void> {
  await database.queryRows(
    "UPDATE records SET sync_state = 'pending' WHERE sync_state <> 'synced' AND sync_state = 'rejected'",
  );
}
