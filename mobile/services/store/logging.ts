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
    const { photoId, reading } = draft;
    // A photo that could not be read is likely worse than the one the sake already has.
    if (photoId) {
      await attachPhoto(journal, transaction, {
        sakeId,
        photoId,
        canReplace: reading !== undefined,
      });
    }
    if (hasScanOrTasting(draft)) await writeDraft(transaction, journal.owner, { ...draft, sakeId });
    else await removeDraft(transaction, draft.id);
    return sakeId;
  });
}

interface EntrySource {
  /** Removed, unless it still holds a tasting that this entry is not. */
  draftId?: string;
  /** The wish that a bottle replaces. */
  wishId?: string;
}

/** Saves an entry from its editor and removes what it was made from. */
export function saveEntry(
  journal: Journal,
  changes: RecordChanges & { kind: EntryKind; sakeId: string },
  { draftId, wishId }: EntrySource = {},
) {
  return journal.database.runTransaction(['records', 'drafts'], async (transaction) => {
    await transaction.queryRows(
      "DELETE FROM drafts WHERE id = ? OR (id = ? AND body -> 'tasting' IS NULL)",
      [changes.id, draftId ?? null],
    );
    if (wishId) {
      await writeRecord(journal, transaction, { kind: 'wish', id: wishId, deleted: true });
    }
    return writeRecord(journal, transaction, { ...changes, deleted: false });
  });
}
