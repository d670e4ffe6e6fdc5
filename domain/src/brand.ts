import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  prefectureCodeSchema,
} from './fields';
import type { LocalizedText } from './locale';
import { normalizeBrewery } from './sake';
import { buildSearchText, normalizeText } from './text';

const requiredNameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);
const optionalNameSchema = createTextSchema(MAX_NAME_LENGTH).default('');

export const brandInputSchema = z.object({
  /** The brand as printed on its label. */
  name: requiredNameSchema,
  kana: optionalNameSchema,
  romaji: optionalNameSchema,
  hangul: optionalNameSchema,
  /** Other printed spellings of the same brand. */
  aliases: z.array(requiredNameSchema).max(20, 'too_many').default([]),
  brewery: requiredNameSchema,
  breweryRomaji: optionalNameSchema,
  prefectureCode: prefectureCodeSchema,
});
export type BrandInput = z.infer<typeof brandInputSchema>;

export const brandSchema = brandInputSchema.extend({ id: idSchema, retired: z.boolean() });
export type Brand = z.infer<typeof brandSchema>;

/** Includes the prefecture, because unrelated breweries share a name across prefectures. */
export function getBrandIdentityKey(brand: BrandInput): string {
  return [normalizeText(brand.name), normalizeBrewery(brand.brewery), brand.prefectureCode].join(
    ' ',
  );
}

export function getLocalizedBrandName(brand: BrandInput): LocalizedText {
  return { en: brand.romaji || undefined, ko: brand.hangul || undefined, ja: brand.name };
}

export function buildBrandSearchText(brand: BrandInput): string {
  const { name, kana, romaji, hangul, aliases, brewery, breweryRomaji } = brand;
  return buildSearchText([name, kana, romaji, hangul, ...aliases, brewery, breweryRomaji]);
}
