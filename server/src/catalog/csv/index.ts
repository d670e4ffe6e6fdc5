export * from './brand-cells';
export type { CellError, Cells, CellsResult } from './cell-validation';
export * from './parse-catalog-csv';
export { CSV_ENCODINGS, type CsvEncoding, type CsvError, formatCsvError } from './read-table';
export * from './sake-cells';
export * from './templates';
