import { ENDPOINTS, type Place } from '@kikicho/domain';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { RoutePlugin } from '../dependencies';
import { getPlaceRevision, listBars, listShops } from './queries';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;

export const placeRoutes: RoutePlugin = async (app, { pool }) => {
  // Lists are long and rarely change. The key holds the revision, so an entry is never stale.
  const responseCache = new LRUCache<string, Buffer>({
    max: 10_000,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (body, key) => body.length + key.length,
  });

  async function sendCachedList(reply: FastifyReply, loadList: () => Promise<Place[]>) {
    const cacheKey = `${await getPlaceRevision(pool)} ${reply.request.url}`;
    const body = responseCache.get(cacheKey) ?? Buffer.from(JSON.stringify(await loadList()));
    responseCache.set(cacheKey, body);
    return reply.type('application/json; charset=utf-8').send(body);
  }

  app.route({
    ...ENDPOINTS.listShops,
    handler: ({ query }, reply) => sendCachedList(reply, () => listShops(pool, query)),
  });
  app.route({
    ...ENDPOINTS.listBars,
    handler: ({ query }, reply) => sendCachedList(reply, () => listBars(pool, query)),
  });
};
