import { getArea } from '../ocr/box';
import type { Doubt } from './doubts';
import { findLabelRegion } from './label-region';
import type { PhotoScan } from './photo-scan';
import { planDetailCrops, planHeadlineCrops } from './plan-crops';
import { selectGradeBoxes, selectLongestBoxes } from './select-boxes';

interface Pass {
  run(scan: PhotoScan, openDoubts?: Doubt[]): Promise<void>;
  /** The pass runs only while one of these remains. Without any, it always runs. */
  doubts?: Doubt[];
}

// Enlarging a photo further than this, by area, reveals no more text.
const MAX_UPSCALING = 3.5;

function detectLines(scope: 'frame' | 'label', maxPixelCount: number): Pass['run'] {
  return async (scan, openDoubts) => {
    const region = scope === 'frame' ? scan.frame : findLabelRegion(scan.lines, scan.frame);
    const pixelCount = Math.min(maxPixelCount, MAX_UPSCALING * getArea(region));
    const boxes = await scan.detectUnreadBoxes(region, pixelCount);
    const needsOnlyGrade = openDoubts?.every((doubt) => doubt === 'noGrade');
    await scan.readBoxes(
      needsOnlyGrade ? selectGradeBoxes(boxes, region) : selectLongestBoxes(boxes),
    );
  };
}

const rereadHeadlines: Pass['run'] = (scan) => scan.readCrops(planHeadlineCrops(scan.lines));
const rereadDetails: Pass['run'] = (scan) => scan.readCrops(planDetailCrops(scan.lines));

/** The detector finds huge characters only in a small image, and small print only in a large one. */
export const PASSES: Pass[] = [
  { run: detectLines('frame', 100_000) },
  { run: detectLines('label', 200_000) },
  { run: rereadHeadlines, doubts: ['noBrand', 'weakBrand'] },
  { run: rereadDetails, doubts: ['noGrade', 'noNumber', 'weakDetail'] },
  { run: detectLines('label', 380_000), doubts: ['noBrand', 'noGrade', 'noNumber'] },
  { run: detectLines('frame', 280_000), doubts: ['noBrand', 'noNumber'] },
  { run: detectLines('label', 25_000), doubts: ['noBrand'] },
  { run: rereadHeadlines, doubts: ['noBrand'] },
  { run: rereadDetails, doubts: ['noGrade', 'noNumber', 'weakDetail'] },
];
