import { labelDetailsSchema, type LabelField, type LabelReading } from '@kikicho/domain';
import type { LabelRequest } from '../label-reader';
import type { TextLine } from '../text-line';

export type Doubt = 'noBrand' | 'weakBrand' | 'noGrade' | 'noNumber' | 'weakDetail';

const NUMBER_HEADINGS: [LabelField, RegExp][] = [
  ['polishingRatio', /精米|歩合|磨き|polish|seimai/i],
  ['abv', /アルコール[分度]|度以上|alc/i],
  ['bottlingDate', /年月/],
];
const MIN_HEADING_CONFIDENCE = 0.6;

export function findDoubts(
  reading: LabelReading,
  side: LabelRequest['side'],
  lines: TextLine[],
): Record<Doubt, boolean> {
  const legibleLines = lines.filter(({ confidence }) => confidence > MIN_HEADING_CONFIDENCE);
  // Most fronts print no numbers, so a missing one matters only where its heading was seen.
  const printedNumbers = NUMBER_HEADINGS.filter(
    ([, heading]) => side === 'back' || legibleLines.some(({ text }) => heading.test(text)),
  );
  const isNumberMissing = printedNumbers.some(([field]) => reading[field] === null);
  return {
    noBrand: side === 'front' && (reading.brand === null || reading.brewery === null),
    weakBrand: reading.lowConfidenceFields.includes('name'),
    noGrade: reading.grade === null,
    // A lone heading is usually a blank date box, or belongs to text around the bottle's side.
    noNumber: isNumberMissing && printedNumbers.length > 1,
    weakDetail:
      isNumberMissing ||
      reading.lowConfidenceFields.some((field) => field in labelDetailsSchema.shape),
  };
}
