import type { BrandInput } from '@kikicho/domain';
import { isDistributorLine } from '../grammar/brewery';
import { isFullWidth, isLetter } from '../ocr/glyphs';
import { getCharacterSize, type TextLine } from '../text-line';
import { hasOverlap, type Span } from './align-word';
import type { BrandSpelling, CatalogIndex } from './catalog-index';
import { getMaxEvidence, type Match } from './lexicon';

export interface Mention {
  kind: BrandSpelling['kind'];
  line: TextLine;
  /** The match's evidence, adjusted for its context. */
  score: number;
}

export interface RankedBrand {
  brand: BrandInput;
  /** The best mention of each kind, best first. */
  mentions: Mention[];
  score: number;
}

const MISREADING_WEIGHT = 0.3;
const ADJACENT_LETTER_COST = 2;
const MAX_ADJACENT_LETTER_COUNT = 2;
const SMALL_TEXT_WEIGHT = 2;
const OFF_CENTER_COST = 6;
const MAX_MENTION_EVIDENCE = 16;
const CORROBORATION_NOISE = 2;

function isExplainedByTerm(line: TextLine, span: Span): boolean {
  return line.terms.some((term) => hasOverlap(term, span));
}

/** Counts the letters that continue a match on one side, which suggest a longer word. */
function countAdjacentLetters(line: TextLine, match: Match<BrandSpelling>, step: 1 | -1): number {
  const isJapanese = isFullWidth(match.entry.spelling);
  let count = 0;
  for (let index = step > 0 ? match.end : match.start - 1; ; index += step) {
    const glyph = line.glyphs[index];
    if (!glyph || isExplainedByTerm(line, { start: index, end: index + 1 })) break;
    if (glyph.confidence > 0.5 && (!isLetter(glyph) || isFullWidth(glyph.text) !== isJapanese))
      break;
    count += glyph.confidence;
  }
  return Math.min(MAX_ADJACENT_LETTER_COUNT, count);
}

function scoreMention(line: TextLine, match: Match<BrandSpelling>, headlineSize: number): number {
  const { kind, genericSuffix } = match.entry;
  const misreadingCost = MISREADING_WEIGHT * (match.maxEvidence - match.evidence);
  const evidence = Math.min(
    MAX_MENTION_EVIDENCE,
    match.evidence - 0.8 * getMaxEvidence(genericSuffix) - misreadingCost,
  );
  const adjacentLetterCount =
    countAdjacentLetters(line, match, -1) +
    (genericSuffix ? 0 : countAdjacentLetters(line, match, 1));
  // Readings and company names are small print by convention.
  const sizeRatio = kind === 'name' || kind === 'alias' ? headlineSize / getCharacterSize(line) : 1;
  return (
    evidence -
    ADJACENT_LETTER_COST * adjacentLetterCount -
    SMALL_TEXT_WEIGHT * Math.log(Math.max(1, sizeRatio)) -
    OFF_CENTER_COST * (1 - line.centrality) ** 2
  );
}

/** Drops matches inside a better explanation of the same glyphs, such as 白鶴 in 白鶴錦. */
function listPlausibleMatches(line: TextLine, index: CatalogIndex): Match<BrandSpelling>[] {
  if (isDistributorLine(line.text)) return [];
  const matches = index.findBrandSpellings(line.glyphs);
  const rivals = [...line.terms, ...matches].filter(
    (rival) => rival.evidence > 0.7 * rival.maxEvidence,
  );
  return matches.filter(
    (match) =>
      !rivals.some(
        (rival) =>
          hasOverlap(rival, match) &&
          rival.evidence > match.evidence + (line.terms.includes(rival as never) ? -1 : 2),
      ),
  );
}

function combineMentions(brand: BrandInput, allMentions: Mention[]): RankedBrand {
  const mentions = allMentions
    .sort((first, second) => second.score - first.score)
    .filter(
      (mention, index, sorted) => sorted.findIndex(({ kind }) => kind === mention.kind) === index,
    );
  const [bestScore = 0, ...otherScores] = mentions.map(({ score }) => score);
  const score = otherScores.reduce(
    (sum, other) => sum + Math.max(0, other - CORROBORATION_NOISE),
    bestScore,
  );
  return { brand, mentions, score };
}

/** Ranks the indexed brands by how well their spellings and breweries explain the label. */
export function rankBrands(lines: TextLine[], headlineSize: number, index: CatalogIndex) {
  const mentionsByBrand = new Map<BrandInput, Mention[]>();
  for (const line of lines) {
    for (const match of listPlausibleMatches(line, index)) {
      const { brand, kind } = match.entry;
      const mention = { kind, line, score: scoreMention(line, match, headlineSize) };
      mentionsByBrand.set(brand, [...(mentionsByBrand.get(brand) ?? []), mention]);
    }
  }
  return [...mentionsByBrand]
    .map(([brand, mentions]) => combineMentions(brand, mentions))
    .sort((first, second) => second.score - first.score);
}
