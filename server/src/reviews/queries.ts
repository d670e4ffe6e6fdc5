import { buildUserSake, type Review, type SakeFacts } from '@kikicho/domain';
import type { CatalogCache } from '../catalog/catalog-cache';
import { type Queryable, queryOptionalRow, queryRows } from '../database/query';

/** Publishes or withdraws the reviews of `tastingIds` to match the stored tastings. */
export async function updateReviews(
  database: Queryable,
  userId: string,
  tastingIds: string[],
  now: Date,
): Promise<void> {
  if (tastingIds.length === 0) return;
  await queryRows(
    database,
    `INSERT INTO reviews (user_id, tasting_id, sake_id, published, created_at)
     SELECT user_id, id, sake_id, shared AND NOT deleted, $3 FROM tastings
     WHERE user_id = $1 AND id = ANY($2) AND (
       shared OR EXISTS (SELECT FROM reviews WHERE user_id = $1 AND tasting_id = tastings.id)
     )
     ORDER BY shared_updated_at, revision
     ON CONFLICT (user_id, tasting_id)
     DO UPDATE SET sake_id = excluded.sake_id, published = excluded.published`,
    [userId, tastingIds, now],
  );
}

type ReviewRow = Omit<Review, 'sake'> & { userSake: SakeFacts | null; catalogRevision: number };

/** Returns the latest reviews. One whose sake has not been synced yet is left out. */
export async function listReviews(
  database: Queryable,
  catalogCache: CatalogCache,
  { limit, sakeId }: { limit: number; sakeId?: string },
): Promise<Review[]> {
  // With a parameter for LIMIT, PostgreSQL would plan these joins again on every request.
  const rows = await queryRows<ReviewRow>(
    database,
    `SELECT reviews.id, tasting_id, reviews.sake_id, reviews.created_at, display_name, rating, notes,
       CASE WHEN user_sake.id IS NOT NULL THEN json_build_object(
         'name', name, 'kana', kana, 'brewery', brewery, 'prefectureCode', prefecture_code,
         'grade', grade, 'polishingRatio', polishing_ratio, 'abv', abv, 'unpasteurized', unpasteurized
       ) END AS user_sake,
       (SELECT revision FROM catalog_state) AS catalog_revision
     FROM reviews
     JOIN users ON users.id = reviews.user_id
     JOIN tastings ON tastings.user_id = reviews.user_id AND tastings.id = tasting_id
     LEFT JOIN user_sake ON user_sake.user_id = reviews.user_id AND user_sake.id = reviews.sake_id
     WHERE published AND NOT hidden ${sakeId ? 'AND reviews.sake_id = $1' : ''}
       AND (user_sake.id IS NOT NULL OR (SELECT true FROM catalog_sake WHERE id = reviews.sake_id))
     ORDER BY reviews.created_at DESC, sequence_number DESC LIMIT ${limit}`,
    sakeId ? [sakeId] : [],
  );
  const { sakeById } = await catalogCache.getSnapshot(rows[0]?.catalogRevision);
  return rows.flatMap(({ userSake, catalogRevision, ...review }) => {
    const sake =
      sakeById.get(review.sakeId) ??
      (userSake && buildUserSake({ ...userSake, id: review.sakeId }));
    return sake ? { ...review, sake } : [];
  });
}

/** Returns false if the review does not exist. A user's repeated report counts once. */
export async function reportReview(
  database: Queryable,
  reviewId: string,
  reporterId: string | undefined,
): Promise<boolean> {
  const review = await queryOptionalRow(
    database,
    `WITH review AS (SELECT id FROM reviews WHERE id = $1 AND published),
     report AS (
       INSERT INTO review_reports (review_id, reporter_id) SELECT id, $2 FROM review
       ON CONFLICT DO NOTHING
     )
     SELECT id FROM review`,
    [reviewId, reporterId],
  );
  return review !== undefined;
}
