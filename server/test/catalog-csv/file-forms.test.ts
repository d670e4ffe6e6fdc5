import { describe, expect, it } from 'vitest';
import {
  BRAND_COLUMNS,
  buildBrandCsvTemplate,
  buildSakeCsvTemplate,
  formatCsvError,
  parseBrandCsv,
  parseSakeCsv,
  SAKE_COLUMNS,
} from '../../src/catalog/csv';

const CLEAN_CSV = 'name_ja,brewery,abv\n獺祭,旭酒造,15.5\n';
// 久保田,朝日酒造 in Shift_JIS.
const SHIFT_JIS_BYTES = Buffer.concat([
  Buffer.from('name_ja,brewery\r\n'),
  Buffer.from('8b7695db93632c92a993fa8ef091a2', 'hex'),
]);

const parseSakeText = (text) => parseSakeCsv(Buffer.from(text), 'utf-8');
const parseBrandText = (text) => parseBrandCsv(Buffer.from(text), 'utf-8');
const getErrorLines = (result) => result.errors.map(formatCsvError);

describe('spreadsheet forms', () => {
  it.each([
    ['no irregularity', CLEAN_CSV],
    ['a BOM', `\ufeff${CLEAN_CSV}`],
    ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['mixed line endings', CLEAN_CSV.replace('\n', '\r')],
    ['semicolons and a decimal comma', 'name_ja;brewery;abv\n獺祭;旭酒造;15,5'],
    ['tabs around an empty cell', 'kana\tname_ja\tname_en\tbrewery\tabv\n\t獺祭\t\t旭酒造\t15.5'],
    ['empty rows', `\n${CLEAN_CSV.replaceAll('\n', '\n\n,,\n , ,\n')}`],
    ['title rows', `Brewery\nAutumn; final, revised\n${CLEAN_CSV}`],
    ['headings in another case', 'Name (JA), BREWERY ,ABV %\n獺祭,旭酒造,15.5'],
    ['reordered columns', 'abv,brewery,name_ja\n15.5,旭酒造,獺祭'],
    ['quoted cells', '"name_ja"; "brewery"; "abv"\n"獺祭"; "旭酒造"; "15.5"'],
    ['trailing delimiters', CLEAN_CSV.replaceAll('\n', ',,\n')],
  ])('reads a file with %s', (_form, text) => {
    expect(parseSakeText(text)).toMatchObject({
      errors: [],
      rows: [{ value: { name: { ja: '獺祭' }, brewery: '旭酒造', abv: 15.5 } }],
    });
  });

  it('numbers rows as a spreadsheet does', () => {
    const { rows } = parseSakeText(
      'Title\n\nname_en,brewery,description_en\nA,X,"two\nlines"\n\nB,X,',
    );
    expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
  });

  it('reads 20,000 rows', () => {
    const lines = Array.from({ length: 20_000 }, (_, index) => `Sake ${index},Brewery`);
    expect(parseSakeText(`name_en,brewery\n${lines.join('\n')}`).rows).toHaveLength(20_000);
  });
});

describe('columns', () => {
  const result = parseSakeText('brewery,name_en,Price,abv\nX,A,1200');

  it('reports known and ignored columns separately', () => {
    expect(result).toMatchObject({
      columns: ['brewery', 'name_en', 'abv'],
      ignoredColumns: ['Price'],
    });
  });

  it('gives cells only for the columns that the file has', () => {
    expect(result.rows[0].cells).toStrictEqual({ brewery: 'X', name_en: 'A', abv: '' });
  });
});

