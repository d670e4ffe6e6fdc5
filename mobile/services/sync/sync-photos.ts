import { ENDPOINTS } from '@kikicho/domain';
import type { ApiClient } from '../api/api-client';
import { type ErrorCode, getErrorCode } from '../api/error-code';
import { replaceRows } from '../store/database';
import type { Journal } from '../store/journal';
import { PENDING_CONDITION } from '../store/record-rows';

// Failures of one file (`unexpected` is an unreadable one), which must not block the other photos.
const PERMANENT_UPLOAD_ERRORS: ErrorCode[] = ['bad_image', 'too_large', 'unexpected'];

export async function uploadPhotos(
  { database, owner, photoFiles }: Journal,
  api: ApiClient,
): Promise<{ uploadCount: number }> {
  const photos = await database.queryRows<{ id: string }>(
    `SELECT id FROM records JOIN photo_files USING (id)
     WHERE owner = ? AND ${PENDING_CONDITION} AND NOT deleted AND NOT uploaded`,
    [owner],
  );
  for (const { id } of photos) {
    try {
      await api.sendRequest(ENDPOINTS.uploadPhoto, { id, jpeg: await photoFiles.readPhoto(id) });
      await database.queryRows('UPDATE photo_files SET uploaded = 1 WHERE id = ?', [id]);
    } catch (error) {
      if (!PERMANENT_UPLOAD_ERRORS.includes(getErrorCode(error))) throw error;
      await database.runTransaction(['records'], (transaction) =>
        transaction.queryRows(
          "UPDATE records SET sync_state = 'rejected' WHERE id = ? AND owner = ?",
          [id, owner],
        ),
      );
    }
  }
  return { uploadCount: photos.length };
}

export async function downloadPhotos(
  { database, owner, photoFiles }: Journal,
  api: ApiClient,
): Promise<void> {
  const photos = await database.queryRows<{ id: string }>(
    `SELECT id FROM records WHERE owner = ? AND kind = 'photo' AND deleted = 0
       AND id NOT IN (SELECT id FROM photo_files) ORDER BY sort_key DESC`,
    [owner],
  );
  for (const { id } of photos) {
    try {
      await photoFiles.writePhoto(
        id,
        new Uint8Array(await api.sendRequest(ENDPOINTS.downloadPhoto, { id })),
      );
      await database.runTransaction(['records'], (transaction) =>
        replaceRows(transaction, 'photo_files', [{ id, uploaded: true }]),
      );
    } catch (error) {
      // Another device has replaced the photo; its tombstone arrives with the next sync.
      if (getErrorCode(error) !== 'not_found') throw error;
    }
  }
}
