import {
  GRADE_NAMES,
  LOCALES,
  localizeText,
  type BrandInput,
  type LabelDetails,
  type LabelIdentity,
  type LocalizedText,
} from '@kikicho/domain';
import { parseGrade } from '../grammar/grade';
import { toMatchKey } from '../ocr/glyphs';
import type { TextLine } from '../text-line';
import type { CatalogIndex, CatalogSake } from './catalog-index';

export type Maker = Pick<LabelIdentity, 'brewery' | 'prefectureCode'>;
/** An indexed brand, or one known only from the label. */
export type LabelBrand = Pick<BrandInput, 'name' | 'kana' | 'romaji' | 'hangul'> & Maker;

/** Returns the words that set a bottle apart within its brand and grade, such as 萬寿 or 45. */
function listProductWords(sake: CatalogSake, brand: LabelBrand): string[] {
  return localizeText(sake.name, 'ja')
    .split(/\s+/)
    .filter((word) => !parseGrade(word))
    .map((word) => toMatchKey(word).replace(toMatchKey(brand.name), ''))
    .filter(Boolean);
}

function isWordPrinted(word: string, polishingRatio: number | null, lines: TextLine[]): boolean {
  if (word === String(polishingRatio)) return true;
  // A number or one character occurs inside other text by chance.
  const needsOwnLine = /^(?:\d+|.)$/.test(word);
  return lines.some(({ text }) =>
    needsOwnLine ? toMatchKey(text) === word : toMatchKey(text).includes(word),
  );
}

function findCatalogSake(
  brand: LabelBrand,
  { grade, polishingRatio }: LabelDetails,
  lines: TextLine[],
  index: CatalogIndex,
): CatalogSake | undefined {
  const compatibleSake = index
    .listSakeOfBrewery(brand.brewery ?? '')
    .filter((sake) => toMatchKey(localizeText(sake.name, 'ja')).includes(toMatchKey(brand.name)))
    .filter((sake) => sake.grade === (grade ?? sake.grade))
    .filter((sake) => sake.polishingRatio === (polishingRatio ?? sake.polishingRatio));
  const namedSake = compatibleSake.filter((sake) => {
    const words = listProductWords(sake, brand);
    if (words.length === 0) return grade !== null;
    return words.every((word) => isWordPrinted(word, polishingRatio, lines));
  });
  const matches = namedSake.length === 0 && grade && polishingRatio ? compatibleSake : namedSake;
  return matches.length === 1 ? matches[0] : undefined;
}

function composeName(brand: LabelBrand, { grade }: LabelDetails): LocalizedText {
  const spellings = { ja: brand.name, en: brand.romaji, ko: brand.hangul };
  const name: LocalizedText = {};
  for (const locale of LOCALES.filter((locale) => spellings[locale])) {
    name[locale] = grade ? `${spellings[locale]} ${GRADE_NAMES[grade][locale]}` : spellings[locale];
  }
  return name;
}

export function buildIdentity(
  brand: LabelBrand,
  details: LabelDetails,
  lines: TextLine[],
  index: CatalogIndex,
): LabelIdentity {
  const sake = findCatalogSake(brand, details, lines, index);
  const localizedName = sake?.name ?? composeName(brand, details);
  return {
    name: localizeText(localizedName, 'ja'),
    localizedName,
    kana: sake?.kana ?? (brand.kana || null),
    brand: brand.name,
    brewery: brand.brewery,
    prefectureCode: brand.prefectureCode,
    sakeId: sake?.id ?? null,
  };
}
