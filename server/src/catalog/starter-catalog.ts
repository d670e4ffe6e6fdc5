import { readFile } from 'node:fs/promises';
import type { BrandInput, CatalogSakeInput } from '@kikicho/domain';
import {
  type CsvEncoding,
  type CsvResult,
  formatCsvError,
  parseBrandCsv,
  parseSakeCsv,
} from './csv';

const DATA_DIRECTORY = new URL('../../data/', import.meta.url);

async function loadDataFile<Value>(
  fileName: string,
  parseCsv: (bytes: Uint8Array, encoding: CsvEncoding) => CsvResult<string, Value>,
): Promise<Value[]> {
  const { rows, errors } = parseCsv(await readFile(new URL(fileName, DATA_DIRECTORY)), 'utf-8');
  if (errors.length > 0) {
    throw new Error(`${fileName} is invalid:\n${errors.map(formatCsvError).join('\n')}`);
  }
  return rows.map((row) => row.value);
}

export async function loadStarterCatalog(): Promise<{
  brands: BrandInput[];
  sake: CatalogSakeInput[];
}> {
  const [brands, sake] = await Promise.all([
    loadDataFile('brands.csv', parseBrandCsv),
    loadDataFile('sake.csv', parseSakeCsv),
  ]);
  return { brands, sake };
}
