import swagger from '@fastify/swagger';
import { ApiError, ENDPOINTS } from '@kikicho/domain';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { addAuthentication } from './auth/authentication';
import { authRoutes } from './auth/routes';
import { findSessionUser } from './auth/sessions';
import { catalogRoutes } from './catalog/routes';
import type { RoutePlugin } from './dependencies';
import { allowCrossOriginRequests } from './http/cors';
import { photoRoutes } from './photos/routes';
import { pickRoutes } from './picks/routes';
import { placeRoutes } from './places/routes';
import { quotaRoutes } from './quota/routes';
import { readinessRoutes } from './readiness/routes';
import { reviewRoutes } from './reviews/routes';
import { scanRoutes } from './scan/routes';
import { syncRoutes } from './sync/routes';

const ROUTE_PLUGINS = [
  authRoutes,
  catalogRoutes,
  photoRoutes,
  pickRoutes,
  placeRoutes,
  quotaRoutes,
  readinessRoutes,
  reviewRoutes,
  scanRoutes,
  syncRoutes,
];

/** The JSON API that the app calls. */
export const apiRoutes: RoutePlugin = async (app, dependencies) => {
  const { pool, clock } = dependencies;
  await allowCrossOriginRequests(app);
  // Keeps a browser from interpreting users' text in a JSON response as HTML.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('x-content-type-options', 'nosniff');
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Kikicho API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  addAuthentication(app, (token) => findSessionUser(pool, token, clock.now()));

  app.get('/openapi.json', { config: { allowGuests: true } }, async () => app.swagger());
  app.route({
    ...ENDPOINTS.getHealth,
    async handler() {
      await pool.query('SELECT 1').catch(() => {
        throw new ApiError('busy', 'PostgreSQL is unreachable');
      });
      return { status: 'ok' as const };
    },
  });
  for (const plugin of ROUTE_PLUGINS) await app.register(plugin, dependencies);
};
