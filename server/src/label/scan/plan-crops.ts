import { getMaxNameSize } from '../layout';
import {
  encloseBoxes,
  getArea,
  getCoveredFraction,
  getSimilarity,
  padBox,
  QUARTER_TURN,
  toPhotoPoint,
  type Box,
} from '../ocr/box';
import type { TextLine } from '../text-line';
import type { Crop } from './photo-scan';

const MAX_HEADLINE_COUNT = 3;
const MAX_SMALL_PRINT_COUNT = 6;
const DETAIL_HINT_PATTERN = /[純吟醸精歩割%度]|アルコ|年月|\d[.,]|nmai|ginj|alc/i;

/** Returns the upright part of `frame` that holds the text found so far, with room for more. */
export function findLabelRegion(lines: TextLine[], frame: Box): Box {
  const legibleLines = lines.filter(({ text, confidence }) => text.length * confidence > 0.7);
  if (legibleLines.length === 0) return frame;
  const bounds = encloseBoxes(
    legibleLines.map(({ box }) => box),
    0,
  );
  const padding = Math.max(
    0.9 * Math.max(...legibleLines.map(({ box }) => box.thickness)),
    0.1 * Math.sqrt(getArea(frame)),
  );
  const left = Math.max(0, bounds.x - bounds.length / 2 - padding);
  const right = Math.min(frame.length, bounds.x + bounds.length / 2 + padding);
  const top = Math.max(0, bounds.y - bounds.thickness / 2 - padding);
  const bottom = Math.min(frame.thickness, bounds.y + bounds.thickness / 2 + padding);
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    length: right - left,
    thickness: bottom - top,
    angle: 0,
  };
}

function dropOverlappingBoxes(boxes: Box[]): Box[] {
  return boxes.filter(
    (box, index) => !boxes.slice(0, index).some((other) => getSimilarity(box, other) > 0.6),
  );
}

function scaleBox(box: Box, lengthFactor: number, thicknessFactor: number): Box {
  return { ...box, length: box.length * lengthFactor, thickness: box.thickness * thicknessFactor };
}

/** The detector sees two short columns as one block, or as rows. */
function splitIntoColumns(block: Box): Crop[] {
  const column = encloseBoxes([block], QUARTER_TURN);
  return [-0.2, 0.2].map((offset) => ({
    box: { ...scaleBox(column, 1, 0.54), ...toPhotoPoint(column, 0, offset * column.thickness) },
    stretch: 1,
  }));
}

/** Brush characters vary in height and spill out of their box, so each gets several crops. */
export function planHeadlineCrops(lines: TextLine[]): Crop[] {
  const boxes = lines
    .filter(({ terms }) => terms.length === 0)
    .sort(
      (first, second) =>
        getArea(second.box) * second.centrality - getArea(first.box) * first.centrality,
    )
    .map(({ box }) => box);
  const [largest] = boxes;
  if (!largest) return [];

  const headlines = boxes.filter((box) => box.thickness > 0.4 * getMaxNameSize(lines));
  const surroundings = padBox(largest, 0.3 * largest.thickness);
  const block = encloseBoxes(
    [
      largest,
      ...headlines.filter(
        (box) =>
          box.thickness > 0.45 * largest.thickness && getCoveredFraction(box, surroundings) > 0.1,
      ),
    ].map((box) => padBox(box, -0.15 * box.thickness)),
    QUARTER_TURN,
  );
  const paddedBlock = padBox(block, 0.12 * largest.thickness);
  return [
    ...dropOverlappingBoxes(headlines)
      .slice(0, MAX_HEADLINE_COUNT)
      .flatMap((box) => [
        { box: scaleBox(box, 1.1, 1), stretch: 1.5 },
        { box: scaleBox(box, 1.05, 0.8), stretch: 0.65 },
        { box: scaleBox(box, 1.35, 1.2), stretch: 1.2 },
      ]),
    { box: paddedBlock, stretch: 1.4 },
    ...(block.length < 2 * block.thickness ? splitIntoColumns(paddedBlock) : []),
  ];
}

/** Lengthens each crop to reach a clipped word, and undoes foreshortening at the bottle's edge. */
export function planDetailCrops(lines: TextLine[]): Crop[] {
  const boxes = lines
    .filter(({ text }) => DETAIL_HINT_PATTERN.test(text))
    .sort((first, second) => second.confidence - first.confidence)
    .map(({ box }) => box);
  return dropOverlappingBoxes(boxes)
    .slice(0, MAX_SMALL_PRINT_COUNT)
    .flatMap((box) => [
      { box: { ...box, length: box.length + 3 * box.thickness }, stretch: 1.4 },
      {
        box: { ...box, length: box.length + 3 * box.thickness, thickness: 0.75 * box.thickness },
        stretch: 0.8,
      },
    ]);
}
