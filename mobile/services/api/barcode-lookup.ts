import { ENDPOINTS, getIdentityKeys, hasSameDetails } from '@kikicho/domain';
import type { Journal } from '../store/journal';
import { findSakeByKeys } from '../store/sake-index';
import { importSake } from '../store/write-sake';
import type { ApiClient } from './api-client';

// The device holds the whole catalog, so the server is worth only a short wait.
const LOOKUP_TIMEOUT_MS = 4000;

/** Returns the ID of the sake with `barcode`, or null. Works offline. */
export async function findSakeIdByBarcode(
  journal: Journal,
  api: ApiClient,
  barcode: string,
): Promise<string | null> {
  const { database, owner } = journal;
  const { catalogSake, ownSake } = await findSakeByKeys(database, owner, [barcode]);
  if (ownSake) {
    // An unchanged copy exists only to hold the barcode of a catalog sake.
    const { catalogSake: original } = await findSakeByKeys(
      database,
      owner,
      getIdentityKeys(ownSake),
    );
    return original && hasSameDetails(original, ownSake) ? original.id : ownSake.id;
  }
  if (catalogSake) return catalogSake.id;

  const signal = AbortSignal.timeout(LOOKUP_TIMEOUT_MS);
  const sake = await api
    .sendRequest(ENDPOINTS.findSakeByBarcode, { query: { barcode }, signal })
    .catch(() => null);
  return sake && importSake(journal, sake);
}
