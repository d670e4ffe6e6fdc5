import type { SyncRecord, Tasting } from './records';

/** Returns the timestamp for an edit: `now`, or 1 ms after the previous edit if that is later. */
export function getEditTimestamp(now: Date, previousTimestamp?: string): string {
  const earliestMs = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}

/** Lowers the record's edit timestamps to at most `limit`. */
export function clampTimestamps(record: SyncRecord, limit: string): SyncRecord {
  const updatedAt = record.updatedAt > limit ? limit : record.updatedAt;
  if (record.kind === 'tasting' && record.sharedUpdatedAt > updatedAt) {
    return { ...record, updatedAt, sharedUpdatedAt: updatedAt };
  }
  return { ...record, updatedAt };
}

function isNewerEdit(candidate: SyncRecord, stored: SyncRecord): boolean {
  if (candidate.updatedAt === stored.updatedAt) return candidate.editId > stored.editId;
  return candidate.updatedAt > stored.updatedAt;
}

/** On equal timestamps the private state wins. */
function hasNewerShareState(candidate: Tasting, other: Tasting): boolean {
  if (candidate.sharedUpdatedAt === other.sharedUpdatedAt) return other.shared && !candidate.shared;
  return candidate.sharedUpdatedAt > other.sharedUpdatedAt;
}

/**
 * Last-writer-wins merge, run identically by the server and the app.
 * Returns `serverRecord` itself (same reference) when `deviceRecord` contributes nothing.
 */
export function mergeRecords(serverRecord: SyncRecord, deviceRecord: SyncRecord): SyncRecord {
  // For an edit it has already stored, the server's timestamp is authoritative: it may be clamped.
  const isSameEdit = deviceRecord.editId === serverRecord.editId;
  const candidate = isSameEdit
    ? clampTimestamps(deviceRecord, serverRecord.updatedAt)
    : deviceRecord;
  const [winner, loser] = isNewerEdit(candidate, serverRecord)
    ? [candidate, serverRecord]
    : [serverRecord, candidate];

  let merged = winner;
  if (merged.kind === 'tasting' && loser.kind === 'tasting' && hasNewerShareState(loser, merged)) {
    merged = { ...merged, shared: loser.shared, sharedUpdatedAt: loser.sharedUpdatedAt };
  }
  if ('rewardedTo' in merged && 'rewardedTo' in loser && !merged.rewardedTo && loser.rewardedTo) {
    merged = { ...merged, rewardedTo: loser.rewardedTo };
  }
  return merged;
}
