import { isCompanyLine, isDistributorLine } from '../grammar/brewery';
import type { Layout, Placement } from '../layout';
import { isFullWidth, isLetter } from '../ocr/glyphs';
import type { TextLine } from '../text-line';
import { hasOverlap } from './align-word';
import type { BrandSpelling, CatalogIndex } from './catalog-index';
import type { Match } from './lexicon';

/** A place where the label seems to refer to an indexed brand. */
export interface Mention extends BrandSpelling {
  line: TextLine;
  /** The match's evidence in nats, adjusted for its context. */
  score: number;
  /** The evidence lost to faint or misread characters. */
  readingLoss: number;
}

type BrandMatch = Match<BrandSpelling>;

// Length alone must not outweigh misread characters: a similar name could be outside the index.
const FULL_WEIGHT_EVIDENCE = 13.5;
const EXCESS_EVIDENCE_DISCOUNT = 0.5;
// Among a thousand names and many crops, a near miss arises by chance far more often than a hit.
const MAX_INEXACT_READING_COST = 1.2;
const ADJACENT_LETTER_COST = 3.5;
const SMALL_TEXT_WEIGHT = 1.5;
const OFF_CENTER_COST = 8;
const JOINED_LINE_COST = 1.5;
const FRAGMENT_COST = 1.5;
const WRONG_LINE_KIND_COST = 5;
const EXACT_HEADLINE_BONUS = 4;
const EXACT_READING_BONUS = 1;
const MAX_EXACT_READING_LOSS = 0.3;
const MIN_RIVAL_EVIDENCE_RATIO = 0.7;

/** Returns how likely it is that the word goes on beyond the match, in the direction of `step`. */
function getContinuationProbability(line: TextLine, match: BrandMatch, step: 1 | -1): number {
  const isJapanese = isFullWidth(match.entry.spelling);
  let probability = 0;
  for (let index = step > 0 ? match.end : match.start - 1; probability < 1; index += step) {
    const glyph = line.glyphs[index];
    if (!glyph || line.terms.some(({ start, end }) => start <= index && index < end)) break;
    const isSameScript = isLetter(glyph) && isFullWidth(glyph.text) === isJapanese;
    if (!isSameScript && glyph.confidence > 0.5) break;
    probability += (2 * glyph.confidence + 1 - glyph.blankProbability) / 3;
  }
  return Math.min(1, probability);
}

function scoreContext(line: TextLine, match: BrandMatch, placement: Placement): number {
  const { kind } = match.entry;
  // One brand's name can be part of another's brewery, as 久保田 is of 久保田酒造.
  let score = isCompanyLine(line.text) === (kind === 'brewery') ? 0 : -WRONG_LINE_KIND_COST;
  score -= ADJACENT_LETTER_COST * getContinuationProbability(line, match, -1);
  if (kind === 'brewery') return score;

  score -= ADJACENT_LETTER_COST * getContinuationProbability(line, match, 1);
  const isExact = match.maxEvidence - match.evidence < MAX_EXACT_READING_LOSS && score > -1;
  if (isExact && placement.isHeadline) score += EXACT_HEADLINE_BONUS;
  // Readings are small print by convention, but a name in small print is often something else.
  if (kind !== 'name') return isExact ? score + EXACT_READING_BONUS : score;

  score += SMALL_TEXT_WEIGHT * Math.log(placement.relativeSize);
  return placement.isFragment ? score - FRAGMENT_COST : score;
}

/** Drops matches inside a better explanation of the same glyphs, such as 白鶴 in 白鶴錦. */
function listPlausibleMatches(line: TextLine, index: CatalogIndex): BrandMatch[] {
  if (isDistributorLine(line.text)) return [];
  const matches = index.findBrandSpellings(line.glyphs);
  const isExplainedBy = (match: BrandMatch, rivals: Match<unknown>[], margin: number) =>
    rivals.some(
      (rival) =>
        rival.evidence > match.evidence + margin &&
        rival.evidence > MIN_RIVAL_EVIDENCE_RATIO * rival.maxEvidence &&
        hasOverlap(rival, match),
    );
  return matches.filter(
    (match) =>
      !isExplainedBy(match, matches, 2) &&
      (match.entry.kind === 'brewery' || !isExplainedBy(match, line.terms, -1)),
  );
}

export function findMentions(lines: TextLine[], layout: Layout, index: CatalogIndex): Mention[] {
  return lines.flatMap((line) =>
    listPlausibleMatches(line, index).map((match) => {
      const readingLoss = match.maxEvidence - match.evidence;
      const score =
        match.evidence -
        Math.min(MAX_INEXACT_READING_COST, readingLoss) +
        scoreContext(line, match, layout(line)) -
        EXCESS_EVIDENCE_DISCOUNT * Math.max(0, match.maxEvidence - FULL_WEIGHT_EVIDENCE) -
        OFF_CENTER_COST * layout(line).offset -
        (line.isJoined ? JOINED_LINE_COST : 0);
      return { ...match.entry, line, score, readingLoss };
    }),
  );
}
