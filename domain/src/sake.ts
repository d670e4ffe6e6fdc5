import { z } from 'zod';
import {
  abvSchema,
  barcodeSchema,
  createLocalizedTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  polishingRatioSchema,
  prefectureCodeSchema,
} from './fields';
import { flavorSchema } from './flavor';
import { GRADE_NAMES, gradeSchema } from './grades';
import { buildSearchText, normalizeText } from './text';

export const MAX_DESCRIPTION_LENGTH = 1000;

/** The fields printed on a label. */
export const sakeFactsSchema = z.object({
  name: createLocalizedTextSchema(MAX_NAME_LENGTH).refine(
    (name) => Object.values(name).some(Boolean),
    'required',
  ),
  /** The pronunciation of the name. */
  kana: createTextSchema(MAX_NAME_LENGTH).nullable().default(null),
  brewery: createRequiredTextSchema(MAX_NAME_LENGTH),
  prefectureCode: prefectureCodeSchema.nullable().default(null),
  grade: gradeSchema.default('other'),
  polishingRatio: polishingRatioSchema.nullable().default(null),
  abv: abvSchema.nullable().default(null),
  unpasteurized: z.boolean().default(false),
  barcodes: z.array(barcodeSchema).default([]),
});
export type SakeFacts = z.infer<typeof sakeFactsSchema>;

/** The fields a curator edits. */
export const catalogSakeInputSchema = sakeFactsSchema.extend({
  description: createLocalizedTextSchema(MAX_DESCRIPTION_LENGTH).default({}),
  flavor: flavorSchema.nullable().default(null),
});
export type CatalogSakeInput = z.infer<typeof catalogSakeInputSchema>;

export const sakeSchema = catalogSakeInputSchema.extend({
  id: idSchema,
  source: z.enum(['catalog', 'user']),
  /** Relative to the API's base URL. */
  photoUrl: z.string().nullable().default(null),
  retired: z.boolean().default(false),
});
export type Sake = z.infer<typeof sakeSchema>;

export function buildUserSake(facts: SakeFacts & { id: string }): Sake {
  return sakeSchema.parse({ ...facts, source: 'user' });
}

type SakeIdentity = Pick<SakeFacts, 'name' | 'brewery' | 'grade' | 'polishingRatio'>;

const LEGAL_FORM_PATTERN = /(株式|有限|合資|合名|合同)会社|\([株有資名]\)/g;

export function normalizeBrewery(brewery: string): string {
  return normalizeText(brewery).replace(LEGAL_FORM_PATTERN, '');
}

/** Returns one key per translation of the name. Two sake that share a key are the same sake. */
export function getIdentityKeys({ name, brewery, grade, polishingRatio }: SakeIdentity): string[] {
  // 獺祭 純米大吟醸 with a ratio of 45 from its back label is 獺祭 純米大吟醸 45.
  const trailingRatio = new RegExp(`${polishingRatio ?? ''}$`);
  const suffix = [normalizeBrewery(brewery), grade, polishingRatio].join(' ');
  const keys = Object.values(name)
    .filter(Boolean)
    .map((translation) => `${normalizeText(translation).replace(trailingRatio, '')} ${suffix}`);
  return [...new Set(keys)];
}

export function buildSakeSearchText(sake: SakeFacts): string {
  const gradeNames = sake.grade === 'other' ? [] : Object.values(GRADE_NAMES[sake.grade]);
  return buildSearchText([...Object.values(sake.name), sake.kana, sake.brewery, ...gradeNames]);
}

export function isEligibleForPicks(sake: Sake): boolean {
  return !sake.retired && sake.photoUrl !== null && Object.values(sake.description).some(Boolean);
}
