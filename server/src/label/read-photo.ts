import { EMPTY_LABEL_READING } from '@kikicho/domain';
import { interpretLines } from './interpret-lines';
import type { LabelRequest, LabelResult } from './label-reader';
import type { CatalogIndex } from './match/catalog-index';
import type { OcrEngine } from './ocr/engine';
import { decodePhoto } from './ocr/photo';
import { findDoubts } from './scan/doubts';
import { PASSES } from './scan/passes';
import { PhotoScan } from './scan/photo-scan';

/** Reads a label, spending further passes only on the fields that the earlier ones leave in doubt. */
export async function readPhoto(
  request: LabelRequest,
  engine: OcrEngine,
  index: CatalogIndex,
): Promise<LabelResult> {
  const scan = new PhotoScan(await decodePhoto(request.photo), engine);
  let result: LabelResult = { outcome: 'unreadable', reading: EMPTY_LABEL_READING };
  for (const pass of PASSES) {
    const isOpen = findDoubts(result.reading, request.side, scan.lines);
    const doubts = pass.doubts?.filter((doubt) => isOpen[doubt]);
    if (doubts?.length === 0) continue;
    const lineCount = scan.lines.length;
    await pass.run(scan, doubts);
    if (scan.lines.length > lineCount) result = interpretLines(scan.lines, request, index);
    if (result.outcome === 'not_sake') break;
  }
  return result;
}
