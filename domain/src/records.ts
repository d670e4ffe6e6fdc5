import { z } from 'zod';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_NAME_LENGTH,
  priceSchema,
  timestampSchema,
} from './fields';
import { flavorSchema } from './flavor';
import { sakeFactsSchema } from './sake';

export const MAX_NOTES_LENGTH = 2000;
export const MAX_TAG_COUNT = 20;
export const MAX_TAG_LENGTH = 60;
export const BOTTLE_STATUSES = ['unopened', 'opened', 'finished'] as const;
export const WISH_REASONS = ['curious', 'buy_again'] as const;
export type BottleStatus = (typeof BOTTLE_STATUSES)[number];

const syncMetadataSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** Identifies one edit: makes retries idempotent and breaks `updatedAt` ties. */
  editId: idSchema,
  deleted: z.boolean(),
});

/** The quota that received this record's earned scan. Never reverts to null once set. */
const rewardedToSchema = z.enum(['account', 'device']).nullable().default(null);
const tagsSchema = z.array(createRequiredTextSchema(MAX_TAG_LENGTH)).max(MAX_TAG_COUNT, 'too_many');

export const bottleFieldsSchema = z.object({
  bottlingDate: calendarDateSchema.nullable().default(null),
  purchasedAt: calendarDateSchema.nullable().default(null),
  purchasePrice: priceSchema.nullable().default(null),
  status: z.enum(BOTTLE_STATUSES),
});
export type BottleFields = z.infer<typeof bottleFieldsSchema>;

export const tastingFieldsSchema = flavorSchema.extend({
  bottleId: idSchema.nullable().default(null),
  date: calendarDateSchema,
  rating: z.number().min(0.5, 'invalid_rating').max(5).multipleOf(0.5),
  pairings: tagsSchema,
  companions: tagsSchema,
  place: createTextSchema(MAX_NAME_LENGTH).nullable().default(null),
  lat: latitudeSchema.nullable().default(null),
  lng: longitudeSchema.nullable().default(null),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  shared: z.boolean(),
});
export type TastingFields = z.infer<typeof tastingFieldsSchema>;

export const wishFieldsSchema = z.object({
  reason: z.enum(WISH_REASONS),
  note: createTextSchema(MAX_NOTES_LENGTH).nullable().default(null),
});
export type WishFields = z.infer<typeof wishFieldsSchema>;

const sakeChildSchema = syncMetadataSchema.extend({ sakeId: idSchema });

export const syncRecordSchema = z.discriminatedUnion('kind', [
  syncMetadataSchema.extend({ kind: z.literal('sake'), ...sakeFactsSchema.shape }),
  sakeChildSchema.extend({
    kind: z.literal('bottle'),
    ...bottleFieldsSchema.shape,
    rewardedTo: rewardedToSchema,
  }),
  sakeChildSchema.extend({
    kind: z.literal('tasting'),
    ...tastingFieldsSchema.shape,
    /** When `shared` last changed. Merged separately, so a stale edit cannot publish a review. */
    sharedUpdatedAt: timestampSchema,
    rewardedTo: rewardedToSchema,
  }),
  sakeChildSchema.extend({ kind: z.literal('wish'), ...wishFieldsSchema.shape }),
  sakeChildSchema.extend({ kind: z.literal('photo') }),
]);
export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type RecordKind = SyncRecord['kind'];
type RecordByKind = { [Kind in RecordKind]: Extract<SyncRecord, { kind: Kind }> };
export type RecordOfKind<Kind extends RecordKind> = RecordByKind[Kind];
export type Bottle = RecordOfKind<'bottle'>;
export type Tasting = RecordOfKind<'tasting'>;
