import { buildGlyph, isFullWidth, type Glyph } from './glyphs';

/** One or more adjacent CTC frames that show the same character. */
interface Peak {
  alternatives: Map<string, number>;
  bestCharacter: string;
  blankProbability: number;
  position: number;
}

const MIN_CHARACTER_PROBABILITY = 0.0002;
const MAX_BLANK_PROBABILITY = 0.97;

function readFrame(frame: Float32Array, classes: string[], position: number): Peak | null {
  const blankProbability = frame[0] ?? 1;
  if (blankProbability > MAX_BLANK_PROBABILITY) return null;
  const alternatives = new Map<string, number>();
  let bestCharacter = '';
  for (let index = 1; index < frame.length; index++) {
    const probability = frame[index] ?? 0;
    if (probability < MIN_CHARACTER_PROBABILITY) continue;
    const character = classes[index] ?? '';
    if (probability > (alternatives.get(bestCharacter) ?? 0)) bestCharacter = character;
    alternatives.set(character, probability);
  }
  return { alternatives, bestCharacter, blankProbability, position };
}

/** A full-width character spans several frames, so two cannot lie in adjacent ones. */
function isSameCharacter(first: string, second: string): boolean {
  return first === second || (isFullWidth(first) && isFullWidth(second));
}

function extendPeak(peak: Peak, frame: Peak): void {
  for (const [character, probability] of frame.alternatives) {
    peak.alternatives.set(character, Math.max(probability, peak.alternatives.get(character) ?? 0));
  }
  peak.blankProbability = Math.min(peak.blankProbability, frame.blankProbability);
}

/** Decodes CTC output, keeping the alternatives. `frames` has one row of `classes` per frame. */
export function decodeGlyphs(frames: Float32Array, classes: string[]): Glyph[] {
  const peaks: Peak[] = [];
  let peak: Peak | null = null;
  for (let offset = 0; offset < frames.length; offset += classes.length) {
    const position = (offset + classes.length / 2) / frames.length;
    const frame = readFrame(frames.subarray(offset, offset + classes.length), classes, position);
    if (peak && frame && isSameCharacter(peak.bestCharacter, frame.bestCharacter)) {
      extendPeak(peak, frame);
      // A frame that is mostly blank ends the character, so that 55 is not read as 5.
      if (frame.blankProbability > 0.5 && peak.blankProbability < 0.5) peak = null;
    } else {
      peak = frame;
      if (frame) peaks.push(frame);
    }
  }
  return peaks.map(({ alternatives, ...placement }) => buildGlyph([...alternatives], placement));
}
