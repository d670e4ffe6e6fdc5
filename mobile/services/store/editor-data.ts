import {
  type BottleFields,
  bottleFieldsSchema,
  buildSakeForm,
  qualifiesForReward,
  type Sake,
  type TastingFields,
  tastingFieldsSchema,
  type WishFields,
  wishFieldsSchema,
} from '@kikicho/domain';
import { createDraft, type Draft, findDraft } from './drafts';
import { findEntry, findSakeWithPhoto, listEntries, type SakeWithPhoto } from './entries';
import type { Journal } from './journal';
import { findSake } from './sake-index';
import { buildNewTasting, listRecentTags } from './tasting-defaults';

// Each loader turns an editor's route parameters into its initial data, or null if they are stale.

export type EditorParams = Partial<
  Record<
    'draftId' | 'sakeId' | 'tastingId' | 'bottleId' | 'wishId' | 'bottlingDate' | 'barcode',
    string
  >
>;

export interface EditorData<Fields> {
  id: string;
  subject: SakeWithPhoto;
  /** Null for a new record. */
  original: Fields | null;
  /** The record has already earned its scan. */
  isRewarded?: boolean;
}

export interface TastingEditorData extends Omit<EditorData<TastingFields>, 'subject'> {
  /** Null while the draft's label has not been read. */
  subject: SakeWithPhoto | null;
  /** Null when editing a saved tasting. */
  draft: Draft | null;
  initialFields: TastingFields;
  recentTags: { pairings: string[]; companions: string[] };
}

export async function loadDraft(
  journal: Journal,
  { draftId, sakeId, barcode }: EditorParams,
): Promise<Draft | null> {
  if (draftId) return findDraft(journal, draftId);
  const sakeForm = barcode ? { ...buildSakeForm(null), barcodes: [barcode] } : undefined;
  return { ...createDraft(journal), sakeId, sakeForm };
}

export async function loadTastingEditor(
  journal: Journal,
  params: EditorParams,
): Promise<TastingEditorData | null> {
  const recentTags = await listRecentTags(journal);
  if (params.tastingId) {
    const entry = await findEntry(journal, 'tasting', params.tastingId);
    if (!entry) return null;
    const original = tastingFieldsSchema.parse(entry.record);
    return {
      id: entry.record.id,
      subject: entry,
      original,
      draft: null,
      initialFields: original,
      recentTags,
      isRewarded: qualifiesForReward(entry.record),
    };
  }

  const draft = await loadDraft(journal, params);
  const subject = draft?.sakeId ? await findSakeWithPhoto(journal, draft.sakeId) : null;
  if (!draft || (!subject && !draft.photoId)) return null;
  const initialFields = draft.tasting ?? {
    ...(await buildNewTasting(journal)),
    bottleId: params.bottleId ?? null,
  };
  return { id: draft.id, subject, original: null, draft, initialFields, recentTags };
}

async function loadNewRecordEditor(journal: Journal, sakeId: string) {
  const subject = await findSakeWithPhoto(journal, sakeId);
  return subject && { id: journal.createId(), subject, original: null };
}

export async function loadBottleEditor(
  journal: Journal,
  { bottleId, sakeId = '' }: EditorParams,
): Promise<EditorData<BottleFields> | null> {
  if (!bottleId) return loadNewRecordEditor(journal, sakeId);
  const entry = await findEntry(journal, 'bottle', bottleId);
  return (
    entry && {
      id: bottleId,
      subject: entry,
      original: bottleFieldsSchema.parse(entry.record),
      isRewarded: qualifiesForReward(entry.record),
    }
  );
}

/** A sake is on the wishlist once, so adding it again edits its entry. */
export async function loadWishEditor(
  journal: Journal,
  { wishId, sakeId = '' }: EditorParams,
): Promise<EditorData<WishFields> | null> {
  const [entry] = await listEntries(journal, 'wish', wishId ? { id: wishId } : { sakeId });
  if (!entry) return loadNewRecordEditor(journal, sakeId);
  return { id: entry.record.id, subject: entry, original: wishFieldsSchema.parse(entry.record) };
}

export async function loadOwnSake(
  { database, owner }: Journal,
  sakeId: string,
): Promise<Sake | null> {
  const sake = await findSake(database, owner, sakeId);
  return sake?.source === 'user' ? sake : null;
}
