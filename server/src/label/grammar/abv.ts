import {
  findForms,
  NOT_AFTER_DIGIT,
  NUMBER,
  parseNumber,
  type Finding,
  type Form,
} from './finding';

const MIN_ABV = 4;
// By law, sake is below 22%.
const MAX_ABV = 22;
const HEADING = '(?:アルコール(?:分|度数?)?|alc(?:ohol|ool)?|abv)[^\\p{L}\\p{N}]{0,4}';
const NOT_UPPER_BOUND = '(?<!以上\\s?|[\\d%度]\\s?[-~〜]\\s?|\\d[.,])';
const NOT_OTHER_SCALE = '(?<![酒酸温]度\\W{0,2}|[+±-])';
const OPTIONAL_RANGE = `(?:%?\\s?[-~〜]\\s?${NUMBER})?\\s?`;

function parseAbv(text: string): number | null {
  const abv = parseNumber(text);
  return abv >= MIN_ABV && abv < MAX_ABV ? abv : null;
}

function defineForm(prefix: string, suffix: string, weight: number): Form<number> {
  const source = `${prefix}${NOT_AFTER_DIGIT}${NOT_UPPER_BOUND}(${NUMBER})(?=${OPTIONAL_RANGE}${suffix})`;
  return { pattern: new RegExp(source, 'giu'), weight, parse: parseAbv };
}

const FORMS = [
  defineForm(`(?<=${HEADING})`, '(?:度(?!未満)|[%°])', 1),
  defineForm(`(?<=${HEADING})(?=[1一].)`, '(?![\\d〇一二三四五六七八九十]|度未満)', 0.8),
  defineForm(NOT_OTHER_SCALE, '度以上', 1),
  defineForm('', '%\\W{0,2}(?:alc|abv|(?:by\\s?)?vol)', 1),
  defineForm(
    `${NOT_OTHER_SCALE}(?=1[2-9]|[一十][二三四五六七八九])`,
    '度(?!未満|以下|前後|[でにま位程])',
    0.7,
  ),
];

/** Of a range, such as 15度以上16度未満, returns the lower bound. */
export function findAbvs(text: string): Finding<number>[] {
  return findForms(text, FORMS);
}
