import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildSearchText,
  createTextSchema,
  detectTextLocale,
  localizeText,
  sanitizeText,
  splitSearchTerms,
} from '../src';

const matchesQuery = (spellings, query) =>
  splitSearchTerms(query).every((term) => buildSearchText(spellings).includes(term));

describe('search normalization', () => {
  const dassai = ['獺祭 純米大吟醸', 'だっさい', 'Dassai', '닷사이'];

  it.each(['だっさい', 'ﾀﾞｯｻｲ', 'ＤＡＳＳＡＩ', '닷사이', '닷ㅅ', '吟醸', 'dassai 吟釀'])(
    'matches %s',
    (query) => {
      expect(matchesQuery(dassai, query)).toBe(true);
    },
  );

  it.each(['Kokuryū', 'kokuryuu', '黑龍'])('matches the spelling variant %s', (query) => {
    expect(matchesQuery(['黒竜', 'Kokuryu'], query)).toBe(true);
  });

  it.each(['%', '_', '🍶'])('treats %s as a literal', (query) => {
    expect(matchesQuery(dassai, query)).toBe(false);
    expect(matchesQuery([`100${query}`], query)).toBe(true);
  });

  it('does not match across two spellings', () => {
    expect(matchesQuery(['ab', 'cd'], 'bc')).toBe(false);
  });
});

describe('sanitizeText', () => {
  it('drops NUL and unpaired surrogates but keeps emoji', () => {
    expect(sanitizeText(' a\0b\ud83c 🍶 ')).toBe('ab 🍶');
  });

  it('always returns text that survives a UTF-8 round trip', () => {
    const codeUnit = fc.constantFrom('\0', '\ud83c', '\udf76', 'a', ' ');
    fc.assert(
      fc.property(fc.string({ unit: codeUnit }), (text) => {
        const sanitized = sanitizeText(text);
        expect(Buffer.from(sanitized).toString()).toBe(sanitized);
      }),
      { seed: 1 },
    );
  });
});

it('counts text length in code points', () => {
  expect(createTextSchema(2).safeParse('🍶🍶').success).toBe(true);
  expect(createTextSchema(2).safeParse('🍶🍶a').success).toBe(false);
});

describe('localizeText', () => {
  it('falls back to Japanese', () => {
    expect(localizeText({ en: 'Zaku', ko: '', ja: '作' }, 'ko')).toBe('作');
  });

  it('falls back to any translation when Japanese is missing', () => {
    expect(localizeText({ ko: '자쿠' }, 'en')).toBe('자쿠');
  });
});

it.each([
  ['Dassai 45', 'en'],
  ['獺祭 45', 'ja'],
  ['닷사이 獺祭', 'ko'],
])('detects the script of %s as %s', (text, expected) => {
  expect(detectTextLocale(text)).toBe(expected);
});
