import { normalizeText } from '@kikicho/domain';
import { UnreadableCsvError } from './csv-error';
import { MAX_ROW_LENGTH } from './read-records';

export interface TableFormat<Column extends string> {
  columns: Column[];
  /** The header needs at least one column of each group. */
  requiredColumnGroups: Column[][];
}

export interface Header<Column extends string> {
  rowNumber: number;
  headings: string[];
  /** Undefined where the heading matches no known column. */
  columnsByIndex: (Column | undefined)[];
}

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW_NUMBER = 20;
// A title row can equal one column name by chance.
const MIN_HEADER_COLUMN_COUNT = 2;

function normalizeHeading(heading: string): string {
  return normalizeText(heading).replace(/[^\p{L}\p{N}]/gu, '');
}

function matchColumns<Column extends string>(headings: string[], columns: Column[]) {
  const columnsByHeading = new Map(columns.map((column) => [normalizeHeading(column), column]));
  return headings.map((heading) => columnsByHeading.get(normalizeHeading(heading)));
}

function isHeaderRecord(record: string[], columns: string[]): boolean {
  return matchColumns(record, columns).filter(Boolean).length >= MIN_HEADER_COLUMN_COUNT;
}

/** Returns the delimiter between the column names. Data cells can hold any of the others. */
export function findDelimiter(text: string, columns: string[]): string {
  const leadingLines = text.slice(0, MAX_ROW_LENGTH).split(/\r\n?|\n/, MAX_HEADER_ROW_NUMBER);
  return (
    DELIMITERS.find((delimiter) =>
      leadingLines.some((line) => isHeaderRecord(line.split(delimiter), columns)),
    ) ?? ','
  );
}

export function findHeader<Column extends string>(
  records: string[][],
  { columns, requiredColumnGroups }: TableFormat<Column>,
): Header<Column> {
  const headings = records
    .slice(0, MAX_HEADER_ROW_NUMBER)
    .find((record) => isHeaderRecord(record, columns));
  if (!headings) {
    throw new UnreadableCsvError(
      `No header row was found in the first ${MAX_HEADER_ROW_NUMBER} rows. Use the template's column names, separated by commas, semicolons or tabs: ${columns.join(', ')}.`,
    );
  }
  const rowNumber = records.indexOf(headings) + 1;
  const columnsByIndex = matchColumns(headings, columns);

  const missingGroup = requiredColumnGroups.find(
    (group) => !group.some((column) => columnsByIndex.includes(column)),
  );
  if (missingGroup) {
    throw new UnreadableCsvError(
      `The header needs a column named ${missingGroup.join(' or ')}.`,
      rowNumber,
    );
  }
  const repeatedColumn = columns.find(
    (column) => columnsByIndex.indexOf(column) !== columnsByIndex.lastIndexOf(column),
  );
  if (repeatedColumn) {
    throw new UnreadableCsvError(
      `The header has more than one column named ${repeatedColumn}.`,
      rowNumber,
    );
  }
  return { rowNumber, headings, columnsByIndex };
}
