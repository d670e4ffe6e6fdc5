import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type pg from 'pg';
import type { Mailer } from './auth/mailer';
import type { CatalogCache } from './catalog/catalog-cache';
import type { LabelReader } from './label/label-reader';
import type { ModelServerClient } from './model-server/model-server-client';
import type { PopularityCache } from './picks/popularity-cache';
import type { Clock } from './time';

export interface ServerDependencies {
  pool: pg.Pool;
  mailer: Mailer;
  reader: LabelReader;
  clock: Clock;
  modelServer?: ModelServerClient;
}

export interface RouteDependencies extends ServerDependencies {
  catalogCache: CatalogCache;
  popularityCache: PopularityCache;
}

export type RoutePlugin = FastifyPluginAsyncZod<RouteDependencies>;
