import type { FastifyInstance } from 'fastify';
import { apiRoutes } from './api-routes';
import { backofficeRoutes } from './backoffice/routes';
import { BACKOFFICE_PATH } from './backoffice/urls';
import { createCatalogCache } from './catalog/catalog-cache';
import type { RouteDependencies, ServerDependencies } from './dependencies';
import { createFastify, type HttpOptions } from './http/create-fastify';
import { createPopularityCache } from './picks/popularity-cache';

/** Assembles the server without listening. The caller owns and closes `dependencies`. */
export async function buildServer(
  dependencies: ServerDependencies,
  options: HttpOptions,
): Promise<FastifyInstance> {
  const { pool, clock } = dependencies;
  const routeDependencies: RouteDependencies = {
    ...dependencies,
    catalogCache: createCatalogCache(pool),
    popularityCache: createPopularityCache(pool, clock),
  };

  const app = createFastify(options);
  await app.register(apiRoutes, routeDependencies);
  await app.register(backofficeRoutes, {
    prefix: BACKOFFICE_PATH,
    dependencies: routeDependencies,
  });
  return app;
}
