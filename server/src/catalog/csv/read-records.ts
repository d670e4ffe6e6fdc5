import { CsvError as CsvSyntaxError, type Options, parse } from 'csv-parse/sync';
import { UnreadableCsvError } from './csv-error';

export const CSV_ENCODINGS = ['utf-8', 'shift_jis'] as const;
export type CsvEncoding = (typeof CSV_ENCODINGS)[number];

const ENCODING_ERRORS: Record<CsvEncoding, string> = {
  'utf-8': 'The file is not in the UTF-8 encoding. Choose Shift_JIS, or save it as "CSV UTF-8".',
  shift_jis: 'The file is not in the Shift_JIS encoding. Save it as "CSV UTF-8" and choose UTF-8.',
};

// Bounds memory use: 20 MB of short lines would be millions of records.
const MAX_ROW_COUNT = 100_000;

// Empty lines stay in the result, so that a record's index gives its spreadsheet row.
const PARSE_OPTIONS: Options = {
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
      'A quotation mark (") is unclosed or misplaced. Enclose the whole cell in quotation marks and double any inside it, or save the file again from a spreadsheet.',
      Number(error.records) + 1,
    );
  }
}
