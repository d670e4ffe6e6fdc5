import type { Grade, LabelDetails, LabelField } from '@kikicho/domain';
import { findAbvs } from './grammar/abv';
import { BOTTLING_HEADING_PATTERN, findBottlingDates } from './grammar/bottling-date';
import { isUnpasteurized, parseGrade } from './grammar/grade';
import { findPolishingRatios, isRatioAllowed } from './grammar/polishing-ratio';
import { getCoveredFraction, padBox } from './ocr/box';
import type { TextLine } from './text-line';
import { rankFindings, type Vote } from './vote';

const MIN_SUPPORT = 0.45;
const CONFIDENT_SUPPORT = 0.85;
// In character sizes.
const MAX_HEADING_DISTANCE = 2.5;

function rankDates(lines: TextLine[], today: string): Vote<string>[] {
  const headingAreas = lines
    .filter(({ text }) => BOTTLING_HEADING_PATTERN.test(text))
    .map(({ box }) => padBox(box, MAX_HEADING_DISTANCE * box.thickness));
  return rankFindings(lines, ({ text, box }) => {
    const isNearHeading = headingAreas.some((area) => getCoveredFraction(box, area) > 0);
    return findBottlingDates(text, today, isNearHeading);
  });
}

function rankGrades(lines: TextLine[]): Vote<Grade>[] {
  const value = parseGrade(lines.map(({ text }) => text).join('\n'));
  return value ? [{ value, support: 1 }] : [];
}

export function readDetails(lines: TextLine[], today: string) {
  const lowConfidenceFields: LabelField[] = [];
  function selectValue<Value>(field: LabelField, [best, rival]: Vote<Value>[]): Value | null {
    const margin = (best?.support ?? 0) - (rival?.support ?? 0) / 2;
    if (!best || margin < MIN_SUPPORT) return null;
    if (margin < CONFIDENT_SUPPORT) lowConfidenceFields.push(field);
    return best.value;
  }

  const grade = selectValue('grade', rankGrades(lines));
  const ratios = rankFindings(lines, ({ text }) => findPolishingRatios(text));
  const abvs = rankFindings(lines, ({ text }) => findAbvs(text));
  const allowedRatios = ratios.filter(({ value }) => isRatioAllowed(value, grade));
  const details: LabelDetails = {
    grade,
    polishingRatio: selectValue('polishingRatio', allowedRatios),
    abv: selectValue('abv', abvs),
    bottlingDate: selectValue('bottlingDate', rankDates(lines, today)),
    unpasteurized: lines.some(({ text }) => isUnpasteurized(text)) || null,
  };
  return { details, lowConfidenceFields };
}
