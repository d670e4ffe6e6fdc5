import {
  buildFlavor,
  type CatalogSakeInput,
  catalogSakeInputSchema,
  type Flavor,
  FLAVOR_AXES,
  type FlavorAxis,
  getPrefectureName,
  GRADES,
  isValidBarcode,
  MAX_AXIS_VALUE,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MIN_AXIS_VALUE,
  normalizeBarcode,
  parsePercentInput,
} from '@kikicho/domain';
import {
  type Cells,
  type CellsResult,
  collectCellErrors,
  type ColumnRule,
  createTextRule,
  createValueRule,
  PREFECTURE_RULE,
} from './cell-validation';
import {
  formatListCell,
  parseBooleanCell,
  parseGradeCell,
  parseLineCell,
  parseListCell,
  parseLocalizedCells,
  parseMultilineCell,
  parsePrefectureCell,
} from './cell-values';

const MAX_ABV_FRACTION = 0.25;
// Scientific notation, decimal places or digit grouping.
const FORMATTED_NUMBER_PATTERN = /^(\d([.,]\d+)?E\+?\d+|\d+[.,]0+|\d{1,3}([.,]\d{3})+)$/i;

function describeBarcodeError(text: string): string {
  const barcode =
    parseListCell(text).find((item) => !isValidBarcode(normalizeBarcode(item))) ?? text;
  const separatorHint = /\d{8}\D+\d{8}/.test(barcode) ? ' Separate several barcodes with |.' : '';
  return FORMATTED_NUMBER_PATTERN.test(barcode)
    ? `The spreadsheet turned this barcode into the number "${barcode}". Format the column as Text and enter the barcode again.`
    : `"${barcode}" is not a barcode of 8, 12 or 13 digits with a correct check digit.${separatorHint}`;
}

function createAxisRule(axis: FlavorAxis): ColumnRule {
  return createValueRule(
    `flavor.${axis}`,
    `a whole number from ${MIN_AXIS_VALUE} to ${MAX_AXIS_VALUE} (fill in all five flavor axes, or none)`,
  );
}

const SAKE_COLUMN_RULES = {
  name_ja: createTextRule('name.ja', MAX_NAME_LENGTH),
  name_en: createTextRule('name.en', MAX_NAME_LENGTH),
  name_ko: createTextRule('name.ko', MAX_NAME_LENGTH),
  kana: createTextRule('kana', MAX_NAME_LENGTH),
  brewery: createTextRule('brewery', MAX_NAME_LENGTH),
  prefecture: PREFECTURE_RULE,
  grade: createValueRule('grade', `a grade name (純米吟醸) or one of ${GRADES.join(', ')}`),
  polishing_ratio: createValueRule('polishingRatio', 'a whole percentage from 1 to 100'),
  abv: createValueRule('abv', 'a percentage from 0 to 25 (write 15.5% as 15.5)'),
  unpasteurized: createValueRule('unpasteurized', 'yes or no'),
  barcodes: { path: 'barcodes', describeError: describeBarcodeError },
  aroma: createAxisRule('aroma'),
  sweetness: createAxisRule('sweetness'),
  acidity: createAxisRule('acidity'),
  body: createAxisRule('body'),
  cleanness: createAxisRule('cleanness'),
  description_ja: createTextRule('description.ja', MAX_DESCRIPTION_LENGTH),
  description_en: createTextRule('description.en', MAX_DESCRIPTION_LENGTH),
  description_ko: createTextRule('description.ko', MAX_DESCRIPTION_LENGTH),
} satisfies Record<string, ColumnRule>;

export type SakeColumn = keyof typeof SAKE_COLUMN_RULES;
export const SAKE_COLUMNS = Object.keys(SAKE_COLUMN_RULES) as SakeColumn[];

/** Rejects 0.155, which is how a spreadsheet writes 15.5% once the cell loses its format. */
function parseAbvCell(text = ''): number | null {
  const abv = parsePercentInput(text);
  return abv && abv <= MAX_ABV_FRACTION ? NaN : abv;
}

function parseFlavorCells(cells: Cells<SakeColumn>): Flavor | null {
  if (FLAVOR_AXES.every((axis) => !cells[axis]?.trim())) return null;
  return buildFlavor((axis) => Number(cells[axis]?.normalize('NFKC')));
}

export function parseSakeCells(
  cells: Cells<SakeColumn>,
): CellsResult<SakeColumn, CatalogSakeInput> {
  const name = parseLocalizedCells(cells, 'name', parseLineCell);
  const result = catalogSakeInputSchema.safeParse({
    name,
    kana: parseLineCell(cells.kana) || null,
    brewery: parseLineCell(cells.brewery),
    prefectureCode: parsePrefectureCell(cells.prefecture),
    grade: parseGradeCell(cells.grade),
    polishingRatio: parsePercentInput(cells.polishing_ratio ?? ''),
    abv: parseAbvCell(cells.abv),
    unpasteurized: parseBooleanCell(cells.unpasteurized),
    barcodes: [...new Set(parseListCell(cells.barcodes).map(normalizeBarcode))],
    flavor: parseFlavorCells(cells),
    description: parseLocalizedCells(cells, 'description', parseMultilineCell),
  });
  if (result.success) return { success: true, value: result.data };

  const errors = collectCellErrors(result.error, cells, SAKE_COLUMN_RULES);
  // This issue belongs to three columns at once, so no column rule reports it.
  if (Object.keys(name).length === 0) {
    errors.unshift({ column: 'name_ja', message: 'A name is required in at least one language.' });
  }
  return { success: false, errors };
}

export function formatSakeCells(sake: CatalogSakeInput): Record<SakeColumn, string> {
  return {
    name_ja: sake.name.ja ?? '',
    name_en: sake.name.en ?? '',
    name_ko: sake.name.ko ?? '',
    kana: sake.kana ?? '',
    brewery: sake.brewery,
    prefecture: sake.prefectureCode === null ? '' : getPrefectureName(sake.prefectureCode, 'en'),
    grade: sake.grade,
    polishing_ratio: String(sake.polishingRatio ?? ''),
    abv: String(sake.abv ?? ''),
    unpasteurized: sake.unpasteurized ? 'yes' : 'no',
    barcodes: formatListCell(sake.barcodes),
    aroma: String(sake.flavor?.aroma ?? ''),
    sweetness: String(sake.flavor?.sweetness ?? ''),
    acidity: String(sake.flavor?.acidity ?? ''),
    body: String(sake.flavor?.body ?? ''),
    cleanness: String(sake.flavor?.cleanness ?? ''),
    description_ja: sake.description.ja ?? '',
    description_en: sake.description.en ?? '',
    description_ko: sake.description.ko ?? '',
  };
}
