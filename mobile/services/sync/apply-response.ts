import { mergeRecords, type SyncRecord, type SyncResponse } from '@kikicho/domain';
import type { Queryable } from '../store/database';
import { findRecordRows, type RecordRow, saveRecordRows } from '../store/record-rows';

function reconcileRecord(serverRecord: SyncRecord, unsentRow: RecordRow | undefined): RecordRow {
  const record = unsentRow ? mergeRecords(serverRecord, unsentRow.record) : serverRecord;
  if (!unsentRow || record === serverRecord)
    return { record, syncState: 'synced', isRewardPending: false };
  const isRewardCounted = 'rewardedTo' in serverRecord && serverRecord.rewardedTo !== null;
  return {
    record,
    syncState: unsentRow.syncState,
    isRewardPending: unsentRow.isRewardPending && !isRewardCounted,
  };
}

/** Stores the server's records. An edit made after `pushedRecords` were read stays queued. */
export async function applyServerRecords(
  transaction: Queryable,
  owner: string,
  pushedRecords: SyncRecord[],
  response: SyncResponse,
): Promise<void> {
  const ids = [...pushedRecords, ...response.records].map((record) => record.id);
  const localRows = await findRecordRows(transaction, owner, ids);
  const pushedVersions = new Set(pushedRecords.map((record) => JSON.stringify(record)));
  const wasPushed = (row: RecordRow) => pushedVersions.has(JSON.stringify(row.record));

  const rejectedRows: RecordRow[] = [];
  for (const { index } of response.rejections) {
    const row = localRows.get(pushedRecords[index]?.id ?? '');
    if (row && wasPushed(row)) rejectedRows.push({ ...row, syncState: 'rejected' });
  }

  const reconciledRows = response.records.map((serverRecord) => {
    const row = localRows.get(serverRecord.id);
    const hasUnsentChanges = row && row.syncState !== 'synced' && !wasPushed(row);
    return reconcileRecord(serverRecord, hasUnsentChanges ? row : undefined);
  });
  // Rejected rows go last, so that the server's older version does not replace them.
  await saveRecordRows(transaction, owner, [...reconciledRows, ...rejectedRows]);
}
