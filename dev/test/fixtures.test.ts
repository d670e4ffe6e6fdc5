import { catalogSakeInputSchema, getPrefectureName, isValidBarcode } from '@kikicho/domain';
import { loadStarterCatalog } from '@kikicho/server/catalog/starter-catalog';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { getFixtureBarcode } from '../fixtures/barcodes';
import { FIXTURE_BARS } from '../fixtures/bars';
import { drawBottlePicture } from '../fixtures/bottle-picture';
import { FIXTURE_REVIEWS } from '../fixtures/reviews';
import { FIXTURE_SHOPS } from '../fixtures/shops';

function drawNamedBottle(name: string) {
  return drawBottlePicture(
    catalogSakeInputSchema.parse({ name: { ja: name }, brewery: '旭 酒造' }),
  );
}

describe('drawBottlePicture', () => {
  it('returns a 720 pixel square JPEG', async () => {
    const metadata = await sharp(await drawNamedBottle('獺祭 45')).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 720, height: 720 });
  });

  it('is deterministic', async () => {
    expect(await drawNamedBottle('獺祭 45')).toEqual(await drawNamedBottle('獺祭 45'));
  });

  it('draws two sake of one brand differently', async () => {
    expect(await drawNamedBottle('獺祭 45')).not.toEqual(await drawNamedBottle('獺祭 23'));
  });

  it('accepts markup characters in a name', async () => {
    await expect(drawNamedBottle('<&>')).resolves.toBeInstanceOf(Buffer);
  });
});

describe('getFixtureBarcode', () => {
  const barcodes = Array.from({ length: 100 }, (_, index) => getFixtureBarcode(index));

  it('returns valid EAN-13 codes in the in-store range', () => {
    expect(barcodes.filter((code) => !isValidBarcode(code) || !/^2\d{12}$/.test(code))).toEqual([]);
  });

  it('returns a different code for each index', () => {
    expect(new Set(barcodes).size).toBe(barcodes.length);
  });
});

describe('fixture rows', () => {
  it('gives each shop and bar an address in its prefecture', () => {
    const mismatches = [...FIXTURE_SHOPS, ...FIXTURE_BARS].filter(
      ({ address, prefectureCode }) => !address.startsWith(getPrefectureName(prefectureCode, 'ja')),
    );
    expect(mismatches).toEqual([]);
  });

  it('reviews only starter sake', async () => {
    const sakeNames = (await loadStarterCatalog()).sake.map(({ name }) => name.ja);
    expect(FIXTURE_REVIEWS.filter(({ sakeName }) => !sakeNames.includes(sakeName))).toEqual([]);
  });
});
