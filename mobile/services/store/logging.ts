import type { SakeFormResult } from '@kikicho/domain';
import { type Draft, removeDraft, writeDraft } from './drafts';
import type { EntryKind } from './entries';
import type { Journal } from './journal';
import { attachPhoto } from './photos';
import { type RecordChanges, writeRecord } from './write-record';
import { resolveSakeId } from './write-sake';

// Steps of the logging flow that change several rows at once.

/** A scan or a tasting must not be lost if the user leaves before the last step. */
export function hasScanOrTasting(draft: Draft): boolean {
  return draft.photoId !== undefined || draft.tasting !== undefined;
}

/** Saves the sake and its label photo, and returns the sake's ID. */
export function confirmSake(
  journal: Journal,
  draft: Draft,
  { facts, overridesCatalog }: SakeFormResult,
): Promise<string> {
  return journal.database.runTransaction(['records', 'drafts'], async (transaction) => {
    const sakeId = await resolveSakeId(journal, transaction, facts, overridesCatalog);
    if (draft.photoId) await attachPhoto(journal, transaction, sakeId, draft.photoId);
    if (hasScanOrTasting(draft)) await writeDraft(transaction, journal.owner, { ...draft, sakeId });
    else await removeDraft(transaction, draft.id);
    return sakeId;
  });
}

/**
 * Saves an entry from its editor, and removes the drafts that it completes: its own, and any that
 * holds only a scan of its sake. `replacedWishId` is the wish that a bottle comes from.
 */
export function saveEntry(
  journal: Journal,
  changes: RecordChanges & { kind: EntryKind; sakeId: string },
  replacedWishId?: string,
) {
  return journal.database.runTransaction(['records', 'drafts'], async (transaction) => {
    await transaction.queryRows(
      `DELETE FROM drafts
       WHERE owner = ? AND (id = ? OR (body ->> 'sakeId' = ? AND body -> 'tasting' IS NULL))`,
      [journal.owner, changes.id, changes.sakeId],
    );
    if (replacedWishId) {
      await writeRecord(journal, transaction, { kind: 'wish', id: replacedWishId, deleted: true });
    }
    return writeRecord(journal, transaction, { ...changes, deleted: false });
  });
}
