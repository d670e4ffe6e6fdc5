import { type Bottle, COMMUNITY_REVIEW_COUNT, ENDPOINTS, type SakeFacts } from '@kikicho/domain';
import { useSession } from '@/context/services';
import { loadReadiness } from '@/services/api/readiness';
import type { SakeWithPhoto } from '@/services/store/entries';
import { useFormatters } from './useFormatters';
import { useRemoteQuery } from './useQueries';
import { useToday } from './useToday';

export function useReviews(sakeId?: string) {
  return useRemoteQuery(
    ['reviews', sakeId],
    ({ api }) =>
      api.sendRequest(ENDPOINTS.listReviews, { query: { sakeId, limit: COMMUNITY_REVIEW_COUNT } }),
    // Reloads when a sync has published or withdrawn the user's own review.
    { meta: { topics: ['records'] } },
  );
}

export function useReviewReport() {
  const { api } = useSession();
  return (reviewId: string) => api.sendRequest(ENDPOINTS.reportReview, { id: reviewId });
}

export function useShops(query: { sakeId?: string; prefecture?: number }) {
  return useRemoteQuery(['shops', query], ({ api }) =>
    api.sendRequest(ENDPOINTS.listShops, { query }),
  );
}

export function useBars(query: { prefecture?: number; rare: boolean }) {
  return useRemoteQuery(['bars', query], ({ api }) =>
    api.sendRequest(ENDPOINTS.listBars, { query }),
  );
}

export function useReadiness(bottle: Bottle, sake: SakeFacts) {
  const inputs = { bottle, sake, today: useToday(), locale: useFormatters().locale };
  return useRemoteQuery(['readiness', inputs], ({ journal, api }) =>
    loadReadiness(journal, api, inputs),
  );
}

/** Another user's own sake is visible only through a shared review of it. */
export function useReviewedSake(sakeId: string, options: { enabled: boolean }) {
  return useRemoteQuery(
    ['reviewedSake', sakeId],
    async ({ api }): Promise<SakeWithPhoto | null> => {
      const [review] = await api.sendRequest(ENDPOINTS.listReviews, {
        query: { sakeId, limit: 1 },
      });
      return review ? { sake: review.sake, photoId: null } : null;
    },
    options,
  );
}
