import { describe, expect, it } from 'vitest';
import {
  formatBrandCells,
  formatSakeCells,
  parseBrandCells,
  parseSakeCells,
} from '../../src/catalog/csv';
import { loadStarterCatalog } from '../../src/catalog/starter-catalog';

const { brands, sake } = await loadStarterCatalog();

function parseSakeCell(column, text) {
  return parseSakeCells({ name_ja: '獺祭', brewery: '旭酒造', [column]: text });
}

describe('parseSakeCells', () => {
  it.each(['13', '１３', 'Tokyo', 'TŌKYŌ', '東京都', '東京', '도쿄도', '도쿄'])(
    'reads prefecture %s',
    (text) => {
      expect(parseSakeCell('prefecture', text)).toMatchObject({ value: { prefectureCode: 13 } });
    },
  );

  it.each(['junmai_daiginjo', 'Junmai Dai-Ginjo', '純米大吟醸', '純米大吟醸酒', '준마이다이긴조'])(
    'reads grade %s',
    (text) => {
      expect(parseSakeCell('grade', text)).toMatchObject({ value: { grade: 'junmai_daiginjo' } });
    },
  );

  it.each([
    ['prefecture', '京都', { prefectureCode: 26 }],
    ['prefecture', '01', { prefectureCode: 1 }],
    ['prefecture', ' ', { prefectureCode: null }],
    ['grade', '特別本醸造', { grade: 'honjozo' }],
    ['grade', '', { grade: 'other' }],
    ['polishing_ratio', '55%', { polishingRatio: 55 }],
    ['polishing_ratio', '５５', { polishingRatio: 55 }],
    ['abv', '15,5', { abv: 15.5 }],
    ['abv', '１５．５', { abv: 15.5 }],
    ['abv', '0', { abv: 0 }],
    ['unpasteurized', 'TRUE', { unpasteurized: true }],
    ['unpasteurized', 'いいえ', { unpasteurized: false }],
    [
      'barcodes',
      '2000000000008 | 036000291452|0036000291452',
      { barcodes: ['2000000000008', '0036000291452'] },
    ],
    ['name_en', 'Dassai\u00a0\n45\0', { name: { en: 'Dassai 45' } }],
    ['name_en', '=SUM(A1) <script> 🍶', { name: { en: '=SUM(A1) <script> 🍶' } }],
    ['description_en', 'Two\nlines', { description: { en: 'Two\nlines' } }],
  ])('reads %s %j', (column, text, expected) => {
    expect(parseSakeCell(column, text)).toMatchObject({ value: expected });
  });

  it.each([
    ['name_ja', ' ', 'at least one language'],
    ['name_ko', '술'.repeat(201), 'longer than 200'],
    ['brewery', '', 'required'],
    ['prefecture', '48', '"48" is not a prefecture'],
    ['grade', 'premium', '"premium" is not a grade'],
    ['polishing_ratio', '0.55', 'whole percentage'],
    ['abv', '26', 'from 0 to 25'],
    ['abv', '0.155', 'write 15.5% as 15.5'],
    ['unpasteurized', 'maybe', 'yes or no'],
    ['barcodes', '2000000000008|2000000000009', '"2000000000009" is not a barcode'],
    ['barcodes', '2,000,000,000,008', 'Format the column as Text'],
  ])('rejects an invalid %s (%#)', (column, text, expected) => {
    expect(parseSakeCell(column, text)).toEqual({
      success: false,
      errors: [{ column, message: expect.stringContaining(expected) }],
    });
  });

  it('names the flavor axis that is missing from a partial set', () => {
    expect(parseSakeCells({ ...formatSakeCells(sake[0]), body: '' })).toMatchObject({
      errors: [{ column: 'body', message: expect.stringContaining('all five') }],
    });
  });

  it('inverts formatSakeCells', () => {
    expect(sake.map(formatSakeCells).map(parseSakeCells)).toEqual(
      sake.map((value) => ({ success: true, value })),
    );
  });
});

describe('parseBrandCells', () => {
  it('splits aliases at either width of bar', () => {
    const cells = {
      name: '寫樂',
      aliases: '写楽 | 冩樂｜SHARAKU|',
      brewery: '宮泉銘醸',
      prefecture: '7',
    };
    expect(parseBrandCells(cells)).toMatchObject({
      value: { aliases: ['写楽', '冩樂', 'SHARAKU'] },
    });
  });

  it('requires name, brewery and prefecture', () => {
    expect(parseBrandCells({})).toMatchObject({
      errors: [{ column: 'name' }, { column: 'brewery' }, { column: 'prefecture' }],
    });
  });

  it('inverts formatBrandCells', () => {
    expect(brands.map(formatBrandCells).map(parseBrandCells)).toEqual(
      brands.map((value) => ({ success: true, value })),
    );
  });
});
