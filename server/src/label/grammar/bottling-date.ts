import { findForms, parseNumber, type Finding, type Form } from './finding';

export const BOTTLING_HEADING_PATTERN =
  /製造年月|製造日|[瓶詰]詰|bottl(?:ed|ing)\s?(?:on|date)|production\s?date|fabrication/i;

const REIWA_OFFSET = 2018;
const HEISEI_OFFSET = 1988;
const LAST_HEISEI_YEAR = 31;
const MIN_YEAR = 1989;
const SHIPPING_DATE_WEIGHT = 0.6;
const SHIPPING_HEADING_PATTERN = /(?:蔵出し?|出荷)[年月日]*\W*$/;
const OTHER_HEADING_PATTERN =
  /(?:賞味期限|酒造年度|醸造年度|上槽[年月日]*|創業|since|before|by)\W*$/i;

const DIGIT = '[\\d〇一二三四五六七八九十]';
const SEPARATOR = '(?:\\s?[.,/年・-]\\s*|\\s)';
const MONTH = `(${DIGIT}{1,2})(?!${DIGIT}|\\s?(?:[%度°l]|ml|by))`;
const YEAR_FIRST_PATTERN = new RegExp(`(?<!\\d-?)(${DIGIT}{4})${SEPARATOR}${MONTH}`, 'gi');
const MONTH_FIRST_PATTERN = /(?<!\d)(\d\d?)[./](20\d\d)(?!\d)/g;
const ERA = '(令和|平成|(?<![a-z])[rh])\\.?\\s?';
const ERA_PATTERN = new RegExp(`${ERA}(元|${DIGIT}{1,3})${SEPARATOR}${MONTH}`, 'gi');
const NOT_BOTTLE_SIZE = '(?!1\\.8(?!\\.))';
const HEADED_PATTERNS = [
  new RegExp(
    `(?<=^|[^\\p{L}\\p{N}+-]|[月日])(?<!度\\W{0,2}|\\d[.,/]\\s?)${NOT_BOTTLE_SIZE}(\\d\\d?)${SEPARATOR}${MONTH}`,
    'giu',
  ),
  /(?<!\d)(20\d\d)(\d\d)(?!\d)/g,
  // A stamp's first dot is often too faint to read.
  /^'?([12]\d)(\d)\.$/g,
];
// A decimal number looks like a short date, so without a heading it needs a day or a lot letter.
const STAMP_PATTERN = /^'?(\d\d?)\.\s?(\d\d?)\.\s?(?:\d\d?|[A-Z]{1,2})$/g;

/** Returns the first day of the latest month that `years` and `month` can mean by `today`. */
function resolveDate(years: number[], monthText: string, today: string): string | null {
  const month = parseNumber(monthText);
  if (month < 1 || month > 12) return null;
  const dates = years
    .filter((year) => year >= MIN_YEAR)
    .map((year) => `${year}-${String(month).padStart(2, '0')}-01`);
  return dates.sort().findLast((date) => date <= today) ?? null;
}

function listYears(yearText: string, era = ''): number[] {
  const year = yearText === '元' ? 1 : parseNumber(yearText);
  if (year === 0 || year > 99) return [year];
  const reiwaYears = [REIWA_OFFSET + year];
  const heiseiYears = year <= LAST_HEISEI_YEAR ? [HEISEI_OFFSET + year] : [];
  if (/令和|r/i.test(era)) return reiwaYears;
  if (/平成|h/i.test(era)) return heiseiYears;
  return [2000 + year, ...reiwaYears, ...heiseiYears];
}

function listForms(today: string, hasHeading: boolean): Form<string>[] {
  const parse = (year: string, month: string, era?: string) =>
    resolveDate(listYears(year, era), month, today);
  const weight = hasHeading ? 1 : 0.8;
  const forms: Form<string>[] = [
    { pattern: YEAR_FIRST_PATTERN, weight, parse },
    { pattern: MONTH_FIRST_PATTERN, weight, parse: (month, year) => parse(year, month) },
    { pattern: ERA_PATTERN, weight, parse: (era, year, month) => parse(year, month, era) },
  ];
  if (!hasHeading) return [...forms, { pattern: STAMP_PATTERN, weight: 0.6, parse }];
  return [...forms, ...HEADED_PATTERNS.map((pattern) => ({ pattern, weight: 0.9, parse }))];
}

/** `isNearHeading` means that a neighbouring line is a heading such as 製造年月. */
export function findBottlingDates(
  text: string,
  today: string,
  isNearHeading = false,
): Finding<string>[] {
  const forms = listForms(today, isNearHeading || BOTTLING_HEADING_PATTERN.test(text));
  return findForms(text, forms).flatMap((finding) => {
    const precedingText = text.slice(0, finding.start);
    if (OTHER_HEADING_PATTERN.test(precedingText)) return [];
    const isShippingDate = SHIPPING_HEADING_PATTERN.test(precedingText);
    return [isShippingDate ? { ...finding, weight: SHIPPING_DATE_WEIGHT } : finding];
  });
}
