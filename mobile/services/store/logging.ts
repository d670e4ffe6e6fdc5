import type { BottleFields, SakeFormResult, TastingFields } from '@kikicho/domain';
import { type Draft, removeDraft, writeDraft } from './drafts';
import type { Journal } from './journal';
import { attachPhoto } from './photos';
import { writeRecord } from './write-record';
import { resolveSakeId } from './write-sake';

// Steps of the logging flow that change several rows at once.

/** Saves the sake and its label photo. The draft remains only if it holds a tasting. */
export function confirmSake(
  journal: Journal,
  draft: Draft,
  { facts, overridesCatalog }: SakeFormResult,
): Promise<string> {
  return journal.database.runTransaction(['records', 'drafts'], async (transaction) => {
    const sakeId = await resolveSakeId(journal, transaction, facts, overridesCatalog);
    const { id, createdAt, photoId, tasting } = draft;
    if (photoId) await attachPhoto(journal, transaction, sakeId, photoId);
    if (tasting) await writeDraft(transaction, journal.owner, { id, createdAt, sakeId, tasting });
    else await removeDraft(transaction, id);
    return sakeId;
  });
}

/** Saves the tasting and removes the draft with the same ID. */
export function saveTasting(
  journal: Journal,
  changes: Partial<TastingFields> & { id: string; sakeId: string },
) {
  return journal.database.runTransaction(['records', 'drafts'], async (transaction) => {
    await removeDraft(transaction, changes.id);
    return writeRecord(journal, transaction, { ...changes, kind: 'tasting', deleted: false });
  });
}

/** Saves the bottle and, when it comes from the wishlist, deletes the wish. */
export function saveBottle(
  journal: Journal,
  changes: Partial<BottleFields> & { id: string; sakeId: string },
  wishId?: string,
) {
  return journal.database.runTransaction(['records'], async (transaction) => {
    if (wishId)
      await writeRecord(journal, transaction, { kind: 'wish', id: wishId, deleted: true });
    return writeRecord(journal, transaction, { ...changes, kind: 'bottle', deleted: false });
  });
}
