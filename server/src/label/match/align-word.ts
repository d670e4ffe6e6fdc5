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

// The recognizer is overconfident on brush forms, so its alternatives are flattened.
const PROBABILITY_EXPONENT = 0.55;
const MIN_MISMATCH_COST = 1;
const MAX_MISMATCH_COST = 4;
const MISSING_CHARACTER_COST = 4.5;
const MAX_EXTRA_GLYPH_COST = 4.5;
// Calligraphy tucks these between large kanji, where the recognizer often skips them.
const SMALL_CHARACTERS = 'の々';

export function hasOverlap(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

function getLogProbability({ probabilities, confidence }: Glyph, key: string): number {
  const probability = probabilities.get(key);
  if (!probability) return -Infinity;
  return Math.log(confidence) + PROBABILITY_EXPONENT * Math.log(probability / confidence);
}

function getMismatchCost({ confidence }: Glyph): number {
  return MIN_MISMATCH_COST + (MAX_MISMATCH_COST - MIN_MISMATCH_COST) * confidence ** 2;
}

function getExtraGlyphCost(glyph: Glyph): number {
  const probability = glyph.blankProbability + (glyph.probabilities.get('') ?? 0);
  return Math.min(MAX_EXTRA_GLYPH_COST, -Math.log(Math.min(0.95, probability)));
}

/** Aligns words with one line by weighted edit distance, sharing the per-character work. */
export class WordAligner {
  private readonly rows = new Map<string, { logProbabilities: number[]; max: number }>();
  private readonly mismatchCosts: number[];
  private readonly extraGlyphCosts: number[];

  constructor(private readonly glyphs: Glyph[]) {
    this.mismatchCosts = glyphs.map(getMismatchCost);
    this.extraGlyphCosts = glyphs.map(getExtraGlyphCost);
  }

  /** A cheap, optimistic estimate of `alignWord`'s evidence that ignores character order. */
  estimateEvidence(characters: WordCharacter[]): number {
    let evidence = 0;
    for (const { key, information } of characters) {
      evidence += Math.max(-MIN_MISMATCH_COST, information + this.getRow(key).max);
    }
    return evidence;
  }

  /** Finds the span of glyphs that best spells `characters`. */
  alignWord(characters: WordCharacter[]): Alignment {
    // Column `end` holds the best alignment so far that ends before glyph `end`.
    const scores = new Array<number>(this.glyphs.length + 1).fill(0);
    const starts = scores.map((_, index) => index);

    for (const { key, information } of characters) {
      const { logProbabilities } = this.getRow(key);
      const missingCost = SMALL_CHARACTERS.includes(key) ? 0 : MISSING_CHARACTER_COST;
      let diagonalScore = scores[0] ?? 0;
      let diagonalStart = 0;
      scores[0] = diagonalScore - missingCost;
      for (let index = 0; index < logProbabilities.length; index++) {
        const aboveScore = scores[index + 1] ?? 0;
        const aboveStart = starts[index + 1] ?? 0;
        const evidence = information + (logProbabilities[index] ?? 0);
        const matchScore = diagonalScore + Math.max(evidence, -(this.mismatchCosts[index] ?? 0));
        const extraGlyphScore = (scores[index] ?? 0) - (this.extraGlyphCosts[index] ?? 0);
        const score = Math.max(matchScore, extraGlyphScore, aboveScore - missingCost);
        scores[index + 1] = score;
        if (score === matchScore) starts[index + 1] = diagonalStart;
        else if (score === extraGlyphScore) starts[index + 1] = starts[index] ?? 0;
        diagonalScore = aboveScore;
        diagonalStart = aboveStart;
      }
    }

    const evidence = Math.max(...scores);
    const end = scores.indexOf(evidence);
    return { start: starts[end] ?? 0, end, evidence };
  }

  private getRow(key: string) {
    let row = this.rows.get(key);
    if (!row) {
      const logProbabilities = this.glyphs.map((glyph) => getLogProbability(glyph, key));
      row = { logProbabilities, max: Math.max(...logProbabilities) };
      this.rows.set(key, row);
    }
    return row;
  }
}
