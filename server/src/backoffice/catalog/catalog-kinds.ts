import {
  type BrandInput,
  type CatalogSakeInput,
  getBrandIdentityKey,
  getIdentityKeys,
  getPrefectureName,
} from '@kikicho/domain';
import type pg from 'pg';
import {
  BRAND_FORMAT,
  buildBrandCsvTemplate,
  buildSakeCsvTemplate,
  type CatalogFormat,
  SAKE_FORMAT,
} from '../../catalog/csv';
import { BRAND_COLUMNS, CATALOG_SAKE_COLUMNS } from '../../catalog/queries';
import { saveBrands, saveCatalogSake } from '../../catalog/writes';
import type { Entry } from '../forms/editor';
import { joinDetails } from '../lists/list-parts';
import { getSakeName, getSakeSummary } from './sake-text';

/** What the forms and the CSV import both need to know about sake or brands. */
export interface CatalogKind<Input> {
  section: 'sake' | 'brands';
  format: CatalogFormat<string, Input>;
  /** Selects every entry, retired ones included. */
  selectSql: string;
  /** The fields that distinguish entries with the same name and brewery. */
  distinguishingFields: string;
  getName(input: Input): string;
  getSummary(input: Input): string;
  /** Returns identity keys that ignore each distinguishing field absent from `columns`. */
  getMatchKeys(input: Input, columns: string[]): string[];
  buildTemplate(): string;
  saveEntries(transaction: pg.PoolClient, entries: Entry<Input>[]): Promise<void>;
}

export const SAKE_KIND: CatalogKind<CatalogSakeInput> = {
  section: 'sake',
  format: SAKE_FORMAT,
  selectSql: `SELECT ${CATALOG_SAKE_COLUMNS} FROM catalog_sake`,
  distinguishingFields: 'grade or polishing ratio',
  getName: getSakeName,
  getSummary: getSakeSummary,
  getMatchKeys: ({ name, brewery, grade, polishingRatio }, columns) =>
    getIdentityKeys({
      name,
      brewery,
      grade: columns.includes('grade') ? grade : 'other',
      polishingRatio: columns.includes('polishing_ratio') ? polishingRatio : null,
    }),
  buildTemplate: buildSakeCsvTemplate,
  saveEntries: saveCatalogSake,
};

export const BRAND_KIND: CatalogKind<BrandInput> = {
  section: 'brands',
  format: BRAND_FORMAT,
  selectSql: `SELECT ${BRAND_COLUMNS} FROM brands`,
  distinguishingFields: 'prefecture',
  getName: (brand) => brand.name,
  getSummary: (brand) =>
    joinDetails([brand.brewery, getPrefectureName(brand.prefectureCode, 'en')]),
  getMatchKeys: (brand, columns) => [
    getBrandIdentityKey(columns.includes('prefecture') ? brand : { ...brand, prefectureCode: 0 }),
  ],
  buildTemplate: buildBrandCsvTemplate,
  saveEntries: saveBrands,
};
