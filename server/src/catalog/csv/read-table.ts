import type { Cells } from './cell-validation';
import { UnreadableCsvError } from './csv-error';
import { findDelimiter, findHeader, type Header, type TableFormat } from './header';
import { type CsvEncoding, decodeText, parseRecords } from './read-records';

export interface TableRow<Column extends string> {
  rowNumber: number;
  cells: Cells<Column>;
  /** The first text under no heading, which usually means that the row's cells have shifted. */
  extraCell: string | undefined;
}

export interface Table<Column extends string> {
  columns: Column[];
  ignoredColumns: string[];
  rows: TableRow<Column>[];
}

function buildRow<Column extends string>(
  record: string[],
  rowNumber: number,
  header: Header<Column>,
): TableRow<Column> {
  const cells: Cells<Column> = {};
  header.columnsByIndex.forEach((column, index) => {
    if (column) cells[column] = record[index] ?? '';
  });
  const extraCell = record.find((text, index) => text && !header.headings[index]);
  return { rowNumber, cells, extraCell };
}

/** Returns the non-empty rows below the header. Throws `UnreadableCsvError`. */
export function readTable<Column extends string>(
  bytes: Uint8Array,
  encoding: CsvEncoding,
  format: TableFormat<Column>,
): Table<Column> {
  const text = decodeText(bytes, encoding);
  const records = parseRecords(text, findDelimiter(text, format.columns));
  const header = findHeader(records, format);
  const rows = records.flatMap((record, index) => {
    const rowNumber = index + 1;
    const hasData = rowNumber > header.rowNumber && record.some((cell) => cell.trim());
    return hasData ? [buildRow(record, rowNumber, header)] : [];
  });
  if (rows.length === 0) throw new UnreadableCsvError('The file has no rows below its header.');
  return {
    columns: header.columnsByIndex.filter((column) => column !== undefined),
    ignoredColumns: header.headings.filter(
      (heading, index) => heading && !header.columnsByIndex[index],
    ),
    rows,
  };
}
