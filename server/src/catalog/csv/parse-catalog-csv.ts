import {
  type BrandInput,
  type CatalogSakeInput,
  getBrandIdentityKey,
  getIdentityKeys,
} from '@kikicho/domain';
import { BRAND_COLUMNS, type BrandColumn, parseBrandCells } from './brand-cells';
import type { Cells, CellsResult } from './cell-validation';
import { type CsvError, UnreadableCsvError } from './csv-error';
import type { TableFormat } from './header';
import type { CsvEncoding } from './read-records';
import { readTable, type Table } from './read-table';
import { parseSakeCells, SAKE_COLUMNS, type SakeColumn } from './sake-cells';

export interface CsvRow<Column extends string, Value> {
  /** The row as a spreadsheet numbers it. */
  rowNumber: number;
  /** The text of the columns that the file has. Spread it over a stored record's cells to merge. */
  cells: Cells<Column>;
  value: Value;
}

export interface CsvResult<Column extends string, Value> {
  /** The known columns that the file has, in its order. */
  columns: Column[];
  /** Headings that match no known column. */
  ignoredColumns: string[];
  /** The valid rows. */
  rows: CsvRow<Column, Value>[];
  errors: CsvError[];
}

/** A value that only one row of a file may hold. */
interface UniqueKey {
  key: string;
  column: string | null;
  /** The subject of the error message. */
  label: string;
}

interface CatalogFormat<Column extends string, Value> extends TableFormat<Column> {
  parseCells: (cells: Cells<Column>) => CellsResult<Column, Value>;
  getUniqueKeys: (value: Value) => UniqueKey[];
}

const BRAND_FORMAT: CatalogFormat<BrandColumn, BrandInput> = {
  columns: BRAND_COLUMNS,
  requiredColumnGroups: [['name'], ['brewery'], ['prefecture']],
  parseCells: parseBrandCells,
  getUniqueKeys: (brand) => [
    {
      key: getBrandIdentityKey(brand),
      column: null,
      label: 'The same brand (name, brewery and prefecture)',
    },
  ],
};

const SAKE_FORMAT: CatalogFormat<SakeColumn, CatalogSakeInput> = {
  columns: SAKE_COLUMNS,
  requiredColumnGroups: [['name_ja', 'name_en', 'name_ko'], ['brewery']],
  parseCells: parseSakeCells,
  getUniqueKeys: (sake) => [
    ...getIdentityKeys(sake).map((key) => ({
      key,
      column: null,
      label: 'The same sake (name, brewery, grade and polishing ratio)',
    })),
    ...sake.barcodes.map((key) => ({ key, column: 'barcodes', label: `Barcode ${key}` })),
  ],
};

function validateTable<Column extends string, Value>(
  table: Table<Column>,
  format: CatalogFormat<Column, Value>,
): CsvResult<Column, Value> {
  const rows: CsvRow<Column, Value>[] = [];
  const errors: CsvError[] = [];
  const rowNumbersByKey = new Map<string, number>();

  for (const { rowNumber, cells, extraCell } of table.rows) {
    if (extraCell) {
      const message = `"${extraCell}" is in a column with no heading. If an earlier cell holds a comma or semicolon, enclose that cell in quotation marks.`;
      errors.push({ rowNumber, column: null, message });
      continue;
    }
    const result = format.parseCells(cells);
    if (!result.success) {
      errors.push(...result.errors.map((error) => ({ rowNumber, ...error })));
      continue;
    }
    const uniqueKeys = format.getUniqueKeys(result.value);
    const duplicate = uniqueKeys.find(({ key }) => rowNumbersByKey.has(key));
    if (duplicate) {
      const message = `${duplicate.label} is already in row ${rowNumbersByKey.get(duplicate.key)}.`;
      errors.push({ rowNumber, column: duplicate.column, message });
      continue;
    }
    for (const { key } of uniqueKeys) rowNumbersByKey.set(key, rowNumber);
    rows.push({ rowNumber, cells, value: result.value });
  }
  return { ...table, rows, errors };
}

function parseCatalogCsv<Column extends string, Value>(
  bytes: Uint8Array,
  encoding: CsvEncoding,
  format: CatalogFormat<Column, Value>,
): CsvResult<Column, Value> {
  try {
    return validateTable(readTable(bytes, encoding, format), format);
  } catch (error) {
    if (!(error instanceof UnreadableCsvError)) throw error;
    const { rowNumber, message } = error;
    return {
      columns: [],
      ignoredColumns: [],
      rows: [],
      errors: [{ rowNumber, column: null, message }],
    };
  }
}

export function parseBrandCsv(
  bytes: Uint8Array,
  encoding: CsvEncoding,
): CsvResult<BrandColumn, BrandInput> {
  return parseCatalogCsv(bytes, encoding, BRAND_FORMAT);
}

export function parseSakeCsv(
  bytes: Uint8Array,
  encoding: CsvEncoding,
): CsvResult<SakeColumn, CatalogSakeInput> {
  return parseCatalogCsv(bytes, encoding, SAKE_FORMAT);
}
