import { enclosePoints, getCorners, QUARTER_TURN, toBoxOffset, type Box } from './ocr/box';
import { buildTextLine, getMeanConfidence, type TextLine } from './text-line';

// Distances are in character sizes.
const MAX_GAP = 4;
const MAX_LINE_PITCH = 1.7;
const MAX_SIZE_RATIO = 2.2;
const MAX_WRAPPED_TEXT_LENGTH = 9;
const MAX_SUCCESSOR_COUNT = 3;

/** A single character has no direction of its own. */
function listReadingAngles(first: TextLine, second: TextLine): number[] {
  const [angle, otherAngle = angle] = [first, second]
    .filter(({ text }) => text.length > 1)
    .map(({ box }) => box.angle);
  if (angle === undefined || otherAngle === undefined) return [0, QUARTER_TURN];
  return Math.cos(angle - otherAngle) > 0.9 ? [angle] : [];
}

/** Returns how far the eye moves from `first` to `second`, or Infinity if it does not follow. */
function getReadingDistance(first: Box, second: Box, canWrap: boolean): number {
  if (Math.abs(Math.log(first.thickness / second.thickness)) > Math.log(MAX_SIZE_RATIO)) {
    return Infinity;
  }
  const size = (first.thickness + second.thickness) / 2;
  const { along, across } = toBoxOffset(first, second);
  const gap = (Math.abs(along) - (first.length + second.length) / 2) / size;
  const pitch = across / size;
  if (along > 0 && Math.abs(pitch) < 0.5 && gap > -0.7 && gap < MAX_GAP) return Math.max(0, gap);
  return canWrap && gap < 0 && pitch >= 0.5 && pitch < MAX_LINE_PITCH ? pitch : Infinity;
}

function listSuccessors(first: TextLine, lines: TextLine[]) {
  const canWrap = first.text.length <= MAX_WRAPPED_TEXT_LENGTH;
  return lines
    .flatMap((second) =>
      listReadingAngles(first, second).map((angle) => {
        const alignBox = ({ box }: TextLine) => enclosePoints(getCorners(box), angle);
        const distance = getReadingDistance(alignBox(first), alignBox(second), canWrap);
        return { second, angle, cost: distance - getMeanConfidence(second) };
      }),
    )
    .filter(({ cost }) => cost < Infinity)
    .sort((left, right) => left.cost - right.cost)
    .slice(0, MAX_SUCCESSOR_COUNT);
}

/**
 * Returns each line joined with the lines that may continue it: further along the same line, or in
 * the next row or column. This restores brands set in two columns and values set apart in a table.
 */
export function joinAdjacentLines(lines: TextLine[]): TextLine[] {
  return lines.flatMap((first) =>
    listSuccessors(first, lines).map(({ second, angle }) => {
      const bounds = enclosePoints([first.box, second.box].flatMap(getCorners), angle);
      const box = { ...bounds, thickness: (first.box.thickness + second.box.thickness) / 2 };
      return buildTextLine([...first.glyphs, ...second.glyphs], box, first.centrality);
    }),
  );
}
