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
  const isPrinted = (heading: RegExp) =>
    lines.some(({ text, confidence }) => confidence > MIN_HEADING_CONFIDENCE && heading.test(text));
  return {
    noBrand: side === 'front' && (reading.brand === null || reading.brewery === null),
    weakBrand: reading.lowConfidenceFields.includes('name'),
    noGrade: reading.grade === null,
    // Most fronts print no numbers, so a missing one matters only where its heading was seen.
    noNumber: NUMBER_HEADINGS.some(
      ([field, heading]) => reading[field] === null && (side === 'back' || isPrinted(heading)),
    ),
    weakDetail: reading.lowConfidenceFields.some((field) => field in labelDetailsSchema.shape),
  };
}
