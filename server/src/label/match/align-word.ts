import type { Glyph } from '../ocr/glyphs';

export interface WordCharacter {
  key: string;
  /** The negative log probability of reading `key` by chance. */
  information: number;
}

/** A range of glyph indexes. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface Alignment extends Span {
  /** The log likelihood ratio, in nats, of the word being printed there against chance. */
  evidence: number;
}

// The recognizer is overconfident on brush forms, so its probabilities are flattened.
const PROBABILITY_EXPONENT = 0.65;
const MISSING_CHARACTER_COST = 3.5;
const MAX_EXTRA_GLYPH_COST = 4.5;
const MIN_MISMATCH_COST = 1;
const MAX_MISMATCH_COST = 4;

export function hasOverlap(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

function scoreCharacter({ key, information }: WordCharacter, glyph: Glyph): number {
  const mismatchCost =
    MIN_MISMATCH_COST + (MAX_MISMATCH_COST - MIN_MISMATCH_COST) * glyph.confidence ** 2;
  const probability = glyph.probabilities.get(key);
  if (!probability) return -mismatchCost;
  return Math.max(-mismatchCost, information + PROBABILITY_EXPONENT * Math.log(probability));
}

function getExtraGlyphCost(glyph: Glyph): number {
  const probability = glyph.blankProbability + (glyph.probabilities.get('') ?? 0);
  return Math.min(MAX_EXTRA_GLYPH_COST, -Math.log(Math.min(0.95, probability)));
}

/** Finds the span of `glyphs` that best spells `characters`, by weighted edit distance. */
export function alignWord(characters: WordCharacter[], glyphs: Glyph[]): Alignment {
  // Column `end` holds the best alignment so far that ends before glyph `end`.
  const scores = new Array<number>(glyphs.length + 1).fill(0);
  const starts = scores.map((_, index) => index);
  const extraGlyphCosts = glyphs.map(getExtraGlyphCost);

  for (const character of characters) {
    let diagonalScore = scores[0] ?? 0;
    let diagonalStart = 0;
    scores[0] = diagonalScore - MISSING_CHARACTER_COST;
    glyphs.forEach((glyph, index) => {
      const aboveScore = scores[index + 1] ?? 0;
      const aboveStart = starts[index + 1] ?? 0;
      const matchScore = diagonalScore + scoreCharacter(character, glyph);
      const extraGlyphScore = (scores[index] ?? 0) - (extraGlyphCosts[index] ?? 0);
      const score = Math.max(matchScore, extraGlyphScore, aboveScore - MISSING_CHARACTER_COST);
      scores[index + 1] = score;
      if (score === matchScore) starts[index + 1] = diagonalStart;
      else if (score === extraGlyphScore) starts[index + 1] = starts[index] ?? 0;
      diagonalScore = aboveScore;
      diagonalStart = aboveStart;
    });
  }

  const evidence = Math.max(...scores);
  const end = scores.indexOf(evidence);
  return { start: starts[end] ?? 0, end, evidence };
}
