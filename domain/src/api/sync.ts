import { z } from 'zod';
import { brandSchema } from '../brand';
import { addDays, getJapanDate } from '../calendar';
import { quotaSchema } from '../quota';
import { type SyncRecord, syncRecordSchema } from '../records';
import { sakeSchema } from '../sake';
import { userSchema } from '../user';
import { ApiError } from './errors';

export const MAX_SYNC_BATCH_SIZE = 200;

export const syncRequestSchema = z.object({
  /** The `cursor` of the last stored response, or 0. */
  cursor: z.int().min(0).default(0),
  /** Validated one by one, so an invalid record cannot block the others. */
  records: z.array(z.unknown()).default([]).describe('Changed records, shaped as in the response'),
});

const rejectionSchema = z.object({
  /** Position in the request's `records`. */
  index: z.int(),
  message: z.string(),
});
export type SyncRejection = z.infer<typeof rejectionSchema>;

export const syncResponseSchema = z.object({
  /** One page of changes after the request's cursor, plus the winning version of each pushed record. */
  records: z.array(syncRecordSchema),
  rejections: z.array(rejectionSchema),
  cursor: z.int(),
  hasMore: z.boolean(),
  serverTime: z.string(),
  quota: quotaSchema,
  user: userSchema,
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export const catalogChangesSchema = z.object({
  sake: z.array(sakeSchema),
  brands: z.array(brandSchema),
  cursor: z.int(),
  hasMore: z.boolean(),
  /** Distinct reviewers of the most popular sake, by ID. */
  reviewerCounts: z.record(z.string(), z.int()),
});
export type CatalogChanges = z.infer<typeof catalogChangesSchema>;

export function parseSyncBatch(
  batch: unknown[],
  now: Date,
): { records: SyncRecord[]; rejections: SyncRejection[] } {
  if (batch.length > MAX_SYNC_BATCH_SIZE) {
    throw new ApiError(
      'too_large',
      `records has ${batch.length} entries; the limit is ${MAX_SYNC_BATCH_SIZE}`,
    );
  }
  // Time zones east of Japan can already be on the next day.
  const latestDate = addDays(getJapanDate(now), 1);
  const records: SyncRecord[] = [];
  const rejections: SyncRejection[] = [];
  batch.forEach((entry, index) => {
    const { data: record, error } = syncRecordSchema.safeParse(entry);
    if (error) {
      rejections.push({ index, message: z.prettifyError(error) });
    } else if (
      record.kind === 'bottle' &&
      !record.deleted &&
      (record.bottlingDate ?? '') > latestDate
    ) {
      rejections.push({ index, message: `bottlingDate ${record.bottlingDate} is in the future` });
    } else {
      records.push(record);
    }
  });
  return { records, rejections };
}
