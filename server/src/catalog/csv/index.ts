export * from './brand-cells';
export type { CellError, Cells, CellsResult } from './cell-validation';
export { type CsvError, formatCsvError } from './csv-error';
export * from './formats';
export * from './parse-catalog-csv';
export { CSV_ENCODINGS, type CsvEncoding } from './read-records';
export * from './sake-cells';
export * from './templates';
