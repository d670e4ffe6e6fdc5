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
}

const MIN_TERM_EVIDENCE = 7;
const MIN_TERM_EVIDENCE_RATIO = 0.5;
const findVocabulary = buildLexicon(VOCABULARY);

function findTerms(glyphs: Glyph[]): Match<Term>[] {
  const matches = findVocabulary(glyphs)
    .filter(({ evidence }) => evidence >= MIN_TERM_EVIDENCE)
    .filter(({ evidence, maxEvidence }) => evidence >= MIN_TERM_EVIDENCE_RATIO * maxEvidence)
    .sort((first, second) => second.evidence - first.evidence);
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
  return {
    glyphs,
    box,
    centrality,
    terms,
    text: tokens.map(({ text }) => text).join(''),
    confidences: tokens.flatMap(({ text, confidence }) => Array(text.length).fill(confidence)),
  };
}

/** Returns the mean confidence of `line.text.slice(start, end)`. */
export function getMeanConfidence(line: TextLine, start?: number, end?: number): number {
  const confidences = line.confidences.slice(start, end);
  return confidences.reduce((sum, confidence) => sum + confidence / confidences.length, 0);
}

/** A crop can hold several rows, so its length per character also bounds the size. */
export function getCharacterSize({ box, text }: TextLine): number {
  return Math.min(box.thickness, (1.6 * box.length) / text.length);
}
