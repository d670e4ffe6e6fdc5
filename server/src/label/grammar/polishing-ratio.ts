import type { Grade } from '@kikicho/domain';
import {
  findForms,
  NOT_AFTER_DIGIT,
  NUMBER,
  parseNumber,
  type Finding,
  type Form,
} from './finding';

const MAX_RATIO_BY_GRADE: Partial<Record<Grade, number>> = {
  junmai_daiginjo: 50,
  daiginjo: 50,
  junmai_ginjo: 60,
  ginjo: 60,
  honjozo: 70,
};

const MIN_BARE_RATIO = 23;
const HEADING = '(?:精米(?:歩合)?|歩合|seimaibuai|polish(?:ing|ed)?|polissage|mill(?:ing|ed))';
const HEADING_SUFFIX = '(?:\\s?(?:ratio|rate|to))?[^\\p{L}\\p{N}]{0,4}';
const END_OF_NUMBER = '(?![\\d〇一二三四五六七八九十割度年号]|[.,]\\d|\\s?(?:ml|by))';

function parseRatio(text: string): number | null {
  const ratio = parseNumber(text);
  // 100% is the share of a rice variety.
  return Number.isInteger(ratio) && ratio >= 1 && ratio < 100 ? ratio : null;
}

/** Without a heading, a number in the range of an ABV is not taken for a ratio. */
function parseBareRatio(text: string): number | null {
  return parseNumber(text) >= MIN_BARE_RATIO ? parseRatio(text) : null;
}

function defineForm(source: string, weight: number, parse: Form<number>['parse']): Form<number> {
  return { pattern: new RegExp(NOT_AFTER_DIGIT + source, 'giu'), weight, parse };
}

const FORMS = [
  defineForm(`(?<=${HEADING}${HEADING_SUFFIX})(${NUMBER})(?=\\s?(?:%|パーセント))`, 1, parseRatio),
  defineForm(`(?<=${HEADING}${HEADING_SUFFIX})(${NUMBER})${END_OF_NUMBER}`, 0.8, parseBareRatio),
  defineForm(`(${NUMBER})(?=%(?:精米(?!歩合)|磨))`, 1, parseRatio),
  defineForm(
    '([一二三四五六七八九1-9])割(?:([一二三四五六七八九1-9])分|(?![麹引増]))',
    0.9,
    (tens, ones) => 10 * parseNumber(tens) + parseNumber(ones ?? '0'),
  ),
  defineForm(
    `(?<=(?:吟醸|純米|ginjy?o|junmai)酒?\\s?)(${NUMBER})${END_OF_NUMBER}`,
    0.7,
    parseBareRatio,
  ),
  defineForm('^\\W?([3-8]\\d)\\s?%$', 0.6, parseBareRatio),
  defineForm('^([三四五六七八]十[一二三四五六七八九]?)$', 0.5, parseBareRatio),
  // A blurred % is read as 96 or 9.
  defineForm(`(?<=${HEADING}${HEADING_SUFFIX})([2-9]\\d)(?=96?$)`, 0.6, parseBareRatio),
];
const HEADED_PERCENTAGE_FORM = defineForm(
  `(?<=${HEADING}.{0,20})(${NUMBER})(?=\\s?%)`,
  1,
  parseBareRatio,
);

export function findPolishingRatios(text: string): Finding<number>[] {
  if (!/麹.*掛|掛.*麹/.test(text)) return findForms(text, FORMS);
  // Of the ratios for 麹米 and 掛米, the larger decides the grade.
  return findForms(text, [HEADED_PERCENTAGE_FORM])
    .sort((first, second) => second.value - first.value)
    .slice(0, 1);
}

export function isRatioAllowed(ratio: number, grade: Grade | null): boolean {
  // Only a few daiginjo are polished further, so a lower number has usually lost a digit.
  if (ratio < MIN_BARE_RATIO) return grade?.endsWith('daiginjo') ?? false;
  return ratio <= ((grade && MAX_RATIO_BY_GRADE[grade]) ?? 100);
}
