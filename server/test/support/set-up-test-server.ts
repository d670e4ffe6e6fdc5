import { afterAll, afterEach, vi } from 'vitest';
import {
  type CatalogSakeRow,
  replaceCatalogPhoto,
  saveCatalogSake,
} from '../../src/catalog/writes';
import { runTransaction } from '../../src/database/pool';
import type { ServerDependencies } from '../../src/dependencies';
import { startTestServer } from './test-server';

/** Starts a server for one test file and closes it after the file's last test. */
export async function setUpTestServer(overrides: Partial<ServerDependencies> = {}) {
  const server = await startTestServer(overrides);
  afterEach(() => vi.restoreAllMocks());
  afterAll(() => server.close());

  function addCatalogSake(sake: CatalogSakeRow[], { hasPhoto = true } = {}) {
    return runTransaction(server.pool, async (transaction) => {
      await saveCatalogSake(transaction, sake);
      if (!hasPhoto) return;
      for (const { id } of sake) await replaceCatalogPhoto(transaction, id, Buffer.from(id));
    });
  }
  return { ...server, addCatalogSake };
}
