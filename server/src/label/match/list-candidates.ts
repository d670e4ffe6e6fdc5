import { toMatchKey } from '../ocr/glyphs';
import type { LabelBrand, Maker } from './build-identity';
import { toLabelBrand, type PrintedBrand } from './printed-brand';
import { compareScores, type RankedBrand } from './rank-brands';

// Scores are in nats.
const MIN_SCORE = 4;
const MIN_SCORE_RATIO = 0.6;
const SCORE_OF_CLEAR_PRINT = 7;
// An unindexed name is shown as it was read, so it must be more likely right than wrong.
const MIN_PRINTED_SUPPORT = 0.5;
const MAX_CANDIDATE_COUNT = 3;

/** Returns the brands worth suggesting, indexed or only printed, most likely first. */
export function listCandidates(
  ranked: RankedBrand[],
  printed: PrintedBrand[],
  maker: Maker,
): LabelBrand[] {
  const bestScore = Math.max(
    0,
    ...ranked.filter(({ isNamed }) => isNamed).map(({ score }) => score),
  );
  const minScore = Math.max(MIN_SCORE, MIN_SCORE_RATIO * bestScore);
  const indexed = ranked.filter(({ score }) => score >= minScore);
  const indexedKeys = indexed.flatMap(({ mentions }) =>
    mentions.map(({ spelling }) => toMatchKey(spelling)),
  );
  const unindexed = printed
    .filter(
      ({ value, support }) =>
        support >= MIN_PRINTED_SUPPORT && !indexedKeys.includes(toMatchKey(value)),
    )
    .map((name) => ({
      brand: toLabelBrand(name, maker),
      score: SCORE_OF_CLEAR_PRINT * Math.sqrt(name.support),
    }))
    .filter(({ score }) => score >= minScore);
  return [...indexed, ...unindexed]
    .sort(compareScores)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ brand }) => brand);
}
