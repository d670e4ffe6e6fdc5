import type { z } from 'zod';
import { createPastDateSchema } from './fields';
import type { LabelDetails, LabelIdentity, LabelReading } from './label-reading';
import { detectTextLocale, type LocalizedText } from './locale';
import { parsePercentInput } from './number-input';
import { type Sake, type SakeFacts, sakeFactsSchema } from './sake';

/** The facts that are not part of a sake's identity. */
type SakeDetails = Pick<SakeFacts, 'prefectureCode' | 'abv' | 'unpasteurized'>;

export interface SakeFormValues extends Pick<
  SakeFacts,
  'kana' | 'brewery' | 'prefectureCode' | 'grade' | 'unpasteurized' | 'barcodes'
> {
  /** Translations supplied by a scan, a suggestion or the sake being edited. */
  prefilledName: LocalizedText;
  /** The user's own text. Null while the field shows `prefilledName`. */
  typedName: string | null;
  polishingRatio: string;
  abv: string;
  bottlingDate: string | null;
  /** The details as prefilled for a catalog sake. Changing one makes the user's own copy. */
  catalogDetails: SakeDetails | null;
}

export interface SakeFormResult {
  facts: SakeFacts;
  bottlingDate: string | null;
  overridesCatalog: boolean;
}

export function hasSameDetails(first: SakeDetails, second: SakeDetails): boolean {
  return (
    first.prefectureCode === second.prefectureCode &&
    first.abv === second.abv &&
    first.unpasteurized === second.unpasteurized
  );
}

function captureCatalogDetails(form: SakeFormValues, isCatalogSake: boolean): SakeFormValues {
  const { prefectureCode, unpasteurized } = form;
  return {
    ...form,
    catalogDetails: isCatalogSake
      ? { prefectureCode, unpasteurized, abv: parsePercentInput(form.abv) }
      : null,
  };
}

/** Returns an empty form when `sake` is null. */
export function buildSakeForm(sake: Sake | null): SakeFormValues {
  const form = {
    prefilledName: sake?.name ?? {},
    typedName: null,
    kana: sake?.kana ?? null,
    brewery: sake?.brewery ?? '',
    prefectureCode: sake?.prefectureCode ?? null,
    grade: sake?.grade ?? 'other',
    polishingRatio: String(sake?.polishingRatio ?? ''),
    abv: String(sake?.abv ?? ''),
    unpasteurized: sake?.unpasteurized ?? false,
    barcodes: [],
    bottlingDate: null,
    catalogDetails: null,
  };
  return captureCatalogDetails(form, sake?.source === 'catalog');
}

export function fillFormIdentity(
  form: SakeFormValues,
  identity: Omit<LabelIdentity, 'brand' | 'sakeId'>,
): SakeFormValues {
  const printedName = identity.name ? { [detectTextLocale(identity.name)]: identity.name } : {};
  return {
    ...form,
    prefilledName: identity.localizedName ?? printedName,
    typedName: null,
    kana: identity.kana,
    brewery: identity.brewery ?? '',
    prefectureCode: identity.prefectureCode,
    catalogDetails: null,
  };
}

/** What the label says takes precedence over what `form` holds. */
export function fillFormFromReading(form: SakeFormValues, reading: LabelReading): SakeFormValues {
  const filledForm = {
    ...fillFormIdentity(form, reading),
    grade: reading.grade ?? form.grade,
    polishingRatio: String(reading.polishingRatio ?? form.polishingRatio),
    abv: String(reading.abv ?? form.abv),
    bottlingDate: reading.bottlingDate,
    unpasteurized: reading.unpasteurized ?? form.unpasteurized,
  };
  return captureCatalogDetails(filledForm, form.catalogDetails !== null);
}

export function fillBlankFields(form: SakeFormValues, details: LabelDetails): SakeFormValues {
  return {
    ...form,
    grade: form.grade === 'other' ? (details.grade ?? 'other') : form.grade,
    polishingRatio: form.polishingRatio.trim() || String(details.polishingRatio ?? ''),
    abv: form.abv.trim() || String(details.abv ?? ''),
    bottlingDate: form.bottlingDate ?? details.bottlingDate,
    unpasteurized: form.unpasteurized || details.unpasteurized === true,
  };
}

/** Text appended to a prefilled name is appended to each translation. Any other edit replaces them. */
function resolveName(form: SakeFormValues): Pick<SakeFacts, 'name' | 'kana'> {
  const { prefilledName, kana } = form;
  if (form.typedName === null) return { name: prefilledName, kana };
  const typedName = form.typedName.replace(/\s+/g, ' ');
  const translations = Object.entries(prefilledName).filter(([, text]) => text);
  const prefix = translations.find(([, text]) => typedName.startsWith(text))?.[1];
  const suffix = typedName.slice(prefix?.length);
  const isAppendedWord = prefix !== undefined && /^(\s|$)/.test(suffix);
  if (!isAppendedWord) return { name: { [detectTextLocale(typedName)]: typedName }, kana: null };
  return {
    name: Object.fromEntries(translations.map(([locale, text]) => [locale, text + suffix])),
    kana,
  };
}

export function parseSakeForm(
  form: SakeFormValues,
  today: string,
): z.ZodSafeParseResult<SakeFormResult> {
  const { catalogDetails } = form;
  return sakeFactsSchema
    .extend({ bottlingDate: createPastDateSchema(today).nullable() })
    .transform(({ bottlingDate, ...facts }) => ({
      facts,
      bottlingDate,
      overridesCatalog: catalogDetails !== null && !hasSameDetails(catalogDetails, facts),
    }))
    .safeParse({
      ...form,
      ...resolveName(form),
      polishingRatio: parsePercentInput(form.polishingRatio),
      abv: parsePercentInput(form.abv),
    });
}
