import { getCoveredFraction } from '../ocr/box';
import type { TextLine } from '../text-line';
import type { TermKind } from './vocabulary';

// A short term must be read almost exactly. A long one may lose this share of its further evidence.
const MIN_EXACT_EVIDENCE = 9;
const EVIDENCE_TOLERANCE = 0.35;
const MIN_TOLERATED_LOSS = 1;
const MIN_MENU_PRICE_COUNT = 4;
const MIN_PROSE_LENGTH = 14;
// 円 is easily misread as 月, and no month has three digits.
const PRICE_PATTERN =
  /[〇一二三四五六七八九]{3,}月|[\d,〇一二三四五六七八九十百千]{3,}円|[¥\\][\d,]{3,}/;
const SAKE_PHRASE_PATTERN =
  /rice\s?wine|wine\s?(?:challenge|glass|yeast)|distilled\s?alc|ワイン(?:グラス|酵母|樽|の|チャレンジ)|柱焼酎|梅酒造/i;
const FRUIT_PATTERN = /^(?:うめ|ゆず|いちご|みかん|れもん|りんご)(?:のお?)?酒?$/;

function hasTerm(line: TextLine, kinds: TermKind[]): boolean {
  return line.terms.some(({ entry, evidence, maxEvidence }) => {
    const toleratedLoss =
      MIN_TOLERATED_LOSS + EVIDENCE_TOLERANCE * (maxEvidence - MIN_EXACT_EVIDENCE);
    return kinds.includes(entry.kind) && maxEvidence - evidence <= toleratedLoss;
  });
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

  // A sake's tasting notes and its importer's name may mention other drinks.
  const maxLength = hasSakeTerms(lines) ? MIN_PROSE_LENGTH : Infinity;
  const isExcused = ({ text }: TextLine) =>
    text.length >= maxLength || SAKE_PHRASE_PATTERN.test(text);
  const drinkLines = lines.filter(
    (line) => hasTerm(line, ['otherDrink']) || FRUIT_PATTERN.test(line.text),
  );
  // Another crop of the same line may hold only the drink's name.
  const excusedLines = drinkLines.filter(isExcused);
  return drinkLines.some(
    ({ box }) => !excusedLines.some((excused) => getCoveredFraction(box, excused.box) > 0.5),
  );
}
