import { VOCABULARY, type Term } from './grammar/vocabulary';
import { hasOverlap } from './match/align-word';
import { buildLexicon, type Match } from './match/lexicon';
import type { Box } from './ocr/box';
import { isVisible, type Glyph } from './ocr/glyphs';

/** One reading of one line. A line that was read from several crops has several. */
export interface TextLine {
  glyphs: Glyph[];
  box: Box;
  /** From 1 midway between the photo's left and right edges to 0 at either edge. */
  centrality: number;
  /** The vocabulary found in `glyphs`. Terms never overlap. */
  terms: Match<Term>[];
  /** The most likely text in NFKC, with each term in its correct spelling. */
  text: string;
  /** One per UTF-16 unit of `text`. */
  confidences: number[];
  /** The mean of `confidences`. */
  confidence: number;
  /** Whether it was made by joining two recognized lines. */
  isJoined?: boolean;
}

const MIN_TERM_EVIDENCE = 7;
const MIN_TERM_EVIDENCE_RATIO = 0.5;
const findVocabulary = buildLexicon(VOCABULARY, {
  getMinEvidence: (maxEvidence) =>
    Math.max(MIN_TERM_EVIDENCE, MIN_TERM_EVIDENCE_RATIO * maxEvidence),
});

/** Prefers 純米 and 原酒, read exactly, to a longer 純米酒 that skips a character. */
function getPriority({ evidence, maxEvidence }: Match<Term>): number {
  return evidence - 0.3 * (maxEvidence - evidence);
}

function findTerms(glyphs: Glyph[]): Match<Term>[] {
  const matches = findVocabulary(glyphs).toSorted(
    (first, second) => getPriority(second) - getPriority(first),
  );
  const terms: Match<Term>[] = [];
  for (const match of matches) {
    if (!terms.some((term) => hasOverlap(term, match))) terms.push(match);
  }
  return terms;
}

export function buildTextLine(glyphs: Glyph[], box: Box, centrality: number): TextLine {
  const terms = findTerms(glyphs);
  const tokens = glyphs.flatMap((glyph, index) => {
    const term = terms.find(({ start, end }) => start <= index && index < end);
    if (!term) return isVisible(glyph) ? [{ ...glyph, text: glyph.text.normalize('NFKC') }] : [];
    if (index > term.start) return [];
    return [{ ...glyph, text: term.entry.spelling, confidence: term.evidence / term.maxEvidence }];
  });
  const text = tokens.map((token) => token.text).join('');
  const confidences = tokens.flatMap((token) => Array(token.text.length).fill(token.confidence));
  const confidence = confidences.reduce((sum, value) => sum + value / text.length, 0);
  return { glyphs, box, centrality, terms, text, confidences, confidence };
}
