import { fileURLToPath } from 'node:url';
import cookie from '@fastify/cookie';
import view from '@fastify/view';
import { Eta } from 'eta';
import type { FastifyPluginAsync } from 'fastify';
import type { RouteDependencies, RoutePlugin } from '../dependencies';
import { addCuratorAuthentication } from './auth/curator-session';
import { signInRoutes } from './auth/routes';
import { catalogRoutes } from './catalog/routes';
import { assetRoutes } from './http/assets';
import { addBrowserProtection } from './http/browser-protection';
import { addErrorPages } from './http/error-pages';
import { acceptFormBodies } from './http/form-body';
import { placeRoutes } from './places/routes';
import { reviewRoutes } from './reviews/routes';
import { HOME_URL } from './urls';

const curatorRoutes: RoutePlugin = async (app, dependencies) => {
  addCuratorAuthentication(app, dependencies);
  app.get('/', (_request, reply) => reply.redirect(HOME_URL));
  for (const plugin of [catalogRoutes, placeRoutes, reviewRoutes]) {
    await app.register(plugin, dependencies);
  }
};

/** The server-rendered pages on which curators maintain the catalog. */
export const backofficeRoutes: FastifyPluginAsync<{ dependencies: RouteDependencies }> = async (
  app,
  { dependencies },
) => {
  await app.register(cookie);
  await app.register(view, {
    engine: { eta: new Eta() },
    root: fileURLToPath(new URL('views', import.meta.url)),
    // Caches compiled templates regardless of NODE_ENV.
    production: true,
  });
  await acceptFormBodies(app);
  await addBrowserProtection(app);
  addErrorPages(app);

  await app.register(assetRoutes);
  await app.register(signInRoutes, dependencies);
  await app.register(curatorRoutes, dependencies);
};
