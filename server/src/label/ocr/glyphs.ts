import { normalizeText } from '@kikicho/domain';

/** One character position in a line, with every character that the recognizer considered there. */
export interface Glyph {
  /** The most likely character, as printed. */
  text: string;
  /** The probability of `text` and its equivalent forms. */
  confidence: number;
  /** Keyed by `toMatchKey`, so punctuation has the empty key. */
  probabilities: Map<string, number>;
  /** The keys worth looking up in a lexicon, most likely first. */
  likelyKeys: string[];
  /** The probability that there is no character here. */
  blankProbability: number;
  /** From 0 at the start of the crop to 1 at its end. */
  position: number;
}

const MIN_LIKELY_PROBABILITY = 0.02;
// Characters that look alike or that names use interchangeably, each followed by its match key.
const EQUIVALENT_PAIRS =
  '乃の 之の ー一 力か 二に 口ろ 八は 工え 夕た 卜と っつ ゃや ゅゆ ょよ ゖけ 衞衛 邉辺 邊辺 藝芸 萊莱 穩穏';
const EQUIVALENTS = new Map(
  EQUIVALENT_PAIRS.split(' ').map((pair) => [pair.charAt(0), pair.charAt(1)]),
);
const keysByCharacter = new Map<string, string>();

/** Normalizes `text` for matching against glyphs. */
export function toMatchKey(text: string): string {
  return [...normalizeText(text).replace(/[^\p{L}\p{N}%]/gu, '')]
    .map((character) => EQUIVALENTS.get(character) ?? character)
    .join('');
}

export function buildGlyph(
  alternatives: [character: string, probability: number][],
  { blankProbability = 0, position = 0 } = {},
): Glyph {
  const sortedAlternatives = alternatives.toSorted((first, second) => second[1] - first[1]);
  const probabilities = new Map<string, number>();
  const likelyKeys: string[] = [];
  for (const [character, probability] of sortedAlternatives) {
    const key = keysByCharacter.get(character) ?? toMatchKey(character);
    keysByCharacter.set(character, key);
    probabilities.set(key, probability + (probabilities.get(key) ?? 0));
    if (probability > MIN_LIKELY_PROBABILITY) likelyKeys.push(key);
  }
  const [confidence = 0] = probabilities.values();
  return {
    text: sortedAlternatives[0]?.[0] ?? '',
    confidence: Math.min(1, confidence),
    probabilities,
    likelyKeys,
    blankProbability,
    position,
  };
}

export function isVisible(glyph: Glyph): boolean {
  return glyph.blankProbability < 0.5;
}

export function isLetter(glyph: Glyph): boolean {
  return /\p{L}/u.test(glyph.text);
}

/** Tests the first character of `text`. */
export function isFullWidth(text: string): boolean {
  return text >= '\u3005';
}
