/** A value that a line's text states. */
export interface Finding<Value> {
  value: Value;
  /** From 0 to 1: how unambiguous the form is. A value under its heading is 1. */
  weight: number;
  /** The range of the text that holds the value. */
  start: number;
  end: number;
}

/** A printed form of a field. `pattern` needs the `g` flag. */
export interface Form<Value> {
  pattern: RegExp;
  weight: number;
  /** Receives the capture groups, and returns null for an impossible value. */
  parse(...groups: string[]): Value | null;
}

const KANJI_DIGITS = '〇一二三四五六七八九';
/** Matches 55, 15.5, 五五 and 五十五. */
export const NUMBER = `(?:\\d+(?:[.,]\\d)?|[${KANJI_DIGITS}十]+0?(?:[.・][${KANJI_DIGITS}])?)`;
export const NOT_AFTER_DIGIT = `(?<![\\d${KANJI_DIGITS}十])`;

export function parseNumber(text: string): number {
  const digits = text
    .replace(/[^\d十]/g, (character) =>
      KANJI_DIGITS.includes(character) ? String(KANJI_DIGITS.indexOf(character)) : '.',
    )
    .replace(/(\d?)十(\d?)/, (_, tens: string, ones: string) => (tens || '1') + (ones || '0'));
  return Number(digits);
}

export function findForms<Value>(text: string, forms: Form<Value>[]): Finding<Value>[] {
  // `matchAll` copies its pattern, which is too slow for the many lines that do not match.
  const matchingForms = forms.filter(({ pattern }) => text.search(pattern) >= 0);
  return matchingForms.flatMap(({ pattern, weight, parse }) =>
    [...text.matchAll(pattern)].flatMap((match) => {
      const value = parse(...match.slice(1));
      const range = { start: match.index, end: match.index + match[0].length };
      return value === null ? [] : [{ value, weight, ...range }];
    }),
  );
}
