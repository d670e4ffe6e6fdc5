import { ENDPOINTS } from '@kikicho/domain';
import type { RoutePlugin } from '../dependencies';
import { listBars, listShops } from './queries';

export const placeRoutes: RoutePlugin = async (app, { pool }) => {
  app.route({ ...ENDPOINTS.listShops, handler: ({ query }) => listShops(pool, query) });
  app.route({ ...ENDPOINTS.listBars, handler: ({ query }) => listBars(pool, query) });
};
