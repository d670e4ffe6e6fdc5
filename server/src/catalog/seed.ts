import { hash } from 'node:crypto';
import { type Brand, getBrandIdentityKey, getIdentityKeys } from '@kikicho/domain';
import type pg from 'pg';
import { runTransaction } from '../database/pool';
import { loadStarterCatalog } from './starter-catalog';
import { type CatalogSakeRow, lockCatalog, saveBrands, saveCatalogSake } from './writes';

/** A version 8 UUID from `key`, so that a device's copy stays valid when the database is recreated. */
function deriveId(key: string): string {
  return hash('sha256', key).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}

export async function loadStarterRows(): Promise<{ brands: Brand[]; sake: CatalogSakeRow[] }> {
  const { brands, sake } = await loadStarterCatalog();
  return {
    brands: brands.map((brand) => ({
      ...brand,
      id: deriveId(getBrandIdentityKey(brand)),
      retired: false,
    })),
    sake: sake.map((entry) => ({
      ...entry,
      id: deriveId(getIdentityKeys(entry).join()),
      retired: false,
    })),
  };
}

/** Loads the starter data into an empty catalog. After that, curators own it. */
export function seedCatalog(pool: pg.Pool): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    if ((await lockCatalog(transaction)) > 0) return;
    const { brands, sake } = await loadStarterRows();
    await saveCatalogSake(transaction, sake);
    await saveBrands(transaction, brands);
  });
}
