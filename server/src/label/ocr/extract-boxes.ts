import { enclosePoints, getArea, padBox, toBoxOffset, toPhotoPoint, transposeBox } from './box';
import type { Box, Point } from './box';

const TEXT_THRESHOLD = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_PIXEL_COUNT = 12;
// The detector marks a shrunken core of each line. This is the DB algorithm's unclip ratio.
const UNCLIP_RATIO = 1.6;
const MIN_LINE_ASPECT_RATIO = 1.3;
const MIN_CURVE_ASPECT_RATIO = 5;
// A rounded blob has no meaningful angle, so a rotated fit must be clearly tighter than upright.
const MAX_ROTATED_AREA_RATIO = 0.87;
const FIT_ANGLES = Array.from({ length: 45 }, (_, index) => ((index - 22) * Math.PI) / 90);

/** Flood-fills the component at `seedIndex`, marking it in `visited`. */
function traceComponent(map: Float32Array, width: number, seedIndex: number, visited: Uint8Array) {
  const isText = (index: number) => (map[index] ?? 0) > TEXT_THRESHOLD;
  const pixels: Point[] = [];
  const outline: Point[] = [];
  const indexes: number[] = [];
  let probabilitySum = 0;
  const visit = (index: number) => {
    if (!isText(index) || visited[index]) return;
    visited[index] = 1;
    indexes.push(index);
  };
  visit(seedIndex);
  for (const index of indexes) {
    const x = index % width;
    const pixel = { x: x + 0.5, y: Math.floor(index / width) + 0.5 };
    pixels.push(pixel);
    probabilitySum += map[index] ?? 0;
    if (x > 0) visit(index - 1);
    if (x < width - 1) visit(index + 1);
    visit(index - width);
    visit(index + width);
    if (x === 0 || x === width - 1 || !isText(index - 1) || !isText(index + 1)) outline.push(pixel);
  }
  return { pixels, outline, meanProbability: probabilitySum / pixels.length };
}

function fitRectangle(outline: Point[]): Box {
  const fitAtAngle = (angle: number) => padBox(enclosePoints(outline, angle), 0.5);
  const upright = fitAtAngle(0);
  const tightest = FIT_ANGLES.map(fitAtAngle).reduce((best, box) =>
    getArea(box) < getArea(best) ? box : best,
  );
  const fit = getArea(tightest) < MAX_ROTATED_AREA_RATIO * getArea(upright) ? tightest : upright;
  return fit.thickness > MIN_LINE_ASPECT_RATIO * fit.length ? transposeBox(fit) : fit;
}

/** Fits a parabola, because a line curves around the bottle and its rectangle covers its neighbours. */
function fitCurve(rectangle: Box, pixels: Point[]): Box {
  const halfLength = rectangle.length / 2;
  const slices = Array.from({ length: Math.ceil(halfLength) }, () => ({ sum: 0, count: 0 }));
  for (const pixel of pixels) {
    const { along, across } = toBoxOffset(rectangle, pixel);
    const slice = slices[Math.floor((along / rectangle.length + 0.5) * slices.length)];
    if (!slice) continue;
    slice.sum += across;
    slice.count += 1;
  }

  // Least squares on the centre line, by projection onto the first three Legendre polynomials.
  let [offset, slope, bend] = [0, 0, 0];
  slices.forEach(({ sum, count }, index) => {
    const position = (2 * index + 1) / slices.length - 1;
    const weightedCenter = sum / Math.max(1, count) / slices.length;
    offset += weightedCenter;
    slope += (3 * weightedCenter * position) / halfLength;
    bend += 3.75 * weightedCenter * (3 * position ** 2 - 1);
  });
  return {
    ...toPhotoPoint(rectangle, 0, offset),
    length: rectangle.length,
    thickness: Math.min(rectangle.thickness, (1.15 * pixels.length) / rectangle.length),
    angle: rectangle.angle + Math.atan(slope),
    bend,
  };
}

function fitBox(pixels: Point[], outline: Point[]): Box {
  const rectangle = fitRectangle(outline);
  const isLong = rectangle.length ** 2 / pixels.length > MIN_CURVE_ASPECT_RATIO;
  const core = isLong ? fitCurve(rectangle, pixels) : rectangle;
  return padBox(core, (UNCLIP_RATIO * getArea(core)) / (2 * (core.length + core.thickness)));
}

/** Converts the detector's text probability map to boxes in the map's coordinates. */
export function extractBoxes(map: Float32Array, width: number): Box[] {
  const visited = new Uint8Array(map.length);
  const boxes: Box[] = [];
  for (let index = 0; index < map.length; index++) {
    if (visited[index] || (map[index] ?? 0) <= TEXT_THRESHOLD) continue;
    const { pixels, outline, meanProbability } = traceComponent(map, width, index, visited);
    if (pixels.length >= MIN_PIXEL_COUNT && meanProbability >= MIN_MEAN_PROBABILITY) {
      boxes.push(fitBox(pixels, outline));
    }
  }
  return boxes;
}
