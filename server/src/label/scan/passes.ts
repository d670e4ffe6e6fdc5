import type { LabelDetails, LabelField } from '@kikicho/domain';
import type { LabelRequest, LabelResult } from '../label-reader';
import { getArea } from '../ocr/box';
import type { TextLine } from '../text-line';
import type { PhotoScan } from './photo-scan';
import { findLabelRegion, planDetailCrops, planHeadlineCrops } from './plan-crops';

export type Doubt = 'brand' | 'grade' | 'numbers';

export interface Pass {
  /** The pass runs only while one of these remains. */
  resolves: Doubt[];
  run(scan: PhotoScan): Promise<void>;
}

// Enlarging a photo further than this, by area, reveals no more text.
const MAX_UPSCALING = 3.5;
const HEADING_PATTERNS = {
  polishingRatio: /精米|歩合|磨き|polish|seimai/i,
  abv: /アルコール[分度]|度以上|alc/i,
  bottlingDate: /年月/,
} satisfies Partial<Record<keyof LabelDetails, RegExp>>;

function readLabelRegion(scan: PhotoScan, pixelCount: number): Promise<void> {
  const region = findLabelRegion(scan.lines, scan.frame);
  return scan.readRegion(region, Math.min(pixelCount, MAX_UPSCALING * getArea(region)));
}

/** Finds the label in the whole photo, then reads it at a scale that shows its medium print. */
export async function runInitialPasses(scan: PhotoScan): Promise<void> {
  await scan.readRegion(scan.frame, 100_000);
  await readLabelRegion(scan, 200_000);
}

/** Cheapest first. The detector finds huge characters only in a small image. */
export const FURTHER_PASSES: Pass[] = [
  { resolves: ['brand'], run: (scan) => readLabelRegion(scan, 25_000) },
  { resolves: ['brand'], run: (scan) => scan.readCrops(planHeadlineCrops(scan.lines)) },
  { resolves: ['grade', 'numbers'], run: (scan) => scan.readCrops(planDetailCrops(scan.lines)) },
  { resolves: ['brand', 'grade', 'numbers'], run: (scan) => readLabelRegion(scan, 600_000) },
  { resolves: ['brand', 'grade'], run: (scan) => scan.readRegion(scan.frame, 280_000) },
  { resolves: ['brand'], run: (scan) => scan.readCrops(planHeadlineCrops(scan.lines)) },
  { resolves: ['grade', 'numbers'], run: (scan) => scan.readCrops(planDetailCrops(scan.lines)) },
];

export function findDoubts(
  { reading }: LabelResult,
  side: LabelRequest['side'],
  lines: TextLine[],
): Record<Doubt, boolean> {
  const isUnsettled = (field: LabelField) =>
    reading[field] === null || reading.lowConfidenceFields.includes(field);
  // Most fronts print no numbers, so a missing one matters only where its heading was seen.
  const isNumberUnsettled = (field: keyof typeof HEADING_PATTERNS) =>
    isUnsettled(field) &&
    (side === 'back' || lines.some(({ text }) => HEADING_PATTERNS[field].test(text)));
  return {
    brand: side === 'front' && (isUnsettled('name') || isUnsettled('brewery')),
    grade: isUnsettled('grade'),
    numbers:
      isNumberUnsettled('polishingRatio') ||
      isNumberUnsettled('abv') ||
      isNumberUnsettled('bottlingDate'),
  };
}
