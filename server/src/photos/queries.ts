import { type Queryable, queryOptionalRow, queryRows } from '../database/query';

/** A photo's content never changes, so a repeated upload is ignored. */
export async function savePhotoFile(
  database: Queryable,
  userId: string,
  photoId: string,
  jpeg: Buffer,
): Promise<void> {
  await queryRows(
    database,
    'INSERT INTO photo_files (user_id, id, jpeg) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [userId, photoId, jpeg],
  );
}

export async function findPhotoFile(
  database: Queryable,
  userId: string,
  photoId: string,
): Promise<Buffer | undefined> {
  const row = await queryOptionalRow<{ jpeg: Buffer }>(
    database,
    'SELECT jpeg FROM photo_files WHERE user_id = $1 AND id = $2',
    [userId, photoId],
  );
  return row?.jpeg;
}

export async function deletePhotoFiles(
  database: Queryable,
  userId: string,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  await queryRows(database, 'DELETE FROM photo_files WHERE user_id = $1 AND id = ANY($2)', [
    userId,
    photoIds,
  ]);
}
