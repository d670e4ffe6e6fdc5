import type { TextLine } from '../text-line';
import type { TermKind } from './vocabulary';

const MIN_EVIDENCE_RATIO = 0.7;
const MIN_MENU_PRICE_COUNT = 4;
const MIN_PROSE_LENGTH = 14;
const PRICE_PATTERN = /[\d,〇一二三四五六七八九十百千]{3,}円|[¥\\][\d,]{3,}/;
const SAKE_PHRASE_PATTERN =
  /rice\s?wine|wine\s?(?:challenge|glass|yeast)|ワイン(?:グラス|酵母|樽|の|チャレンジ)|柱焼酎/i;
const FRUIT_PATTERN = /^(?:うめ|ゆず|いちご|みかん|もも|れもん|りんご)(?:のお?)?酒?$|果実のお酒/;

function hasTerm(line: TextLine, kinds: TermKind[]): boolean {
  return line.terms.some(
    ({ entry, evidence, maxEvidence }) =>
      kinds.includes(entry.kind) && evidence >= MIN_EVIDENCE_RATIO * maxEvidence,
  );
}

export function hasSakeTerms(lines: TextLine[]): boolean {
  return lines.some((line) =>
    hasTerm(line, ['grade', 'category', 'style', 'rice', 'specification']),
  );
}

/** True for another drink, even under a sake brand, and for a menu. */
export function isNotSake(lines: TextLine[]): boolean {
  const prices = new Set(lines.flatMap(({ text }) => text.match(PRICE_PATTERN) ?? []));
  if (prices.size >= MIN_MENU_PRICE_COUNT) return true;

  // A sake's tasting notes may compare it with other drinks.
  const maxLength = hasSakeTerms(lines) ? MIN_PROSE_LENGTH : Infinity;
  return lines
    .filter(({ text }) => text.length < maxLength && !SAKE_PHRASE_PATTERN.test(text))
    .some((line) => hasTerm(line, ['otherDrink']) || FRUIT_PATTERN.test(line.text));
}
