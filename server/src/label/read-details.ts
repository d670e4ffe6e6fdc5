import type { LabelDetails, LabelField } from '@kikicho/domain';
import { findAbvs } from './grammar/abv';
import { BOTTLING_HEADING_PATTERN, findBottlingDates } from './grammar/bottling-date';
import { isUnpasteurized } from './grammar/grade';
import { findPolishingRatios, isRatioAllowed } from './grammar/polishing-ratio';
import type { Layout } from './layout';
import { getCoveredFraction, padBox } from './ocr/box';
import { rankGrades } from './rank-grades';
import type { TextLine } from './text-line';
import { rankFindings, selectWinner, type Vote } from './vote';

const MIN_MARGIN = 0.45;
const MIN_CONFIDENT_MARGIN = 0.85;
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

export function readDetails(lines: TextLine[], layout: Layout, today: string) {
  const lowConfidenceFields: LabelField[] = [];
  function selectValue<Value>(field: LabelField, votes: Vote<Value>[]): Value | null {
    const value = selectWinner(votes, MIN_MARGIN);
    if (value !== selectWinner(votes, MIN_CONFIDENT_MARGIN)) lowConfidenceFields.push(field);
    return value;
  }

  const grade = selectValue('grade', rankGrades(lines, layout));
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
