// Each parser returns null for blank input and NaN for malformed input, which number schemas reject.

/** Accepts full-width digits, a decimal comma and a trailing unit: `１５．５`, `15,5`, `55%`. */
export function parsePercentInput(input: string): number | null {
  const text = input.normalize('NFKC').trim();
  if (text === '') return null;
  const digits = /^(\d+(?:[.,]\d*)?)\s*[%度도°]?$/.exec(text)?.[1];
  return digits === undefined ? NaN : Number(digits.replace(',', '.'));
}

/** Accepts a currency symbol and digit grouping: `¥3,300`, `３３００円`. Yen has no decimals. */
export function parseYenInput(input: string): number | null {
  const text = input.normalize('NFKC').trim();
  if (text === '') return null;
  const digits = /^¥?\s*(\d+|\d{1,3}(?:[,. ]\d{3})+)\s*(?:円|엔|yen|jpy)?$/i.exec(text)?.[1];
  return digits === undefined ? NaN : Number(digits.replace(/\D/g, ''));
}
