import { ENDPOINTS, getJapanMonth } from '@kikicho/domain';
import { requireUser } from '../auth/authentication';
import type { RoutePlugin } from '../dependencies';
import { getQuota } from './queries';

export const quotaRoutes: RoutePlugin = async (app, { pool, clock }) => {
  app.route({
    ...ENDPOINTS.getQuota,
    handler: (request) => getQuota(pool, requireUser(request).id, getJapanMonth(clock.now())),
  });
};
