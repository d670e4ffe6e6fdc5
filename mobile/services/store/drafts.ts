import type { LabelReading, SakeFormValues, TastingFields } from '@kikicho/domain';
import { type Queryable, queryBodies } from './database';
import type { Journal } from './journal';

/** A log in progress, kept on this device only. Each step of the flow fills in one more part. */
export interface Draft {
  /** Becomes the tasting's ID, so saving twice cannot create two tastings. */
  id: string;
  createdAt: string;
  /** Also the `scanId`: it is stored before the request is sent, and changes with the photo. */
  photoId?: string;
  /** The result of a charged scan. */
  reading?: LabelReading;
  hasBackLabel?: boolean;
  sakeForm?: SakeFormValues;
  sakeId?: string;
  tasting?: TastingFields;
}

export function createDraft(journal: Journal): Draft {
  return { id: journal.createId(), createdAt: new Date(journal.getDeviceTime()).toISOString() };
}

export function listDrafts({ database, owner }: Journal): Promise<Draft[]> {
  return queryBodies(
    database,
    "SELECT body FROM drafts WHERE owner = ? ORDER BY body ->> 'createdAt' DESC",
    [owner],
  );
}

export async function findDraft(
  { database, owner }: Journal,
  draftId: string,
): Promise<Draft | null> {
  const [draft] = await queryBodies<Draft>(
    database,
    'SELECT body FROM drafts WHERE id = ? AND owner = ?',
    [draftId, owner],
  );
  return draft ?? null;
}

export async function writeDraft(
  transaction: Queryable,
  owner: string,
  draft: Draft,
): Promise<void> {
  await transaction.queryRows('REPLACE INTO drafts (id, owner, body) VALUES (?, ?, ?)', [
    draft.id,
    owner,
    JSON.stringify(draft),
  ]);
}

export async function removeDraft(transaction: Queryable, draftId: string): Promise<void> {
  await transaction.queryRows('DELETE FROM drafts WHERE id = ?', [draftId]);
}

export function saveDraft({ database, owner }: Journal, draft: Draft): Promise<void> {
  return database.runTransaction(['drafts'], (transaction) =>
    writeDraft(transaction, owner, draft),
  );
}

export function discardDraft({ database }: Journal, draftId: string): Promise<void> {
  return database.runTransaction(['drafts'], (transaction) => removeDraft(transaction, draftId));
}
