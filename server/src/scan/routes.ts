import { subtle } from 'node:crypto';
import { ENDPOINTS, getJapanMonth, type LabelReading, MAX_PHOTO_BYTES } from '@kikicho/domain';
import type { RoutePlugin } from '../dependencies';
import { acceptImageBodies, getImageBody } from '../http/image-body';
import { enforceRateLimit, getClientKey } from '../http/rate-limit';
import { getQuota } from '../quota/queries';
import { createCatalogReader } from './catalog-reader';
import { runChargedScan } from './charged-scan';
import { runBackLabelScan, runGuestScan } from './free-scan';
import { findStoredReading, type Scan } from './queries';

/** Asynchronous, so that hashing 10 MB does not block the event loop. */
async function hashPhoto(photo: Buffer): Promise<string> {
  return Buffer.from(await subtle.digest('SHA-256', photo)).toString('hex');
}

export const scanRoutes: RoutePlugin = async (app, dependencies) => {
  const { pool, clock } = dependencies;
  const readLabel = createCatalogReader(dependencies);
  acceptImageBodies(app);

  async function runScan(scan: Scan, photo: Buffer, clientKey: string): Promise<LabelReading> {
    await enforceRateLimit(pool, 'scan', clientKey, clock.now());
    const { backOf, userId } = scan;
    const readPhoto = () => readLabel(photo, backOf ? 'back' : 'front');
    if (backOf) return runBackLabelScan(dependencies, { ...scan, backOf }, readPhoto);
    if (userId) return runChargedScan(dependencies, { ...scan, userId }, readPhoto);
    return runGuestScan(dependencies, scan, readPhoto);
  }

  app.route({
    ...ENDPOINTS.scanLabel,
    bodyLimit: MAX_PHOTO_BYTES,
    async handler(request) {
      const { query, user } = request;
      const photo = getImageBody(request);
      const scan: Scan = {
        id: query.scanId,
        userId: user?.id,
        backOf: query.backOf,
        month: getJapanMonth(clock.now()),
        photoHash: await hashPhoto(photo),
      };
      const reading =
        (await findStoredReading(pool, scan)) ??
        (await runScan(scan, photo, getClientKey(request)));
      return {
        ...reading,
        quota: user && (await getQuota(pool, user.id, getJapanMonth(clock.now()))),
      };
    },
  });
};
