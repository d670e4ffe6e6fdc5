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
  /** From 0 at the start of the line to 1 at its end. */
  position: number;
}

const MIN_CHARACTER_PROBABILITY = 0.0002;
const MIN_LIKELY_PROBABILITY = 0.02;
const MAX_BLANK_PROBABILITY = 0.97;
// Characters that are written alike, or that brand names use interchangeably.
const EQUIVALENT_CHARACTERS: Record<string, string> = Object.fromEntries(
  '乃の 之の ー一 力か 二に 口ろ 八は 工え 夕た 卜と っつ ゃや ゅゆ ょよ ゖけ 衞衛 邉辺 邊辺'
    .split(' ')
    .map((pair) => [pair.charAt(0), pair.charAt(1)]),
);

/** Normalizes `text` for matching against glyphs. */
export function toMatchKey(text: string): string {
  return [...normalizeText(text).replace(/[^\p{L}\p{N}%]/gu, '')]
    .map((character) => EQUIVALENT_CHARACTERS[character] ?? character)
    .join('');
}

export function isVisible(glyph: Glyph): boolean {
  return glyph.blankProbability < 0.5;
}

export function isLetter(glyph: Glyph): boolean {
  return /\p{L}/u.test(glyph.text);
}

export function isFullWidth(character: string): boolean {
  return character >= '\u3005';
}

function mergeGlyphs(first: Glyph, second: Glyph): Glyph {
  const [weaker, stronger] =
    first.confidence < second.confidence ? [first, second] : [second, first];
  const probabilities = new Map(stronger.probabilities);
  for (const [key, probability] of weaker.probabilities) {
    probabilities.set(key, Math.max(probability, probabilities.get(key) ?? 0));
  }
  const blankProbability = Math.min(first.blankProbability, second.blankProbability);
  return { ...stronger, probabilities, blankProbability };
}

/** Returns a CTC decoder for a model whose classes are blank, then `characters`, then space. */
export function createGlyphDecoder(characters: string[]) {
  const classes = ['', ...characters, ' '].map((text) => ({ text, key: toMatchKey(text) }));

  function decodeFrame(frame: Float32Array, position: number): Glyph | null {
    const blankProbability = frame[0] ?? 1;
    if (blankProbability > MAX_BLANK_PROBABILITY) return null;
    const probabilities = new Map<string, number>();
    let best = { text: '', key: '', probability: 0 };
    for (let index = 1; index < frame.length; index++) {
      const probability = frame[index] ?? 0;
      if (probability < MIN_CHARACTER_PROBABILITY) continue;
      const { text = '', key = '' } = classes[index] ?? {};
      probabilities.set(key, probability + (probabilities.get(key) ?? 0));
      if (probability > best.probability) best = { text, key, probability };
    }
    const confidence = probabilities.get(best.key) ?? 0;
    const likelyKeys = [...probabilities]
      .filter(([, probability]) => probability > MIN_LIKELY_PROBABILITY)
      .sort(([, first], [, second]) => second - first)
      .map(([key]) => key);
    return { text: best.text, confidence, probabilities, likelyKeys, blankProbability, position };
  }

  return function decodeGlyphs(frames: Float32Array, frameCount: number): Glyph[] {
    const classCount = frames.length / frameCount;
    const glyphs: Glyph[] = [];
    let previous: Glyph | null = null;
    for (let index = 0; index < frameCount; index++) {
      const frame = frames.subarray(index * classCount, (index + 1) * classCount);
      let glyph = decodeFrame(frame, (index + 0.5) / frameCount);
      // A full-width character spans several frames, so two cannot start in adjacent ones.
      if (glyph && previous) {
        if (glyph.text === previous.text || [glyph.text, previous.text].every(isFullWidth)) {
          glyphs.pop();
          glyph = mergeGlyphs(previous, glyph);
        }
      }
      if (glyph) glyphs.push(glyph);
      previous = glyph;
    }
    return glyphs;
  };
}
