import type { BrandInput } from '@kikicho/domain';
import { groupBy } from '../collections';
import type { Maker } from './build-identity';
import type { Mention } from './find-mentions';
import type { PrintedBrand } from './printed-brand';

export interface RankedBrand {
  brand: BrandInput;
  /** The best mention of each kind, best first. */
  mentions: Mention[];
  /** False when the label shows only the brand's brewery. */
  isNamed: boolean;
  /** The combined evidence, in nats. */
  score: number;
}

// Some brand reaches about this score on any label, so a further mention adds only its excess.
const CHANCE_SCORE = 3.5;
const REPEATED_READING_WEIGHT = 0.12;
const MAX_REPEATED_READING_COUNT = 2;
const ADDRESS_EVIDENCE = 3;
const OTHER_BREWERY_COST = 4;
const LONGER_NAME_COST = 2;
const MIN_CLEAR_NAME_SCORE = 12;
const BOTTLE_WIDTH_IN_CENTRALITY = 0.35;

export function compareScores(first: { score: number }, second: { score: number }): number {
  return second.score - first.score;
}

function sumExcessScores(mentions: Mention[]): number {
  return mentions.reduce((sum, { score }) => sum + Math.max(0, score - CHANCE_SCORE), 0);
}

/** Keeps the best mention of each kind, credited for the other crops that agree with it. */
function mergeRepeatedMentions(sortedMentions: Mention[]): Mention[] {
  return sortedMentions
    .filter((mention) => sortedMentions.find(({ kind }) => kind === mention.kind) === mention)
    .map((best) => {
      const repeats = sortedMentions
        .filter(
          ({ kind, line }) =>
            kind === best.kind &&
            !line.isJoined &&
            !line.glyphs.some((glyph) => best.line.glyphs.includes(glyph)),
        )
        .slice(0, MAX_REPEATED_READING_COUNT);
      // Agreement can make up for faint characters, but not for a doubtful context.
      const credit = Math.min(best.readingLoss, REPEATED_READING_WEIGHT * sumExcessScores(repeats));
      return { ...best, score: best.score + credit };
    });
}

function getOtherBreweryCost(brand: BrandInput, mentions: Mention[], { brewery }: Maker): number {
  const isExplained = brewery === brand.brewery || mentions.some(({ kind }) => kind === 'brewery');
  return brewery && !isExplained ? OTHER_BREWERY_COST : 0;
}

/** Breweries have namesakes in other prefectures far more often than brands do. */
function scoreAddress(brand: BrandInput, isNamed: boolean, { prefectureCode }: Maker): number {
  if (prefectureCode === null) return 0;
  if (prefectureCode === brand.prefectureCode) return ADDRESS_EVIDENCE;
  return isNamed ? -ADDRESS_EVIDENCE : -2 * ADDRESS_EVIDENCE;
}

/** A headline that contains the brand's name and goes on may be another brand. */
function getLongerNameCost(brand: BrandInput, printedBrand?: PrintedBrand): number {
  if (!printedBrand || printedBrand.value.length <= brand.name.length) return 0;
  return printedBrand.value.includes(brand.name)
    ? LONGER_NAME_COST * Math.min(1, printedBrand.support)
    : 0;
}

/** Of several clearly read brands, keeps those nearest the centre, however well the others read. */
function dropNeighbouringBottles(ranked: RankedBrand[]): RankedBrand[] {
  const getCentrality = ({ mentions }: RankedBrand) =>
    Math.max(...mentions.map(({ line }) => line.centrality));
  const clearBrands = ranked.filter(({ mentions }) =>
    mentions.some(({ kind, score }) => kind === 'name' && score > MIN_CLEAR_NAME_SCORE),
  );
  const minCentrality = Math.max(...clearBrands.map(getCentrality)) - BOTTLE_WIDTH_IN_CENTRALITY;
  return ranked.filter((brand) => getCentrality(brand) > minCentrality);
}

/** Ranks the mentioned brands by how well their spellings, brewery and prefecture fit the label. */
export function rankBrands(
  allMentions: Mention[],
  printedMaker: Maker,
  printedBrand?: PrintedBrand,
): RankedBrand[] {
  const sortedMentions = allMentions.filter(({ score }) => score > 0).sort(compareScores);
  const ranked = [...groupBy(sortedMentions, ({ brand }) => brand)]
    .map(([brand, brandMentions]) => {
      const mentions = mergeRepeatedMentions(brandMentions);
      const mentionScore = (mentions[0]?.score ?? 0) + sumExcessScores(mentions.slice(1));
      const isNamed = mentions.some(({ kind }) => kind !== 'brewery');
      const score =
        mentionScore +
        scoreAddress(brand, isNamed, printedMaker) -
        getOtherBreweryCost(brand, mentions, printedMaker) -
        getLongerNameCost(brand, printedBrand);
      return { brand, mentions, isNamed, score };
    })
    .sort(compareScores);
  return dropNeighbouringBottles(ranked);
}
