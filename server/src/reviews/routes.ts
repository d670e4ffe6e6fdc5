import { ApiError, ENDPOINTS } from '@kikicho/domain';
import type { RoutePlugin } from '../dependencies';
import { enforceRateLimit, getClientKey } from '../http/rate-limit';
import { listReviews, reportReview } from './queries';

export const reviewRoutes: RoutePlugin = async (app, { pool, clock, catalogCache }) => {
  app.route({
    ...ENDPOINTS.listReviews,
    handler: ({ query }) => listReviews(pool, catalogCache, query),
  });

  app.route({
    ...ENDPOINTS.reportReview,
    async handler(request, reply) {
      await enforceRateLimit(pool, 'reviewReport', getClientKey(request), clock.now());
      const reviewExists = await reportReview(pool, request.params.id, request.user?.id);
      if (!reviewExists)
        throw new ApiError('not_found', `Review ${request.params.id} does not exist`);
      return reply.code(204).send();
    },
  });
};
