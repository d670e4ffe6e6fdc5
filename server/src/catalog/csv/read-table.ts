import { normalizeText } from '@kikicho/domain';
import { CsvError as CsvSyntaxError, parse } from 'csv-parse/sync';
import type { Cells } from './cell-validation';

export const CSV_ENCODINGS = ['utf-8', 'shift_jis'] as const;
export type CsvEncoding = (typeof CSV_ENCODINGS)[number];

export interface CsvError {
  /** The row as a spreadsheet numbers it, or null for an error in the whole file. */
  rowNumber: number | null;
  column: string | null;
  message: string;
}

export function formatCsvError({ rowNumber, column, message }: CsvError): string {
  if (rowNumber === null) return message;
  return column === null
    ? `Row ${rowNumber}: ${message}`
    : `Row ${rowNumber}, ${column}: ${message}`;
}

export interface TableFormat<Column extends string> {
  columns: Column[];
  /** The header needs at least one column of each group. */
  requiredColumnGroups: Column[][];
}

export interface Table<Column extends string> {
  columns: Column[];
  ignoredColumns: string[];
  rows: { rowNumber: number; cells: Cells<Column> }[];
  errors: CsvError[];
}

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW_NUMBER = 20;
const PARSE_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};
const ENCODING_ERRORS: Record<CsvEncoding, string> = {
  'utf-8': 'The file is not in the UTF-8 encoding. Choose Shift_JIS, or save it as "CSV UTF-8".',
  shift_jis: 'The file is not in the Shift_JIS encoding. Save it as "CSV UTF-8" and choose UTF-8.',
};

function buildFailedTable(message: string, rowNumber: number | null = null): Table<never> {
  return {
    columns: [],
    ignoredColumns: [],
    rows: [],
    errors: [{ rowNumber, column: null, message }],
  };
}

function normalizeHeading(heading: string): string {
  return normalizeText(heading).replace(/[^\p{L}\p{N}]/gu, '');
}

export function readTable<Column extends string>(
  bytes: Uint8Array,
  encoding: CsvEncoding,
  format: TableFormat<Column>,
): Table<Column> {
  let text: string;
  try {
    text = new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    return buildFailedTable(ENCODING_ERRORS[encoding]);
  }
  const findColumn = (heading: string) =>
    format.columns.find((column) => normalizeHeading(column) === normalizeHeading(heading));
  const isHeader = (record: string[]) => record.filter(findColumn).length >= 2;
  const leadingLines = text.split(/\r\n?|\n/, MAX_HEADER_ROW_NUMBER);
  const delimiter = DELIMITERS.find((candidate) =>
    leadingLines.some((line) => isHeader(line.split(candidate))),
  );

  let records: string[][];
  try {
    records = parse(text, { ...PARSE_OPTIONS, delimiter });
  } catch (error) {
    if (!(error instanceof CsvSyntaxError)) throw error;
    return buildFailedTable(
      'A quotation mark (") is opened but never closed.',
      Number(error.records) + 1,
    );
  }
  const headerIndex = records.slice(0, MAX_HEADER_ROW_NUMBER).findIndex(isHeader);
  const headings = records[headerIndex];
  if (!headings)
    return buildFailedTable(
      `No header row was found. The columns are ${format.columns.join(', ')}.`,
    );
  const columnsByIndex = headings.map(findColumn);
  const columns = columnsByIndex.filter((column) => column !== undefined);
  const missingGroup = format.requiredColumnGroups.find(
    (group) => !group.some((column) => columns.includes(column)),
  );
  if (missingGroup)
    return buildFailedTable(
      `The header needs a column named ${missingGroup.join(' or ')}.`,
      headerIndex + 1,
    );

  const rows = records.flatMap((record, index) => {
    if (index <= headerIndex || record.every((cell) => cell.trim() === '')) return [];
    const cells: Cells<Column> = {};
    columnsByIndex.forEach((column, columnIndex) => {
      if (column) cells[column] = record[columnIndex] ?? '';
    });
    return [{ rowNumber: index + 1, cells }];
  });
  return {
    columns,
    ignoredColumns: headings.filter((heading) => heading.trim() && !findColumn(heading)),
    rows,
    errors: [],
  };
}
