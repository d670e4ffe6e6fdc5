import { encloseBoxes, enclosePoints, getArea, getCorners, padBox, type Box } from '../ocr/box';
import type { TextLine } from '../text-line';

const MIN_EXPECTED_CHARACTER_COUNT = 0.5;
const PADDING_PER_THICKNESS = 0.8;
const MIN_PADDING_FRACTION = 0.1;

/** Returns the upright part of `frame` that holds the text found so far, with room for more. */
export function findLabelRegion(lines: TextLine[], frame: Box): Box {
  const boxes = lines
    .filter(({ text, confidence }) => text.length * confidence > MIN_EXPECTED_CHARACTER_COUNT)
    .map(({ box }) => box);
  if (boxes.length === 0) return frame;

  const padding = Math.max(
    MIN_PADDING_FRACTION * Math.sqrt(getArea(frame)),
    ...boxes.map(({ thickness }) => PADDING_PER_THICKNESS * thickness),
  );
  const corners = getCorners(padBox(encloseBoxes(boxes, 0), padding)).map(({ x, y }) => ({
    x: Math.max(0, Math.min(frame.length, x)),
    y: Math.max(0, Math.min(frame.thickness, y)),
  }));
  return enclosePoints(corners, 0);
}
