export interface CsvError {
  /** The row as a spreadsheet numbers it, or null for an error in the whole file. */
  rowNumber: number | null;
  column: string | null;
  message: string;
}

/** An error that prevents reading any row of the file. */
export class UnreadableCsvError extends Error {
  constructor(
    message: string,
    readonly rowNumber: number | null = null,
  ) {
    super(message);
  }
}

export function formatCsvError({ rowNumber, column, message }: CsvError): string {
  if (rowNumber === null) return message;
  return column === null
    ? `Row ${rowNumber}: ${message}`
    : `Row ${rowNumber}, ${column}: ${message}`;
}
