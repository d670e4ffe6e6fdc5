import { ApiError, ENDPOINTS, estimateReadiness } from '@kikicho/domain';
import type { RoutePlugin } from '../dependencies';
import { enforceRateLimit, getClientKey } from '../http/rate-limit';
import { requestModelReadiness } from './model-readiness';

export const readinessRoutes: RoutePlugin = async (app, { pool, clock, modelServer }) => {
  app.route({
    ...ENDPOINTS.getReadiness,
    async handler(request) {
      if (!modelServer) return estimateReadiness(request.body);
      await enforceRateLimit(pool, 'modelReadiness', getClientKey(request), clock.now());
      try {
        return await requestModelReadiness(modelServer, request.body);
      } catch (error) {
        request.log.warn({ err: error }, 'Readiness request to the model server failed');
        throw new ApiError('busy', 'The model server returned no valid verdict');
      }
    },
  });
};
