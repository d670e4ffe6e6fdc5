import type { BrandInput, CatalogSakeInput } from '@kikicho/domain';
import type { BrandColumn } from './brand-cells';
import type { Cells } from './cell-validation';
import { type CsvError, UnreadableCsvError } from './csv-error';
import { BRAND_FORMAT, type CatalogFormat, SAKE_FORMAT } from './formats';
import type { CsvEncoding } from './read-records';
import { readTable, type Table } from './read-table';
import type { SakeColumn } from './sake-cells';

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

export function parseCatalogCsv<Column extends string, Value>(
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
