import { interpretLines } from './interpret-lines';
import type { LabelRequest, LabelResult } from './label-reader';
import type { CatalogIndex } from './match/catalog-index';
import type { OcrEngine } from './ocr/engine';
import { decodePhoto } from './ocr/photo';
import { findDoubts } from './scan/doubts';
import { FURTHER_PASSES, INITIAL_PASSES } from './scan/passes';
import { PhotoScan } from './scan/photo-scan';

/** Reads a label, spending further passes only on the fields that the earlier ones leave in doubt. */
export async function readPhoto(
  request: LabelRequest,
  engine: OcrEngine,
  index: CatalogIndex,
): Promise<LabelResult> {
  const scan = new PhotoScan(await decodePhoto(request.photo), engine);
  for (const runPass of INITIAL_PASSES) await runPass(scan);
  let result = interpretLines(scan.lines, request, index);
  for (const pass of FURTHER_PASSES) {
    if (result.outcome === 'not_sake') break;
    const doubts = findDoubts(result.reading, request.side, scan.lines);
    if (!pass.doubts.some((doubt) => doubts[doubt])) continue;
    await pass.run(scan);
    result = interpretLines(scan.lines, request, index);
  }
  return result;
}
