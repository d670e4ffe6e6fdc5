import {
  type BrandInput,
  type CatalogSakeInput,
  getBrandIdentityKey,
  getIdentityKeys,
} from '@kikicho/domain';
import { BRAND_COLUMNS, type BrandColumn, formatBrandCells, parseBrandCells } from './brand-cells';
import type { Cells, CellsResult } from './cell-validation';
import type { TableFormat } from './header';
import { formatSakeCells, parseSakeCells, SAKE_COLUMNS, type SakeColumn } from './sake-cells';

/** A value that only one row of a file, and only one entry of the catalog, may hold. */
export interface UniqueKey {
  key: string;
  column: string | null;
  /** The subject of the error message. */
  label: string;
}

export interface CatalogFormat<Column extends string, Value> extends TableFormat<Column> {
  parseCells: (cells: Cells<Column>) => CellsResult<Column, Value>;
  formatCells: (value: Value) => Record<Column, string>;
  getUniqueKeys: (value: Value) => UniqueKey[];
}

export const BRAND_FORMAT: CatalogFormat<BrandColumn, BrandInput> = {
  columns: BRAND_COLUMNS,
  requiredColumnGroups: [['name'], ['brewery'], ['prefecture']],
  parseCells: parseBrandCells,
  formatCells: formatBrandCells,
  getUniqueKeys: (brand) => [
    {
      key: getBrandIdentityKey(brand),
      column: null,
      label: 'The same brand (name, brewery and prefecture)',
    },
  ],
};

export const SAKE_FORMAT: CatalogFormat<SakeColumn, CatalogSakeInput> = {
  columns: SAKE_COLUMNS,
  requiredColumnGroups: [['name_ja', 'name_en', 'name_ko'], ['brewery']],
  parseCells: parseSakeCells,
  formatCells: formatSakeCells,
  getUniqueKeys: (sake) => [
    ...getIdentityKeys(sake).map((key) => ({
      key,
      column: null,
      label: 'The same sake (name, brewery, grade and polishing ratio)',
    })),
    ...sake.barcodes.map((key) => ({ key, column: 'barcodes', label: `Barcode ${key}` })),
  ],
};
