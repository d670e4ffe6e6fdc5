import { type Brand, isEligibleForPicks, type Sake } from '@kikicho/domain';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '../database/query';
import { findCatalogChanges, getCatalogRevision } from './queries';

export interface CatalogSnapshot {
  revision: number;
  /** Includes retired sake. */
  sakeById: ReadonlyMap<string, Sake>;
  activeSake: Sake[];
  activeBrands: Brand[];
  eligibleSake: Sake[];
}

export interface CatalogCache {
  /** Never stale: it queries the current revision, unless the caller has just read it. */
  getSnapshot(currentRevision?: number): Promise<CatalogSnapshot>;
}

async function loadSnapshot(database: Queryable, revision: number): Promise<CatalogSnapshot> {
  const { sake, brands } = await findCatalogChanges(database, 0, Number.MAX_SAFE_INTEGER);
  return {
    revision,
    sakeById: new Map(sake.map((entry) => [entry.id, entry])),
    activeSake: sake.filter((entry) => !entry.retired),
    activeBrands: brands.filter((entry) => !entry.retired),
    eligibleSake: sake.filter(isEligibleForPicks),
  };
}

export function createCatalogCache(database: Queryable): CatalogCache {
  const snapshots = new LRUCache<number, CatalogSnapshot>({
    max: 1,
    // A newer revision evicts a snapshot that is still loading; its callers must still get it.
    ignoreFetchAbort: true,
    fetchMethod: (revision) => loadSnapshot(database, revision),
  });
  return {
    getSnapshot: async (currentRevision) =>
      snapshots.forceFetch(currentRevision ?? (await getCatalogRevision(database))),
  };
}
