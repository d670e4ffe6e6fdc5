import type { BrandInput } from '@kikicho/domain';
import { findBreweries, findPrefectures } from '../grammar/brewery';
import { hasSakeTerms } from '../grammar/drink-kind';
import type { Layout } from '../layout';
import type { TextLine } from '../text-line';
import { rankFindings, selectWinner } from '../vote';
import type { LabelBrand, Maker } from './build-identity';
import type { CatalogIndex } from './catalog-index';
import { findMentions } from './find-mentions';
import { listCandidates } from './list-candidates';
import { rankPrintedBrands, toLabelBrand, type PrintedBrand } from './printed-brand';
import { rankBrands, type RankedBrand } from './rank-brands';

export interface Identification {
  /** Null unless certain. */
  brand: LabelBrand | null;
  /** Its fields are null unless certain. */
  maker: Maker;
  /** False when the user should verify `brand` and `maker`. */
  isConfident: boolean;
  candidates: LabelBrand[];
}

// Scores are in nats.
const MIN_PLAUSIBLE_SCORE = 7.5;
const MIN_CERTAIN_SCORE = 9.5;
const MIN_CERTAIN_BREWERY_SCORE = 11.5;
const MIN_CONFIDENT_SCORE = 12;
const MIN_SECOND_BOTTLE_SCORE = 14;
const MIN_CERTAIN_MARGIN = 2.5;
const MIN_PRINTED_BREWERY_MARGIN = 0.9;
const MIN_PREFECTURE_MARGIN = 0.85;

function getSharedValue<Field extends keyof BrandInput>(ranked: RankedBrand[], field: Field) {
  const [value, otherValue] = new Set(ranked.map(({ brand }) => brand[field]));
  return otherValue === undefined ? (value ?? null) : null;
}

function readPrintedMaker(lines: TextLine[]): Maker {
  const singleLines = lines.filter(({ isJoined }) => !isJoined);
  const breweries = rankFindings(singleLines, ({ text }) => findBreweries(text));
  const prefectures = rankFindings(singleLines, ({ text }) => findPrefectures(text));
  return {
    brewery: selectWinner(breweries, MIN_PRINTED_BREWERY_MARGIN),
    prefectureCode: selectWinner(prefectures, MIN_PREFECTURE_MARGIN),
  };
}

/** Returns the best brand with any that cannot be ruled out beside it, or none if it is uncertain. */
function listLeaders(ranked: RankedBrand[]): RankedBrand[] {
  const [best] = ranked;
  const minScore = best?.isNamed ? MIN_CERTAIN_SCORE : MIN_CERTAIN_BREWERY_SCORE;
  if (!best || best.score < minScore) return [];
  return ranked.filter(
    ({ score, isNamed }) =>
      score > best.score - MIN_CERTAIN_MARGIN || (isNamed && score > MIN_SECOND_BOTTLE_SCORE),
  );
}

/** A headline that resembles an indexed brand may be a misreading of it. */
function hasPlausibleRival({ value }: PrintedBrand, ranked: RankedBrand[]): boolean {
  return ranked.some(
    ({ brand, isNamed, score }) =>
      isNamed && score > MIN_PLAUSIBLE_SCORE && !value.includes(brand.name),
  );
}

export function identifyBrand(
  lines: TextLine[],
  layout: Layout,
  index: CatalogIndex,
): Identification {
  const isSake = hasSakeTerms(lines);
  const printedMaker = readPrintedMaker(isSake ? lines : []);
  const printed = rankPrintedBrands(lines, layout);
  const [headline] = printed;
  const ranked = rankBrands(findMentions(lines, layout, index), printedMaker, headline);
  const leaders = listLeaders(ranked);
  const indexedBrewery = getSharedValue(leaders, 'brewery');
  const maker = {
    brewery: indexedBrewery ?? printedMaker.brewery,
    prefectureCode: getSharedValue(leaders, 'prefectureCode') ?? printedMaker.prefectureCode,
  };
  const result = {
    brand: null,
    maker,
    isConfident: false,
    candidates: listCandidates(ranked, printed, maker),
  };

  // One brewery's house and product brands share a label, and unrelated breweries share a name.
  const [best] = leaders;
  if (best?.isNamed && (indexedBrewery ?? getSharedValue(leaders, 'name'))) {
    return {
      ...result,
      brand: { ...best.brand, ...maker },
      isConfident: best.score >= MIN_CONFIDENT_SCORE,
    };
  }
  if (isSake && headline?.isClear && !hasPlausibleRival(headline, ranked)) {
    return { ...result, brand: toLabelBrand(headline, maker) };
  }
  return result;
}
