import { getArea, toPhotoPoint, type Box } from './box';
import { extractBoxes } from './extract-boxes';
import { loadModel } from './onnx-model';
import type { Photo } from './photo';
import { sampleBox } from './sample-box';

/** Finds the text lines in `region`, which is first resampled to about `pixelCount` pixels. */
export type DetectText = (photo: Photo, region: Box, pixelCount: number) => Promise<Box[]>;

const INPUT_SIZE_MULTIPLE = 32;
// The detector was trained with ImageNet's pixel statistics.
const PIXEL_STATISTICS = { mean: 114.5, deviation: 57.6 };

export async function loadDetector(modelPath: string): Promise<DetectText> {
  const runModel = await loadModel(modelPath);
  return async (photo, region, pixelCount) => {
    const pixelSize = Math.sqrt(getArea(region) / pixelCount);
    const toInputSize = (extent: number) =>
      Math.ceil(extent / pixelSize / INPUT_SIZE_MULTIPLE) * INPUT_SIZE_MULTIPLE;
    const width = toInputSize(region.length);
    const height = toInputSize(region.thickness);
    const sampledRegion = { ...region, length: width * pixelSize, thickness: height * pixelSize };
    const input = sampleBox(photo, sampledRegion, { width, height, ...PIXEL_STATISTICS });
    const { data } = await runModel(input);
    return extractBoxes(data, width).map((box) => ({
      ...toPhotoPoint(region, (box.x - width / 2) * pixelSize, (box.y - height / 2) * pixelSize),
      length: box.length * pixelSize,
      thickness: box.thickness * pixelSize,
      angle: box.angle + region.angle,
      bend: (box.bend ?? 0) * pixelSize,
    }));
  };
}
