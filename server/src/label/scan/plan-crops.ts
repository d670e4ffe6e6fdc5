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
const MAX_HEADLINE_ASPECT_RATIO = 7;
const MIN_HEADLINE_THICKNESS_RATIO = 0.4;
// The share of a box's thickness that is margin, on each side.
const BOX_MARGIN = 0.14;
const MAX_BLOCK_ASPECT_RATIO = 2;
const MAX_DETAIL_LINE_COUNT = 5;
const DETAIL_HINT_PATTERN = /[純吟精歩割]|本醸|\d[%度.,]|度以|アルコ|年月|nmai|ginj|alc/i;

function listDistinctBoxes(lines: TextLine[], maxCount: number): Box[] {
  const boxes: Box[] = [];
  for (const { box } of lines) {
    if (!boxes.some((other) => getSimilarity(box, other) > 0.6)) boxes.push(box);
  }
  return boxes.slice(0, maxCount);
}

function scaleBox(box: Box, lengthFactor: number, thicknessFactor: number): Box {
  return { ...box, length: box.length * lengthFactor, thickness: box.thickness * thicknessFactor };
}

/** Reads the cluster around `largest` as one column and as two, which the detector confuses. */
function planBlockCrops(largest: Box, headlines: TextLine[]): Crop[] {
  const surroundings = padBox(largest, 2 * BOX_MARGIN * largest.thickness);
  const inkBoxes = headlines
    .filter(({ box }) => getCoveredFraction(box, surroundings) > 0.1)
    .map(({ box }) => padBox(box, -BOX_MARGIN * box.thickness));
  const block = padBox(encloseBoxes(inkBoxes, QUARTER_TURN), BOX_MARGIN * largest.thickness);
  const columnOffsets = block.length < MAX_BLOCK_ASPECT_RATIO * block.thickness ? [-0.2, 0.2] : [];
  const columns = columnOffsets.map((offset) => ({
    ...scaleBox(block, 1, 0.54),
    ...toPhotoPoint(block, 0, offset * block.thickness),
  }));
  return [{ box: block, stretch: 1.4 }, ...columns.map((box) => ({ box, stretch: 1 }))];
}

/** Brush characters vary in height and spill out of their box, so each line gets several crops. */
export function planHeadlineCrops(lines: TextLine[]): Crop[] {
  const getProminence = ({ box, centrality }: TextLine) => getArea(box) * centrality;
  const nameLines = lines
    .filter(
      ({ terms, box }) =>
        terms.length === 0 && box.length < MAX_HEADLINE_ASPECT_RATIO * box.thickness,
    )
    .sort((first, second) => getProminence(second) - getProminence(first));
  const largest = nameLines[0]?.box;
  if (!largest) return [];

  const headlines = nameLines.filter(
    ({ box }) => box.thickness > MIN_HEADLINE_THICKNESS_RATIO * largest.thickness,
  );
  const lineCrops = listDistinctBoxes(nameLines, MAX_HEADLINE_COUNT).flatMap((box) => [
    { box: scaleBox(box, 1.4, 1.1), stretch: 0.7 },
    { box: scaleBox(box, 1.1, 0.9), stretch: 1.25 },
  ]);
  return [...lineCrops, ...planBlockCrops(largest, headlines)];
}

/** Lengthens each crop to reach a clipped word, and undoes foreshortening at the bottle's edge. */
export function planDetailCrops(lines: TextLine[]): Crop[] {
  const hintLines = lines
    .filter(({ text }) => DETAIL_HINT_PATTERN.test(text))
    .sort((first, second) => second.confidence - first.confidence);
  return listDistinctBoxes(hintLines, MAX_DETAIL_LINE_COUNT).flatMap((box) => {
    const lengthFactor = 1 + (2 * box.thickness) / box.length;
    return [
      { box: scaleBox(box, lengthFactor, 1), stretch: 1.3 },
      { box: scaleBox(box, lengthFactor, 0.75), stretch: 0.75 },
    ];
  });
}
