import { ENDPOINTS, getJapanMonth, parseSyncBatch } from '@kikicho/domain';
import { requireUser } from '../auth/authentication';
import type { RoutePlugin } from '../dependencies';
import { getQuota } from '../quota/queries';
import { pullRecords } from './pull';
import { pushRecords } from './push';
import { getRecordKey } from './record-tables';

// Fits a full batch of tastings with every text field at its limit.
const MAX_SYNC_BODY_BYTES = 6 * 1024 * 1024;

export const syncRoutes: RoutePlugin = async (app, { pool, clock }) => {
  app.route({
    ...ENDPOINTS.syncRecords,
    bodyLimit: MAX_SYNC_BODY_BYTES,
    async handler(request) {
      const user = requireUser(request);
      const { records, rejections } = parseSyncBatch(request.body.records, clock.now());
      const winners = await pushRecords(pool, user.id, records, clock.now());
      const page = await pullRecords(pool, user.id, request.body.cursor);
      // The page was read after the push, so its version of a record takes precedence.
      const recordsByKey = new Map(
        [...winners, ...page.records].map((record) => [getRecordKey(record), record]),
      );
      return {
        ...page,
        records: [...recordsByKey.values()],
        rejections,
        user,
        quota: await getQuota(pool, user.id, getJapanMonth(clock.now())),
        serverTime: clock.now().toISOString(),
      };
    },
  });
};
