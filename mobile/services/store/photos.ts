import { type Queryable, replaceRows } from './database';
import type { Journal } from './journal';
import { writeRecord } from './write-record';

/** Returns each sake's newest photo that is on this device, by sake ID. */
export async function findPhotoIds(
  database: Queryable,
  owner: string,
  sakeIds: string[],
): Promise<Map<string, string>> {
  const rows = await database.queryRows<{ sake_id: string; id: string }>(
    `SELECT sake_id, id FROM records INDEXED BY records_by_sake JOIN photo_files USING (id)
     WHERE owner = ? AND kind = 'photo' AND deleted = 0 AND sake_id IN (SELECT value FROM json_each(?))
     ORDER BY sort_key`,
    [owner, JSON.stringify(sakeIds)],
  );
  return new Map(rows.map((row) => [row.sake_id, row.id]));
}

/** Makes the file `photoId` the picture of `sakeId`. */
export async function attachPhoto(
  journal: Journal,
  transaction: Queryable,
  { sakeId, photoId, canReplace }: { sakeId: string; photoId: string; canReplace: boolean },
): Promise<void> {
  const previousId = (await findPhotoIds(transaction, journal.owner, [sakeId])).get(sakeId);
  if (previousId === photoId || (previousId && !canReplace)) return;
  if (previousId)
    await writeRecord(journal, transaction, { kind: 'photo', id: previousId, deleted: true });
  await writeRecord(journal, transaction, { kind: 'photo', id: photoId, sakeId, deleted: false });
  await replaceRows(transaction, 'photo_files', [{ id: photoId, uploaded: false }]);
}

/** Deletes files that no record or draft uses. Must not run while a photo is being imported. */
export async function deleteUnusedPhotoFiles({ database, photoFiles }: Journal): Promise<void> {
  await database.queryRows(
    `DELETE FROM photo_files
     WHERE NOT EXISTS (SELECT 1 FROM records WHERE records.id = photo_files.id AND deleted = 0)`,
  );
  const rows = await database.queryRows<{ id: string | null }>(
    "SELECT id FROM photo_files UNION SELECT body ->> 'photoId' FROM drafts",
  );
  const usedIds = new Set(rows.map((row) => row.id));
  for (const photoId of await photoFiles.listPhotoIds()) {
    if (!usedIds.has(photoId)) await photoFiles.deletePhoto(photoId);
  }
}
