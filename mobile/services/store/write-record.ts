import {
  getEditTimestamp,
  getJapanMonth,
  qualifiesForReward,
  type RecordKind,
  type RecordOfKind,
  type SyncRecord,
  syncRecordSchema,
} from '@kikicho/domain';
import type { Queryable } from './database';
import { getCorrectedTime, GUEST_OWNER, type Journal } from './journal';
import { addGuestQuotaEvent } from './quota';
import { findRecordRows, saveRecordRows } from './record-rows';

/** A new record's fields, or the fields that change in an existing one. */
export type RecordChanges = {
  [Kind in RecordKind]: { kind: Kind; id: string } & Partial<RecordOfKind<Kind>>;
}[RecordKind];

function hasShareChange(changes: RecordChanges, previous: SyncRecord | undefined): boolean {
  if (changes.kind !== 'tasting' || changes.shared === undefined) return false;
  return previous?.kind !== 'tasting' || previous.shared !== changes.shared;
}

function wasRewarded(previous: SyncRecord | undefined): boolean {
  return previous !== undefined && 'rewardedTo' in previous && qualifiesForReward(previous);
}

/** Applies `changes` to the latest stored version, queues it for sync and grants its reward. */
export async function writeRecord(
  journal: Journal,
  transaction: Queryable,
  changes: RecordChanges,
): Promise<{ isRewarded: boolean }> {
  const { owner } = journal;
  const stored = (await findRecordRows(transaction, owner, [changes.id])).get(changes.id);
  const now = await getCorrectedTime(journal, transaction);
  const updatedAt = getEditTimestamp(now, stored?.record.updatedAt);
  const record = syncRecordSchema.parse({
    createdAt: updatedAt,
    deleted: false,
    ...stored?.record,
    ...changes,
    ...(hasShareChange(changes, stored?.record) && { sharedUpdatedAt: updatedAt }),
    updatedAt,
    editId: journal.createId(),
  });

  const isGuest = owner === GUEST_OWNER;
  const isRewarded =
    'rewardedTo' in record && qualifiesForReward(record) && !wasRewarded(stored?.record);
  if (isRewarded) {
    record.rewardedTo = isGuest ? 'device' : 'account';
    if (isGuest) await addGuestQuotaEvent(transaction, 'reward', record.id, getJapanMonth(now));
  }
  const isRewardPending = (isRewarded && !isGuest) || (stored?.isRewardPending ?? false);
  await saveRecordRows(transaction, owner, [{ record, syncState: 'pending', isRewardPending }]);
  return { isRewarded };
}

export function saveRecord(journal: Journal, changes: RecordChanges) {
  return journal.database.runTransaction(['records'], (transaction) =>
    writeRecord(journal, transaction, changes),
  );
}

/** An editor saves only what the user changed, so it cannot revert a field synced while it was open. */
export function pickChangedFields<Fields extends object>(
  original: NoInfer<Fields> | null | undefined,
  edited: Fields,
): Partial<Fields> {
  if (!original) return edited;
  const changedEntries = Object.entries(edited).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(original[key as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

/** Returns a function that undoes the deletion. */
export async function deleteRecord(journal: Journal, record: SyncRecord) {
  const { kind, id } = record;
  // Un-sharing keeps the review private even if another device's later edit restores the tasting.
  const isShared = record.kind === 'tasting' && record.shared;
  await saveRecord(journal, { kind, id, deleted: true, ...(isShared && { shared: false }) });
  return () => saveRecord(journal, { kind, id, deleted: false, ...(isShared && { shared: true }) });
}
