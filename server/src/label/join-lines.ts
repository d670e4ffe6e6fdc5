import { memoizeByIdentity } from './collections';
import { encloseBoxes, getDistance, isVertical, QUARTER_TURN, toBoxOffset } from './ocr/box';
import { isVisible, type Glyph } from './ocr/glyphs';
import { buildTextLine, type TextLine } from './text-line';

// Distances are in line thicknesses.
const MAX_GAP = 4;
const MAX_OVERLAP = 0.7;
const MIN_LINE_PITCH = 0.5;
const MAX_LINE_PITCH = 1.7;
const MAX_SIZE_RATIO = 2.5;
const MIN_CONFIDENCE = 0.3;
const MAX_WRAPPED_TEXT_LENGTH = 11;
const MAX_SUCCESSOR_COUNT = 3;
const BLOCK_ROW_PATTERN = /^[\p{sc=Han}\p{sc=Hiragana}]{2,3}$/u;

function getReadingAngle(first: TextLine, second: TextLine): number {
  const directedLine = [first, second].find(({ text }) => text.length > 1);
  if (directedLine) return directedLine.box.angle;
  // Single characters have no direction of their own.
  const isStacked = Math.abs(first.box.y - second.box.y) > Math.abs(first.box.x - second.box.x);
  return isStacked ? QUARTER_TURN : 0;
}

/** Returns how far the eye moves from `first` to `second`, or Infinity if it does not follow. */
function getReadingDistance(first: TextLine, second: TextLine): number {
  const maxDistance = first.box.length + second.box.length + MAX_GAP * first.box.thickness;
  if (getDistance(first.box, second.box) > maxDistance) return Infinity;
  const angle = getReadingAngle(first, second);
  if (second.text.length > 1 && Math.cos(angle - second.box.angle) < 0.9) return Infinity;

  const from = encloseBoxes([first.box], angle);
  const to = encloseBoxes([second.box], angle);
  const sizeRatio = Math.max(from.thickness / to.thickness, to.thickness / from.thickness);
  if (sizeRatio > MAX_SIZE_RATIO) return Infinity;
  const size = (from.thickness + to.thickness) / 2;
  const { along, across } = toBoxOffset(from, to);
  const gap = (Math.abs(along) - (from.length + to.length) / 2) / size;
  const pitch = across / size;
  if (Math.abs(pitch) < MIN_LINE_PITCH) {
    return along > 0 && gap > -MAX_OVERLAP && gap < MAX_GAP ? Math.max(0, gap) : Infinity;
  }
  const canWrap = first.text.length <= MAX_WRAPPED_TEXT_LENGTH;
  return canWrap && gap < 0 && pitch > 0 && pitch < MAX_LINE_PITCH ? pitch : Infinity;
}

/** The detector sees a block of two-character columns as two rows. This reads it right to left. */
function transposeRows(upper: TextLine, lower: TextLine): Glyph[] {
  const upperGlyphs = upper.glyphs.filter(isVisible).reverse();
  const lowerGlyphs = lower.glyphs.filter(isVisible).reverse();
  const isBlock =
    upperGlyphs.length === lowerGlyphs.length &&
    BLOCK_ROW_PATTERN.test(upper.text) &&
    !isVertical(upper.box) &&
    Math.abs(lower.box.x - upper.box.x) < upper.box.thickness / 2;
  return isBlock
    ? upperGlyphs.flatMap((glyph, index) => [glyph, lowerGlyphs[index] ?? []].flat())
    : [];
}

const getJoiner = memoizeByIdentity((first: TextLine) =>
  memoizeByIdentity((second: TextLine): TextLine[] => {
    const bounds = encloseBoxes([first.box, second.box], getReadingAngle(first, second));
    const box = { ...bounds, thickness: (first.box.thickness + second.box.thickness) / 2 };
    return [[...first.glyphs, ...second.glyphs], transposeRows(first, second)]
      .filter((glyphs) => glyphs.length > 0)
      .map((glyphs) => ({ ...buildTextLine(glyphs, box, first.centrality), isJoined: true }));
  }),
);

/**
 * Returns each line joined with the lines that may continue it: further along the same line, or in
 * the next row or column. This restores brands set in two columns and values set apart in a table.
 */
export function joinAdjacentLines(lines: TextLine[]): TextLine[] {
  const distinctLines = lines
    .filter(({ confidence }) => confidence > MIN_CONFIDENCE)
    .sort((first, second) => second.confidence - first.confidence)
    .filter(
      ({ text, box }, index, sorted) =>
        index ===
        sorted.findIndex(
          (other) => other.text === text && getDistance(other.box, box) < box.thickness,
        ),
    );
  return distinctLines.flatMap((first) =>
    distinctLines
      .filter((second) => second.text !== first.text)
      .map((second) => ({ second, cost: getReadingDistance(first, second) - second.confidence }))
      .filter(({ cost }) => cost < Infinity)
      .sort((left, right) => left.cost - right.cost)
      .slice(0, MAX_SUCCESSOR_COUNT)
      .flatMap(({ second }) => getJoiner(first)(second)),
  );
}
