import { ENDPOINTS, getJapanDate, type Picks, selectPicks } from '@kikicho/domain';
import { LRUCache } from 'lru-cache';
import type { RoutePlugin } from '../dependencies';
import { getDailyPick } from './daily-pick';
import { getMinuteIndex } from './popularity-cache';
import { getPickInputVersion, loadTastingHistory } from './queries';

export const pickRoutes: RoutePlugin = async (
  app,
  { pool, clock, catalogCache, popularityCache },
) => {
  // Scoring reads the whole catalog. The key holds the version of every input.
  const picksCache = new LRUCache<string, Picks>({ max: 10_000 });

  app.route({
    ...ENDPOINTS.getPicks,
    async handler({ user }) {
      const inputVersion = await getPickInputVersion(pool, user?.id);
      const cacheKey = [user?.id, inputVersion, getMinuteIndex(clock)].join();
      const picks =
        picksCache.get(cacheKey) ??
        selectPicks({
          eligibleSake: (await catalogCache.getSnapshot()).eligibleSake,
          reviewerCounts: await popularityCache.getReviewerCounts(),
          ...(await loadTastingHistory(pool, user?.id)),
        });
      picksCache.set(cacheKey, picks);
      return picks;
    },
  });

  app.route({
    ...ENDPOINTS.getDailyPick,
    async handler({ query: { date } }) {
      const catalog = await catalogCache.getSnapshot();
      return { date, sake: await getDailyPick(pool, catalog, date, getJapanDate(clock.now())) };
    },
  });
};
