import { z } from 'zod';
import { isValidBarcode, normalizeBarcode } from './barcode';
import { PREFECTURES } from './prefectures';
import { countCodePoints, sanitizeText } from './text';

/** Field schemas report one of these codes as the issue message. Each UI translates them. */
export const FIELD_ERROR_CODES = [
  'required',
  'too_long',
  'too_many',
  'invalid_abv',
  'invalid_barcode',
  'invalid_code',
  'invalid_date',
  'invalid_email',
  'invalid_polishing_ratio',
  'invalid_price',
  'invalid_rating',
  'future_date',
  'invalid',
] as const;
export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];
export type FieldErrors = Partial<Record<string, FieldErrorCode>>;

export const MAX_NAME_LENGTH = 200;

/** Maps each top-level field to its first error. */
export function collectFieldErrors(error: z.ZodError): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of error.issues) {
    errors[String(issue.path[0])] ??=
      FIELD_ERROR_CODES.find((code) => code === issue.message) ?? 'invalid';
  }
  return errors;
}

/** `maxLength` is in code points. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(sanitizeText)
    .refine((text) => text.length <= maxLength || countCodePoints(text) <= maxLength, 'too_long');
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1, 'required');
}

export function createLocalizedTextSchema(maxLength: number) {
  const translationSchema = createTextSchema(maxLength).optional();
  return z.object({ en: translationSchema, ko: translationSchema, ja: translationSchema });
}

// Lower case matches PostgreSQL's output, so IDs compare identically on every node.
export const idSchema = z.uuid().toLowerCase();
export const calendarDateSchema = z.iso
  .date('invalid_date')
  .refine((date) => date >= '1900-01-01', 'invalid_date');

/** Normalized to UTC with milliseconds, so timestamps sort correctly as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((timestamp) => new Date(timestamp).toISOString())
  .refine((timestamp) => timestamp >= '1970');

export const prefectureCodeSchema = z.int().min(1).max(PREFECTURES.length);
export const polishingRatioSchema = z
  .int('invalid_polishing_ratio')
  .min(1, 'invalid_polishing_ratio')
  .max(100, 'invalid_polishing_ratio');
export const abvSchema = z.number('invalid_abv').min(0, 'invalid_abv').max(25, 'invalid_abv');
export const priceSchema = z
  .int('invalid_price')
  .min(0, 'invalid_price')
  .max(99_999_999, 'invalid_price');
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const barcodeSchema = z
  .string()
  .overwrite(normalizeBarcode)
  .refine(isValidBarcode, 'invalid_barcode');

export function createPastDateSchema(today: string) {
  return calendarDateSchema.refine((date) => date <= today, 'future_date');
}
