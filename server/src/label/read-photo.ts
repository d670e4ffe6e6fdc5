import { interpretLines } from './interpret-lines';
import type { LabelRequest, LabelResult } from './label-reader';
import type { CatalogIndex } from './match/catalog-index';
import { getSimilarity } from './ocr/box';
import type { OcrEngine } from './ocr/engine';
import { decodePhoto } from './ocr/photo';
import { buildTextLine, type TextLine } from './text-line';

const DETECTION_PIXEL_COUNTS = [60_000, 280_000];
const MAX_BOX_COUNT = 40;
const MIN_DUPLICATE_SIMILARITY = 0.85;

export async function readPhoto(
  request: LabelRequest,
  engine: OcrEngine,
  index: CatalogIndex,
): Promise<LabelResult> {
  const photo = await decodePhoto(request.photo);
  const { width, height } = photo;
  const frame = { x: width / 2, y: height / 2, length: width, thickness: height, angle: 0 };
  const lines: TextLine[] = [];
  for (const pixelCount of DETECTION_PIXEL_COUNTS) {
    const boxes = await engine.detectText(photo, frame, pixelCount);
    for (const box of boxes.slice(0, MAX_BOX_COUNT)) {
      if (lines.some((line) => getSimilarity(line.box, box) > MIN_DUPLICATE_SIMILARITY)) continue;
      const centrality = 1 - Math.abs((2 * box.x) / width - 1);
      const line = buildTextLine(await engine.recognizeText(photo, box), box, centrality);
      if (line.text) lines.push(line);
    }
  }
  return interpretLines(lines, request, index);
}
