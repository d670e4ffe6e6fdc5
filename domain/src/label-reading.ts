import { z } from 'zod';
import {
  abvSchema,
  calendarDateSchema,
  createLocalizedTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  polishingRatioSchema,
  prefectureCodeSchema,
} from './fields';
import { gradeSchema } from './grades';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;

/** Which sake a label shows. */
export const labelIdentitySchema = z.object({
  /** The product name as printed, such as 獺祭 純米大吟醸 45. */
  name: z.string().nullable(),
  localizedName: createLocalizedTextSchema(MAX_NAME_LENGTH).nullable(),
  kana: z.string().nullable(),
  brand: z.string().nullable(),
  brewery: z.string().nullable(),
  prefectureCode: prefectureCodeSchema.nullable(),
  /** The catalog sake with this brand, grade and polishing ratio. */
  sakeId: idSchema.nullable(),
});
export type LabelIdentity = z.infer<typeof labelIdentitySchema>;

/** The only fields that a back-label scan returns. */
export const labelDetailsSchema = z.object({
  grade: gradeSchema.nullable(),
  polishingRatio: polishingRatioSchema.nullable(),
  abv: abvSchema.nullable(),
  bottlingDate: calendarDateSchema.nullable(),
  unpasteurized: z.boolean().nullable(),
});
export type LabelDetails = z.infer<typeof labelDetailsSchema>;

const labelFieldSchema = z.enum([
  'name',
  'brewery',
  'prefectureCode',
  'grade',
  'polishingRatio',
  'abv',
  'bottlingDate',
]);
export type LabelField = z.infer<typeof labelFieldSchema>;

export const labelReadingSchema = z.object({
  ...labelIdentitySchema.shape,
  ...labelDetailsSchema.shape,
  /** Non-null fields that the user should verify. */
  lowConfidenceFields: z.array(labelFieldSchema),
  /** Possible identities, most likely first. */
  candidates: z.array(labelIdentitySchema).max(3),
});
export type LabelReading = z.infer<typeof labelReadingSchema>;

export const EMPTY_LABEL_READING: LabelReading = {
  name: null,
  localizedName: null,
  kana: null,
  brand: null,
  brewery: null,
  prefectureCode: null,
  sakeId: null,
  grade: null,
  polishingRatio: null,
  abv: null,
  bottlingDate: null,
  unpasteurized: null,
  lowConfidenceFields: [],
  candidates: [],
};
