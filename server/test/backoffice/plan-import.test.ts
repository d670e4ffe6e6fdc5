import { describe, expect, it } from 'vitest';
import { SAKE_KIND } from '../../src/backoffice/catalog/catalog-kinds';
import { planImport } from '../../src/backoffice/imports/plan-import';
import { formatCsvError, parseSakeCsv } from '../../src/catalog/csv';
import { buildCatalogSake } from '../support/records';

const BARCODE = '4901234567894';
const DASSAI = buildCatalogSake({
  name: { en: 'Dassai', ja: '獺祭' },
  brewery: '旭酒造',
  polishingRatio: 45,
  abv: 16,
  barcodes: [BARCODE],
  flavor: { aroma: 5, sweetness: 4, acidity: 2, body: 2, cleanness: 4 },
});

function planCsv(csv, storedSake = [DASSAI]) {
  return planImport(SAKE_KIND, parseSakeCsv(Buffer.from(csv), 'utf-8'), storedSake);
}

it('keeps the stored values of absent columns, including grade and polishing ratio', () => {
  expect(planCsv('name_ja,brewery,abv\n獺祭,旭酒造,15').rows).toMatchObject([
    { status: 'changed', entry: { ...DASSAI, abv: 15 }, warning: undefined },
  ]);
});

it('treats another notation of a stored value as unchanged', () => {
  const { rows } = planCsv('name_ja,brewery,grade,abv\n獺祭,旭酒造,純米酒,１６度');
  expect(rows).toMatchObject([{ status: 'unchanged' }]);
});

it('lets one file move a barcode to another sake', () => {
  const plan = planCsv(`name_ja,brewery,barcodes\n作,清水,${BARCODE}\n獺祭,旭酒造,`);
  expect(plan).toMatchObject({ errors: [], rows: [{ status: 'new' }, { status: 'changed' }] });
});

describe('warnings', () => {
  it('warns that a blank cell erases a value', () => {
    expect(planCsv('name_ja,brewery,abv\n獺祭,旭酒造,').rows).toMatchObject([
      { entry: { abv: null }, warning: expect.stringContaining('erase') },
    ]);
  });

  it('warns that another polishing ratio makes a second sake', () => {
    expect(planCsv('name_ja,brewery,polishing_ratio\n獺祭,旭酒造,23').rows).toMatchObject([
      { status: 'new', warning: expect.stringContaining('Added beside Dassai') },
    ]);
  });

  it('warns that a retired sake stays retired', () => {
    const { rows } = planCsv('name_ja,brewery\n獺祭,旭酒造', [{ ...DASSAI, retired: true }]);
    expect(rows).toMatchObject([
      { entry: { retired: true }, warning: expect.stringContaining('retired') },
    ]);
  });
});

describe('errors', () => {
  it.each([
    [
      'a row that matches two sake',
      'name_ja,brewery\n獺祭,旭酒造',
      [DASSAI, buildCatalogSake({ name: { ja: '獺祭' }, brewery: '旭酒造', polishingRatio: 23 })],
      /^Row 2: This row matches both .*45%.* and .*23%/,
    ],
    [
      'two rows that match one sake',
      'name_ja,name_en,brewery\n獺祭,,旭酒造\n,Dassai,旭酒造',
      [DASSAI],
      /^Row 3: This row and row 2 both match Dassai/,
    ],
    [
      "a stored sake's barcode",
      `name_ja,brewery,barcodes\n作,清水,${BARCODE}`,
      [DASSAI],
      /^Row 2, barcodes: .* already in the catalog: Dassai/,
    ],
    [
      'one erased flavor axis',
      'name_ja,brewery,aroma\n獺祭,旭酒造,',
      [DASSAI],
      /^Row 2, aroma: .*all five flavor axes/,
    ],
  ])('reports %s', (_description, csv, storedSake, expectedError) => {
    expect(planCsv(csv, storedSake).errors.map(formatCsvError)).toEqual([
      expect.stringMatching(expectedError),
    ]);
  });
});
