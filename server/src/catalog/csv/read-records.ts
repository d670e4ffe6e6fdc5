import { CsvError as CsvSyntaxError, type Options, parse } from 'csv-parse/sync';
import { UnreadableCsvError } from './csv-error';

export const CSV_ENCODINGS = ['utf-8', 'shift_jis'] as const;
export type CsvEncoding = (typeof CSV_ENCODINGS)[number];

const ENCODING_ERRORS: Record<CsvEncoding, string> = {
  'utf-8': 'The file is not in the UTF-8 encoding. Choose Shift_JIS, or save it as "CSV UTF-8".',
  shift_jis: 'The file is not in the Shift_JIS encoding. Save it as "CSV UTF-8" and choose UTF-8.',
};

// These bound memory use: a 20 MB file could otherwise hold millions of rows or columns.
const MAX_ROW_COUNT = 100_000;
const MAX_COLUMN_COUNT = 16_384;
export const MAX_ROW_LENGTH = 100_000;

// Empty lines stay in the result, so that a record's index gives its spreadsheet row.
const PARSE_OPTIONS: Options = {
  ignore_last_delimiters: MAX_COLUMN_COUNT,
  max_record_size: MAX_ROW_LENGTH,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  to: MAX_ROW_COUNT + 1,
  trim: true,
};

export function decodeText(bytes: Uint8Array, encoding: CsvEncoding): string {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    throw new UnreadableCsvError(ENCODING_ERRORS[encoding]);
  }
}

export function parseRecords(text: string, delimiter: string): string[][] {
  try {
    const records = parse(text, { ...PARSE_OPTIONS, delimiter });
    if (records.length <= MAX_ROW_COUNT) return records;
    throw new UnreadableCsvError(
      `The file has more than ${MAX_ROW_COUNT.toLocaleString('en')} rows, counting empty ones. Delete the empty rows or split the file.`,
    );
  } catch (error) {
    if (!(error instanceof CsvSyntaxError)) throw error;
    throw new UnreadableCsvError(
      error.code === 'CSV_MAX_RECORD_SIZE'
        ? 'This row is too long. Check that the file is a CSV file and that every quotation mark (") is closed.'
        : 'A quotation mark (") is unclosed or misplaced. Enclose the whole cell in quotation marks and double any inside it, or save the file again from a spreadsheet.',
      Number(error.records) + 1,
    );
  }
}
