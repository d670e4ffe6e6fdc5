import { getArea, getCoveredFraction, type Box } from '../ocr/box';
import type { TextLine } from '../text-line';

const MIN_LEGIBLE_THICKNESS = 8.5;
const MIN_LONE_CHARACTER_FRACTION = 0.04;
const MIN_CLEAR_CONFIDENCE = 0.93;
const MIN_CLEAR_PROSE_CONFIDENCE = 0.8;
const MIN_PROSE_LENGTH = 14;
const MAX_LINE_COUNT = 48;
const MAX_GRADE_LINE_COUNT = 8;
const MAX_GRADE_ASPECT_RATIO = 8;

export function selectLongestBoxes(boxes: Box[]): Box[] {
  return boxes.toSorted((first, second) => second.length - first.length).slice(0, MAX_LINE_COUNT);
}

/** A grade is a short line, near the label's axis for its size. */
export function selectGradeBoxes(boxes: Box[], region: Box): Box[] {
  const getRemoteness = (box: Box) =>
    (Math.abs(box.x - region.x) + region.length / 4) / box.thickness;
  return boxes
    .filter((box) => box.length < MAX_GRADE_ASPECT_RATIO * box.thickness)
    .sort((first, second) => getRemoteness(first) - getRemoteness(second))
    .slice(0, MAX_GRADE_LINE_COUNT);
}

/** A lone character matters only when it is large enough to be part of a name. */
export function isTooSmall({ length, thickness }: Box, frame: Box): boolean {
  const isLoneCharacter = length < 1.2 * thickness;
  const minLoneCharacterSize = MIN_LONE_CHARACTER_FRACTION * Math.sqrt(getArea(frame));
  return thickness < (isLoneCharacter ? minLoneCharacterSize : MIN_LEGIBLE_THICKNESS);
}

/** True when `box` is all or part of `line`, and another reading would add nothing. */
export function isClearlyReadIn(box: Box, line: TextLine): boolean {
  const isProse = line.text.length >= MIN_PROSE_LENGTH;
  return (
    line.confidence > (isProse ? MIN_CLEAR_PROSE_CONFIDENCE : MIN_CLEAR_CONFIDENCE) &&
    line.box.thickness < 1.5 * box.thickness &&
    box.length < line.box.length + box.thickness / 2 &&
    getCoveredFraction(box, line.box) > 0.75
  );
}
