import { getArea, type Box } from '../ocr/box';
import type { Doubt } from './doubts';
import { findLabelRegion } from './label-region';
import type { PhotoScan } from './photo-scan';
import { planDetailCrops, planHeadlineCrops } from './plan-crops';

type RunPass = (scan: PhotoScan) => Promise<void>;

// Enlarging a photo further than this, by area, reveals no more text.
const MAX_UPSCALING = 3.5;

function readRegion(scan: PhotoScan, region: Box, maxPixelCount: number): Promise<void> {
  return scan.readRegion(region, Math.min(maxPixelCount, MAX_UPSCALING * getArea(region)));
}

export function detectInFrame(pixelCount: number): RunPass {
  return (scan) => readRegion(scan, scan.frame, pixelCount);
}

export function detectInLabel(pixelCount: number): RunPass {
  return (scan) => readRegion(scan, findLabelRegion(scan.lines, scan.frame), pixelCount);
}

export const rereadHeadlines: RunPass = (scan) => scan.readCrops(planHeadlineCrops(scan.lines));
export const rereadDetails: RunPass = (scan) => scan.readCrops(planDetailCrops(scan.lines));

export const INITIAL_PASSES = [detectInFrame(50_000), detectInLabel(280_000)];

/** Each runs only while one of its doubts remains. */
export const FURTHER_PASSES: { run: RunPass; doubts: Doubt[] }[] = [
  { run: rereadHeadlines, doubts: ['noBrand', 'weakBrand'] },
  { run: rereadDetails, doubts: ['noGrade', 'noNumber', 'weakDetail'] },
  { run: detectInFrame(160_000), doubts: ['noBrand', 'noGrade', 'noNumber'] },
  { run: detectInLabel(500_000), doubts: ['noBrand'] },
  { run: rereadHeadlines, doubts: ['noBrand'] },
  { run: rereadDetails, doubts: ['noGrade', 'noNumber', 'weakDetail'] },
];
