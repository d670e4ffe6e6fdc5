import { findBreweries, findPrefectures } from '../grammar/brewery';
import { hasSakeTerms } from '../grammar/drink-kind';
import type { Layout } from '../layout';
import { toMatchKey } from '../ocr/glyphs';
import type { TextLine } from '../text-line';
import { rankFindings, selectWinner } from '../vote';
import type { LabelBrand, Maker } from './build-identity';
import type { CatalogIndex } from './catalog-index';
import { findMentions } from './find-mentions';
import { rankPrintedBrands, type PrintedBrand } from './printed-brand';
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
const MIN_CANDIDATE_SCORE = 4;
const MIN_CANDIDATE_SCORE_RATIO = 0.6;
const MIN_PLAUSIBLE_SCORE = 8.5;
const MIN_CERTAIN_SCORE = 9.5;
const MIN_CERTAIN_BREWERY_SCORE = 11.5;
const MIN_CONFIDENT_SCORE = 12;
const MIN_CERTAIN_MARGIN = 2.5;
const MIN_PRINTED_BREWERY_MARGIN = 0.9;
const MIN_PREFECTURE_MARGIN = 0.85;
const SCORE_OF_CLEAR_PRINT = 7;
const MAX_CANDIDATE_COUNT = 3;

function getSharedValue<Value>(values: Value[]): Value | null {
  return new Set(values).size === 1 ? (values[0] ?? null) : null;
}

function readPrintedMaker(lines: TextLine[]): Maker {
  const sakeLines = hasSakeTerms(lines) ? lines.filter(({ isJoined }) => !isJoined) : [];
  const breweries = rankFindings(sakeLines, ({ text }) => findBreweries(text));
  const prefectures = rankFindings(sakeLines, ({ text }) => findPrefectures(text));
  return {
    brewery: selectWinner(breweries, MIN_PRINTED_BREWERY_MARGIN),
    prefectureCode: selectWinner(prefectures, MIN_PREFECTURE_MARGIN),
  };
}

/** Returns the best brand with any that are too close to tell from it, or none if it is uncertain. */
function listLeaders(ranked: RankedBrand[]): RankedBrand[] {
  const [best] = ranked;
  if (!best || best.score < (best.isNamed ? MIN_CERTAIN_SCORE : MIN_CERTAIN_BREWERY_SCORE))
    return [];
  return ranked.filter(({ score }) => score > best.score - MIN_CERTAIN_MARGIN);
}

function toLabelBrand({ value }: PrintedBrand, maker: Maker): LabelBrand {
  return { name: value, kana: '', romaji: '', hangul: '', ...maker };
}

function selectBrand(ranked: RankedBrand[], printed: PrintedBrand | undefined, maker: Maker) {
  const leaders = listLeaders(ranked);
  // One brewery's house and product brands share a label, and unrelated breweries share a name.
  const isUnambiguous =
    getSharedValue(leaders.map(({ brand }) => brand.brewery)) ??
    getSharedValue(leaders.map(({ brand }) => brand.name));
  if (leaders[0]?.isNamed && isUnambiguous) return { ...leaders[0].brand, ...maker };

  // A headline that resembles an indexed brand may be a misreading of it.
  const hasPlausibleRival = ranked.some(
    ({ brand, isNamed, score }) =>
      isNamed && score > MIN_PLAUSIBLE_SCORE && !printed?.value.includes(brand.name),
  );
  return printed?.isClear && !hasPlausibleRival ? toLabelBrand(printed, maker) : null;
}

function listCandidates(ranked: RankedBrand[], printed: PrintedBrand[], maker: Maker) {
  const indexed = ranked.filter(({ score }) => score >= MIN_CANDIDATE_SCORE);
  const indexedKeys = indexed.flatMap(({ mentions }) =>
    mentions.map(({ spelling }) => toMatchKey(spelling)),
  );
  const unindexed = printed
    .filter(({ value }) => !indexedKeys.includes(toMatchKey(value)))
    .map((name) => ({
      brand: toLabelBrand(name, maker),
      score: SCORE_OF_CLEAR_PRINT * Math.sqrt(name.support),
    }))
    .filter(({ score }) => score >= MIN_CANDIDATE_SCORE);
  const minScore = MIN_CANDIDATE_SCORE_RATIO * Math.min(ranked[0]?.score ?? 0, MIN_CONFIDENT_SCORE);
  return [...indexed, ...unindexed]
    .filter(({ score }) => score >= minScore)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ brand }) => brand);
}

export function identifyBrand(
  lines: TextLine[],
  layout: Layout,
  index: CatalogIndex,
): Identification {
  const printedMaker = readPrintedMaker(lines);
  const printed = rankPrintedBrands(lines, layout);
  const ranked = rankBrands(findMentions(lines, layout, index), printedMaker, printed[0]);
  const leaders = listLeaders(ranked);
  const maker = {
    brewery: getSharedValue(leaders.map(({ brand }) => brand.brewery)) ?? printedMaker.brewery,
    prefectureCode:
      getSharedValue(leaders.map(({ brand }) => brand.prefectureCode)) ??
      printedMaker.prefectureCode,
  };
  const brand = selectBrand(ranked, hasSakeTerms(lines) ? printed[0] : undefined, maker);
  return {
    brand,
    maker,
    isConfident: leaders.some(
      (leader) => leader.brand.name === brand?.name && leader.score >= MIN_CONFIDENT_SCORE,
    ),
    candidates: listCandidates(ranked, printed, maker),
  };
}
