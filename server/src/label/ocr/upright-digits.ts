import { isVertical, QUARTER_TURN, toPhotoPoint, type Box } from './box';
import { isVisible, type Glyph } from './glyphs';

const SHORT_NUMBER_PATTERN = /(?<![\d.])\d\d?(?![\d.])/g;
const NUMBER_CONTEXT_PATTERN = /[合醸米分][:：]?\d|\d[%度]/;
const MIN_CONFIDENCE = 0.8;
// The line's box is looser than its characters.
const CELL_HEIGHT_RATIO = 0.8;

/**
 * Vertical text sets a two-digit number side by side in one cell. In the turned crop the digits lie
 * one above the other, so such a cell is read again upright.
 */
export async function rereadUprightDigits(
  glyphs: Glyph[],
  box: Box,
  recognizeBox: (box: Box) => Promise<Glyph[]>,
): Promise<Glyph[]> {
  const visibleGlyphs = glyphs.filter(isVisible);
  const text = visibleGlyphs.map((glyph) => glyph.text).join('');
  if (!isVertical(box) || !NUMBER_CONTEXT_PATTERN.test(text)) return glyphs;

  const result = [...glyphs];
  for (const { index, 0: number } of text.matchAll(SHORT_NUMBER_PATTERN)) {
    const [first, last = first] = visibleGlyphs.slice(index, index + number.length);
    if (!first || !last) continue;
    const along = ((first.position + last.position - 1) / 2) * box.length;
    const cell = {
      ...toPhotoPoint(box, along, 0),
      length: box.thickness,
      thickness: CELL_HEIGHT_RATIO * box.thickness,
      angle: box.angle - QUARTER_TURN,
    };
    const digits = (await recognizeBox(cell)).filter(isVisible);
    if (
      digits.length === 2 &&
      digits.every((digit) => /\d/.test(digit.text) && digit.confidence > MIN_CONFIDENCE)
    ) {
      const start = result.indexOf(first);
      result.splice(start, result.indexOf(last) - start + 1, ...digits);
    }
  }
  return result;
}
