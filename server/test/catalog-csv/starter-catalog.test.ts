import { GRADES, LOCALES, normalizeBrewery, normalizeText } from '@kikicho/domain';
import { describe, expect, it } from 'vitest';
import { loadStarterCatalog } from '../../src/catalog/starter-catalog';

// Loading rejects on any invalid or duplicate row.
const { brands, sake } = await loadStarterCatalog();

describe('brand index', () => {
  it('has at least 800 brands', () => {
    expect(brands.length).toBeGreaterThanOrEqual(800);
  });

  it('covers all 47 prefectures', () => {
    expect(new Set(brands.map((brand) => brand.prefectureCode)).size).toBe(47);
  });

  it.each([
    ['kana', /^[ぁ-ゔー]+$/],
    ['romaji', /^[A-Z0-9][\w .'-]*$/],
    ['hangul', /^[가-힣][가-힣\d ]*$/],
    ['breweryRomaji', /^[A-Z][\w .'-]*$/],
  ] as const)('writes every %s in its own script', (field, pattern) => {
    expect(brands.filter((brand) => !pattern.test(brand[field]))).toEqual([]);
  });

  it('lists each spelling once in a prefecture', () => {
    const keys = brands.flatMap(({ name, aliases, prefectureCode }) =>
      [...new Set([name, ...aliases].map(normalizeText))].map(
        (spelling) => `${spelling} ${prefectureCode}`,
      ),
    );
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it('omits the legal form of each brewery', () => {
    expect(
      brands.filter(({ brewery }) => normalizeBrewery(brewery) !== normalizeText(brewery)),
    ).toEqual([]);
  });
});

describe('starter sake', () => {
  it('covers every grade', () => {
    expect(new Set(sake.map(({ grade }) => grade))).toEqual(new Set(GRADES));
  });

  it('has a name and a description in every locale', () => {
    expect(
      sake.filter(({ name, description }) =>
        LOCALES.some((locale) => !name[locale] || !description[locale]),
      ),
    ).toEqual([]);
  });

  it('has a reading and flavor axes', () => {
    expect(sake.filter(({ kana, flavor }) => !kana || !flavor)).toEqual([]);
  });

  it('starts each Japanese name with an indexed brand of the same brewery and prefecture', () => {
    const brandKeys = new Set(
      brands.map(({ name, brewery, prefectureCode }) => `${name} ${brewery} ${prefectureCode}`),
    );
    const sakeKeys = sake.map(
      ({ name, brewery, prefectureCode }) =>
        `${name.ja?.split(' ')[0]} ${brewery} ${prefectureCode}`,
    );
    expect(sakeKeys.filter((key) => !brandKeys.has(key))).toEqual([]);
  });

  it.each([
    ['junmai_daiginjo', 50],
    ['daiginjo', 50],
    ['junmai_ginjo', 60],
    ['ginjo', 60],
    ['honjozo', 70],
  ])('polishes %s to at most %i percent', (expectedGrade, maxRatio) => {
    expect(
      sake.filter(
        ({ grade, polishingRatio }) => grade === expectedGrade && (polishingRatio ?? 0) > maxRatio,
      ),
    ).toEqual([]);
  });

  it('has no barcodes', () => {
    expect(sake.flatMap(({ barcodes }) => barcodes)).toEqual([]);
  });
});
