import { LRUCache } from 'lru-cache';
import { type Queryable, queryRows } from '../database/query';
import { type Clock, MINUTE_MS } from '../time';

// Enough for six picks after removing tasted sake and any retired since the last refresh.
const POPULAR_SAKE_COUNT = 50;

type ReviewerCounts = Record<string, number>;

export interface PopularityCache {
  /** Up to a minute old, because counting reads every review. */
  getReviewerCounts(): Promise<ReviewerCounts>;
}

async function countReviewers(database: Queryable): Promise<ReviewerCounts> {
  const rows = await queryRows<{ sakeId: string; reviewerCount: number }>(
    database,
    `SELECT sake_id, count(DISTINCT user_id) AS reviewer_count
     FROM reviews JOIN catalog_sake ON catalog_sake.id = sake_id
     WHERE published AND NOT hidden AND NOT retired AND photo_id IS NOT NULL
     GROUP BY sake_id ORDER BY reviewer_count DESC, sake_id LIMIT $1`,
    [POPULAR_SAKE_COUNT],
  );
  return Object.fromEntries(rows.map((row) => [row.sakeId, row.reviewerCount]));
}

export function getMinuteIndex(clock: Clock): number {
  return Math.floor(clock.now().getTime() / MINUTE_MS);
}

export function createPopularityCache(database: Queryable, clock: Clock): PopularityCache {
  const countsByMinute = new LRUCache<number, ReviewerCounts>({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: () => countReviewers(database),
  });
  return { getReviewerCounts: () => countsByMinute.forceFetch(getMinuteIndex(clock)) };
}
