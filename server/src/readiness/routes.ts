import { ENDPOINTS, estimateReadiness } from '@kikicho/domain';
import type { RoutePlugin } from '../dependencies';

export const readinessRoutes: RoutePlugin = async (app) => {
  app.route({ ...ENDPOINTS.getReadiness, handler: async ({ body }) => estimateReadiness(body) });
};
