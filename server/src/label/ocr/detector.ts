import { enclosePoints, getArea, padBox, toPhotoPoint, transposeBox } from './box';
import type { Box, Point } from './box';
import { loadModel } from './onnx-model';
import type { Photo } from './photo';
import { sampleBox, type ModelInput } from './sample-box';

/** Finds the text lines in `region`, which is first resampled to about `pixelCount` pixels. */
export type DetectText = (photo: Photo, region: Box, pixelCount: number) => Promise<Box[]>;

const INPUT_SIZE_MULTIPLE = 32;
const CHANNEL_STATISTICS = [
  { mean: 0.485, deviation: 0.229 },
  { mean: 0.456, deviation: 0.224 },
  { mean: 0.406, deviation: 0.225 },
];
const TEXT_THRESHOLD = 0.2;
const MIN_MEAN_PROBABILITY = 0.4;
const MIN_PIXEL_COUNT = 12;
// The detector marks a shrunken core of each line. This is the DB algorithm's unclip ratio.
const UNCLIP_RATIO = 1.6;
const MIN_LINE_ASPECT_RATIO = 1.3;
// A rounded blob has no meaningful angle, so a rotated fit must be clearly tighter than upright.
const MAX_ROTATED_AREA_RATIO = 0.87;
const FIT_ANGLES = Array.from({ length: 90 }, (_, index) => ((index - 45) * Math.PI) / 180);

/** Flood-fills the component at `seedIndex`, marking it in `visited`. */
function traceComponent(map: Float32Array, width: number, seedIndex: number, visited: Uint8Array) {
  const isText = (index: number) => (map[index] ?? 0) > TEXT_THRESHOLD;
  const outline: Point[] = [];
  const indexes = [seedIndex];
  let probabilitySum = 0;
  const visit = (index: number) => {
    if (!isText(index) || visited[index]) return;
    visited[index] = 1;
    indexes.push(index);
  };
  visited[seedIndex] = 1;
  for (const index of indexes) {
    const x = index % width;
    probabilitySum += map[index] ?? 0;
    if (x > 0) visit(index - 1);
    if (x < width - 1) visit(index + 1);
    visit(index - width);
    visit(index + width);
    const isInterior = x > 0 && x < width - 1 && isText(index - 1) && isText(index + 1);
    if (!isInterior) outline.push({ x: x + 0.5, y: Math.floor(index / width) + 0.5 });
  }
  return { outline, pixelCount: indexes.length, meanProbability: probabilitySum / indexes.length };
}

function fitBox(outline: Point[]): Box {
  const fitAtAngle = (angle: number) => padBox(enclosePoints(outline, angle), 0.5);
  const upright = fitAtAngle(0);
  const tightest = FIT_ANGLES.map(fitAtAngle).reduce((best, box) =>
    getArea(box) < getArea(best) ? box : best,
  );
  const fit = getArea(tightest) < MAX_ROTATED_AREA_RATIO * getArea(upright) ? tightest : upright;
  const core = fit.thickness > MIN_LINE_ASPECT_RATIO * fit.length ? transposeBox(fit) : fit;
  return padBox(core, (UNCLIP_RATIO * getArea(core)) / (2 * (core.length + core.thickness)));
}

/** Converts the detector's text probability map to boxes in the map's coordinates. */
export function extractBoxes(map: Float32Array, width: number): Box[] {
  const visited = new Uint8Array(map.length);
  const boxes: Box[] = [];
  for (let index = 0; index < map.length; index++) {
    if (visited[index] || (map[index] ?? 0) <= TEXT_THRESHOLD) continue;
    const { outline, pixelCount, meanProbability } = traceComponent(map, width, index, visited);
    if (pixelCount >= MIN_PIXEL_COUNT && meanProbability >= MIN_MEAN_PROBABILITY) {
      boxes.push(fitBox(outline));
    }
  }
  return boxes;
}

/** The detector was trained on inputs standardized with ImageNet's channel statistics. */
function standardizeInput(input: ModelInput): ModelInput {
  const planeSize = input.width * input.height;
  CHANNEL_STATISTICS.forEach(({ mean, deviation }, channel) => {
    for (let index = channel * planeSize; index < (channel + 1) * planeSize; index++) {
      input.values[index] = (((input.values[index] ?? 0) + 1) / 2 - mean) / deviation;
    }
  });
  return input;
}

export async function loadDetector(modelPath: string): Promise<DetectText> {
  const runModel = await loadModel(modelPath);
  return async (photo, region, pixelCount) => {
    const pixelSize = Math.sqrt(getArea(region) / pixelCount);
    const toInputSize = (extent: number) =>
      Math.ceil(extent / pixelSize / INPUT_SIZE_MULTIPLE) * INPUT_SIZE_MULTIPLE;
    const width = toInputSize(region.length);
    const height = toInputSize(region.thickness);
    const sampledRegion = { ...region, length: width * pixelSize, thickness: height * pixelSize };
    const input = sampleBox(photo, sampledRegion, width, height);
    const { data } = await runModel(standardizeInput(input));
    return extractBoxes(data, width).map((box) => ({
      ...toPhotoPoint(region, (box.x - width / 2) * pixelSize, (box.y - height / 2) * pixelSize),
      length: box.length * pixelSize,
      thickness: box.thickness * pixelSize,
      angle: box.angle + region.angle,
    }));
  };
}