describe('encoding', () => {
  it('reads Shift_JIS when chosen', () => {
    expect(parseSakeCsv(SHIFT_JIS_BYTES, 'shift_jis').rows[0].value).toMatchObject({
      name: { ja: '久保田' },
      brewery: '朝日酒造',
    });
  });

  it.each([
    ['Shift_JIS', 'utf-8', SHIFT_JIS_BYTES, 'not in the UTF-8 encoding'],
    ['UTF-8', 'shift_jis', Buffer.from(CLEAN_CSV), 'not in the Shift_JIS encoding'],
    [
      'UTF-8 with a BOM',
      'shift_jis',
      Buffer.from('\ufeffname_en,brewery\nA,X'),
      'not in the Shift_JIS encoding',
    ],
  ] as const)('names the cause when %s is read as %s', (_actual, encoding, bytes, expected) => {
    expect(getErrorLines(parseSakeCsv(bytes, encoding))).toEqual([
      expect.stringContaining(expected),
    ]);
  });
});

describe('errors', () => {
  it.each([
    ['an empty file', '', /^No header row/],
    ['a header alone', 'name_en,brewery\n', /^The file has no rows/],
    ['too many rows', `name_en,brewery\n${',\n'.repeat(100_000)}`, /more than 100,000 rows/],
    ['an oversized row', `name_en,brewery\n${','.repeat(200_000)}`, /^Row 2: This row is too long/],
    ['a missing column', 'name_en,abv\nA,15', /^Row 1: .* named brewery/],
    ['a repeated column', 'name_en,brewery,Brewery\nA,X,Y', /^Row 1: .* more than one .* brewery/],
    ['an unclosed quote', 'name_en,brewery\n\n"A,X\nB,"Y"\n', /^Row 3: A quotation mark/],
    [
      'an unquoted comma',
      'name_en,brewery,abv\nA,X,15,5',
      /^Row 2: "5" is in a column with no heading/,
    ],
    [
      'a barcode in scientific notation',
      'name_en,brewery,barcodes\nA,X,4.90123E+12',
      /^Row 2, barcodes: The spreadsheet turned/,
    ],
    [
      'a repeated sake',
      'name_ja,brewery\n獺祭 45,旭酒造\n獺祭４５,旭酒造株式会社',
      /^Row 3: The same sake .* row 2/,
    ],
    [
      'a barcode repeated as UPC-A',
      'name_en,brewery,barcodes\nA,X,0036000291452\nB,X,036000291452',
      /^Row 3, barcodes: .* row 2/,
    ],
  ])('names the cause of %s', (_cause, text, expected) => {
    expect(getErrorLines(parseSakeText(text))).toEqual([expect.stringMatching(expected)]);
  });

  it('keeps the valid rows beside an invalid one', () => {
    expect(parseSakeText('name_en,brewery\nA,\nB,X')).toMatchObject({
      errors: [{ rowNumber: 2, column: 'brewery' }],
      rows: [{ rowNumber: 3 }],
    });
  });

  it('treats a brand as repeated only within one prefecture', () => {
    const result = parseBrandText(
      'name,brewery,prefecture\n喜久水,喜久水酒造,秋田\n喜久水,喜久水酒造,長野\n喜久水,喜久水酒造,Akita',
    );
    expect(getErrorLines(result)).toEqual([
      expect.stringMatching(/^Row 4: The same brand .* row 2/),
    ]);
  });
});

describe('templates', () => {
  it.each([buildBrandCsvTemplate, buildSakeCsvTemplate])(
    '%o writes a BOM and CRLF for Excel',
    (buildTemplate) => {
      expect(buildTemplate()).toMatch(/^\ufeff[a-z_,]+\r\n$/);
    },
  );

  it('reads a filled brand template', () => {
    expect(parseBrandText(`${buildBrandCsvTemplate()}獺祭,,,,,旭酒造,,35`)).toMatchObject({
      columns: BRAND_COLUMNS,
      errors: [],
    });
  });

  it('reads a filled sake template', () => {
    expect(parseSakeText(`${buildSakeCsvTemplate()}獺祭,,,,旭酒造`)).toMatchObject({
      columns: SAKE_COLUMNS,
      errors: [],
    });
  });
});
