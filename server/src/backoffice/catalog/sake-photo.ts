import { MAX_PHOTO_PIXELS } from '@kikicho/domain';
import type pg from 'pg';
import { replaceCatalogPhoto } from '../../catalog/writes';
import { queryRows } from '../../database/query';
import { resizePhoto } from '../../photos/resize-photo';
import { type FormBody, MAX_UPLOAD_MEGABYTES } from '../http/form-body';

/** A JPEG replaces the photo, null removes it and undefined leaves it unchanged. */
export type PhotoChange = Buffer | null | undefined;

export async function parsePhotoField({
  values,
  file,
}: FormBody): Promise<{ photoChange?: PhotoChange; error?: string }> {
  if (!file) return { photoChange: values.remove_photo ? null : undefined };
  if (file.isTruncated) return { error: `${file.name} is larger than ${MAX_UPLOAD_MEGABYTES} MB.` };
  try {
    return { photoChange: await resizePhoto(file.bytes) };
  } catch {
    return {
      error: `${file.name} is not a complete JPEG, PNG or WebP image of at most ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
    };
  }
}

/** Call after `saveCatalogSake` in the same transaction, whose revision publishes a removal. */
export async function applyPhotoChange(
  transaction: pg.PoolClient,
  sakeId: string,
  change: PhotoChange,
): Promise<void> {
  if (change === undefined) return;
  if (change !== null) return replaceCatalogPhoto(transaction, sakeId, change);
  await queryRows(
    transaction,
    `WITH sake AS (UPDATE catalog_sake SET photo_id = NULL WHERE id = $1)
     DELETE FROM catalog_photos WHERE id = (SELECT photo_id FROM catalog_sake WHERE id = $1)`,
    [sakeId],
  );
}
