import { buildBrandSearchText, type CatalogChanges, ENDPOINTS } from '@kikicho/domain';
import type { ApiClient } from '../api/api-client';
import { type LocalDatabase, replaceRows } from '../store/database';
import { CATALOG_OWNER, indexSake } from '../store/sake-index';
import { readDeviceSetting, writeDeviceSettings } from '../store/settings';

export function saveCatalogChanges(
  database: LocalDatabase,
  { sake, brands, cursor, reviewerCounts }: CatalogChanges,
): Promise<void> {
  return database.runTransaction(['catalog'], async (transaction) => {
    await indexSake(transaction, CATALOG_OWNER, sake);
    await replaceRows(
      transaction,
      'brands',
      brands.map((brand) => ({
        id: brand.id,
        search_text: buildBrandSearchText(brand),
        body: brand,
      })),
    );
    await writeDeviceSettings(transaction, { catalogCursor: cursor, reviewerCounts });
  });
}

export async function syncCatalog(database: LocalDatabase, api: ApiClient): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const cursor = (await readDeviceSetting(database, 'catalogCursor')) ?? 0;
    const changes = await api.sendRequest(ENDPOINTS.getCatalogChanges, { query: { cursor } });
    const storedCounts = await readDeviceSetting(database, 'reviewerCounts');
    const isUnchanged =
      changes.cursor === cursor &&
      JSON.stringify(changes.reviewerCounts) === JSON.stringify(storedCounts);
    if (!isUnchanged) await saveCatalogChanges(database, changes);
    hasMore = changes.hasMore;
  }
}
