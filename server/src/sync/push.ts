import { getJapanMonth, mergeRecords, type SyncRecord } from '@kikicho/domain';
import type pg from 'pg';
import { lockUser } from '../auth/users';
import { runTransaction } from '../database/pool';
import { queryRows } from '../database/query';
import { deletePhotoFiles } from '../photos/queries';
import { grantRewards } from '../quota/rewards';
import { updateReviews } from '../reviews/queries';
import { clampFutureEdits } from './clamp-edits';
import { findStoredRecords, getRecordKey, saveRecords } from './record-tables';

async function saveChanges(
  transaction: pg.PoolClient,
  { userId, revision }: { userId: string; revision: number },
  records: SyncRecord[],
  now: Date,
): Promise<void> {
  const versionedRecords = records.map((record, index) => ({
    ...record,
    revision: revision + index + 1,
  }));
  await saveRecords(transaction, userId, versionedRecords);
  await queryRows(transaction, 'UPDATE users SET revision = $2 WHERE id = $1', [
    userId,
    revision + records.length,
  ]);

  const tastings = records.filter((record) => record.kind === 'tasting');
  await updateReviews(
    transaction,
    userId,
    tastings.map(({ id }) => id),
    now,
  );
  const deletedPhotos = records.filter((record) => record.kind === 'photo' && record.deleted);
  await deletePhotoFiles(
    transaction,
    userId,
    deletedPhotos.map(({ id }) => id),
  );
}

/** Merges `records` into the user's journal and returns the winning version of each. */
export async function pushRecords(
  pool: pg.Pool,
  userId: string,
  records: SyncRecord[],
  now: Date,
): Promise<SyncRecord[]> {
  if (records.length === 0) return [];
  return runTransaction(pool, async (transaction) => {
    const { revision } = await lockUser(transaction, userId);
    const storedList = await findStoredRecords(transaction, userId, records);
    const storedRecords = new Map(storedList.map((record) => [getRecordKey(record), record]));

    const winners = new Map(storedRecords);
    for (const record of await clampFutureEdits(transaction, records, {
      userId,
      now,
      storedRecords,
    })) {
      const current = winners.get(getRecordKey(record));
      winners.set(getRecordKey(record), current ? mergeRecords(current, record) : record);
    }

    const winningRecords = [...winners.values()];
    const changedRecords = winningRecords.filter(
      (record) => record !== storedRecords.get(getRecordKey(record)),
    );
    await saveChanges(transaction, { userId, revision }, changedRecords, now);
    await grantRewards(transaction, userId, getJapanMonth(now), winningRecords);
    return winningRecords;
  });
}
