import {
  type Grade,
  GRADE_NAMES,
  GRADES,
  LOCALES,
  type LocalizedText,
  normalizeSearchText,
  PREFECTURES,
  sanitizeText,
} from '@kikicho/domain';
import type { Cells } from './cell-validation';

const LIST_SEPARATOR = '|';

function buildLookupKey(text: string): string {
  return normalizeSearchText(text).replaceAll('_', '');
}

/**
 * The returned parser maps blank text to undefined, which selects the schema's default, and returns
 * unknown text unchanged, which the schema rejects.
 */
function createLookupParser<Value>(entries: [value: Value, spellings: string[]][]) {
  const valuesByKey = new Map(
    entries.flatMap(([value, spellings]) =>
      spellings.map((spelling) => [buildLookupKey(spelling), value] as const),
    ),
  );
  return (text = ''): Value | string | undefined =>
    text.trim() === '' ? undefined : (valuesByKey.get(buildLookupKey(text)) ?? text);
}

export const parsePrefectureCell = createLookupParser(
  PREFECTURES.map(({ code, name }) => [
    code,
    [
      String(code),
      String(code).padStart(2, '0'),
      ...Object.values(name),
      `${name.en} Prefecture`,
      name.ja.replace(/[都府県]$/, ''),
      name.ko.replace(/[도부현]$/, ''),
    ],
  ]),
);

const EXTRA_GRADE_SPELLINGS: Partial<Record<Grade, string[]>> = {
  tokubetsu_junmai: ['토쿠베츠 준마이', '특별 준마이'],
  honjozo: ['特別本醸造', '特別本醸造酒', 'Tokubetsu Honjozo', '도쿠베쓰 혼조조', '특별 혼조조'],
  futsu: ['후츠슈', '보통주'],
};

export const parseGradeCell = createLookupParser(
  GRADES.map((grade) => [
    grade,
    [
      grade,
      ...Object.values(GRADE_NAMES[grade]),
      `${GRADE_NAMES[grade].ja}酒`,
      ...(EXTRA_GRADE_SPELLINGS[grade] ?? []),
    ],
  ]),
);

export const parseBooleanCell = createLookupParser([
  [true, ['yes', 'y', 'true', '1', 'on', 'はい', '○', '生', '生酒', '예', '네']],
  [false, ['no', 'n', 'false', '0', 'off', 'いいえ', '×', '火入れ', '아니요', '아니오']],
]);

/** Collapses the line breaks, tabs and no-break spaces that pasted names carry. */
export function parseLineCell(text = ''): string {
  return sanitizeText(text).replace(/\s+/g, ' ');
}

/** Browsers and Windows write a line break as CRLF, which would count as two characters. */
export function parseMultilineCell(text = ''): string {
  return sanitizeText(text).replace(/\r\n?/g, '\n');
}

/** Reads the columns `field`_en, `field`_ko and `field`_ja, leaving out blank translations. */
export function parseLocalizedCells(
  cells: Cells<string>,
  field: string,
  parseCell: (text?: string) => string,
): LocalizedText {
  const translations: LocalizedText = {};
  for (const locale of LOCALES) {
    const text = parseCell(cells[`${field}_${locale}`]);
    if (text) translations[locale] = text;
  }
  return translations;
}

export function parseListCell(text = ''): string[] {
  const items = text.split(/[|｜\n]/).map(parseLineCell);
  return [...new Set(items.filter(Boolean))];
}

export function formatListCell(items: string[]): string {
  return items.join(LIST_SEPARATOR);
}
