import { getArea, toPhotoPoint, type Box } from './box';
import { extractBoxes } from './extract-boxes';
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
      bend: (box.bend ?? 0) * pixelSize,
    }));
  };
}
