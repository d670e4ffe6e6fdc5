import type { Brand, Sake } from '@kikicho/domain';
import { type Queryable, queryOptionalRow, queryRow, queryRows } from '../database/query';

export const CATALOG_SAKE_COLUMNS = `id, name, kana, brewery, prefecture_code, grade, polishing_ratio,
  abv, unpasteurized, barcodes, description, flavor, retired, 'catalog' AS source,
  '/catalog/photos/' || photo_id AS photo_url`;
export const BRAND_COLUMNS =
  'id, name, kana, romaji, hangul, aliases, brewery, brewery_romaji, prefecture_code, retired';

export async function getCatalogRevision(database: Queryable): Promise<number> {
  const row = await queryRow<{ revision: number }>(database, 'SELECT revision FROM catalog_state');
  return row.revision;
}

/** Returns entries with a revision in (`afterRevision`, `lastRevision`], retired ones included. */
export async function findCatalogChanges(
  database: Queryable,
  afterRevision: number,
  lastRevision: number,
): Promise<{ sake: Sake[]; brands: Brand[] }> {
  const filter = 'WHERE revision > $1 AND revision <= $2 ORDER BY revision';
  const range = [afterRevision, lastRevision];
  return {
    sake: await queryRows(
      database,
      `SELECT ${CATALOG_SAKE_COLUMNS} FROM catalog_sake ${filter}`,
      range,
    ),
    brands: await queryRows(database, `SELECT ${BRAND_COLUMNS} FROM brands ${filter}`, range),
  };
}

export function findSakeByBarcode(database: Queryable, barcode: string): Promise<Sake | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${CATALOG_SAKE_COLUMNS} FROM catalog_sake WHERE barcodes @> ARRAY[$1] AND NOT retired`,
    [barcode],
  );
}

export async function findCatalogPhoto(
  database: Queryable,
  photoId: string,
): Promise<Buffer | undefined> {
  const row = await queryOptionalRow<{ jpeg: Buffer }>(
    database,
    'SELECT jpeg FROM catalog_photos WHERE id = $1',
    [photoId],
  );
  return row?.jpeg;
}
