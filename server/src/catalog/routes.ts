import { ApiError, ENDPOINTS } from '@kikicho/domain';
import type { RoutePlugin } from '../dependencies';
import { getRevisionPage } from '../sync/revision-page';
import {
  findCatalogChanges,
  findCatalogPhoto,
  findSakeByBarcode,
  getCatalogRevision,
} from './queries';

export const catalogRoutes: RoutePlugin = async (app, { pool, popularityCache }) => {
  app.route({
    ...ENDPOINTS.getCatalogChanges,
    async handler({ query }) {
      const { afterRevision, cursor, hasMore } = getRevisionPage(
        query.cursor,
        await getCatalogRevision(pool),
      );
      const changes = await findCatalogChanges(pool, afterRevision, cursor);
      return {
        ...changes,
        cursor,
        hasMore,
        reviewerCounts: await popularityCache.getReviewerCounts(),
      };
    },
  });

  app.route({
    ...ENDPOINTS.findSakeByBarcode,
    async handler({ query }) {
      const sake = await findSakeByBarcode(pool, query.barcode);
      if (!sake) throw new ApiError('not_found', `No sake has barcode ${query.barcode}`);
      return sake;
    },
  });

  app.route({
    ...ENDPOINTS.getCatalogPhoto,
    async handler({ params }, reply) {
      const jpeg = await findCatalogPhoto(pool, params.id);
      if (!jpeg) throw new ApiError('not_found', `Photo ${params.id} does not exist`);
      return reply
        .type('image/jpeg')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(jpeg);
    },
  });
};
