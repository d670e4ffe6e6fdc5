import { stringify } from 'csv-stringify/sync';
import { BRAND_COLUMNS } from './brand-cells';
import { SAKE_COLUMNS } from './sake-cells';

// No example row: one left in the file would be imported. The BOM makes Excel keep UTF-8 on save.
function buildTemplate(columns: string[]): string {
  return stringify([columns], { bom: true, record_delimiter: 'windows' });
}

export function buildBrandCsvTemplate(): string {
  return buildTemplate(BRAND_COLUMNS);
}

export function buildSakeCsvTemplate(): string {
  return buildTemplate(SAKE_COLUMNS);
}
