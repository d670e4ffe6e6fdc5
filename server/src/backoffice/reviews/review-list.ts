import { getJapanDate, type LocalizedText, type Review } from '@kikicho/domain';
import { getSakeName } from '../catalog/sake-text';
import { formatCount } from '../http/pages';
import type { ListDefinition } from '../lists/list-definition';
import { joinDetails } from '../lists/list-parts';

interface ReviewRow extends Pick<Review, 'id' | 'displayName' | 'rating' | 'notes' | 'createdAt'> {
  name: LocalizedText;
  hidden: boolean;
  reportCount: number;
}

export const REVIEW_LIST: ListDefinition<ReviewRow> = {
  section: 'reviews',
  path: '/reviews',
  title: 'Reviews',
  summary: 'Reviews that readers have reported. A hidden review stays in its author’s own journal.',
  searchHint: 'Author, sake or note',
  links: [],
  source: {
    select: `reviews.id, display_name, rating, notes, reviews.created_at, hidden,
      coalesce(catalog_sake.name, user_sake.name, '{}') AS name,
      (SELECT count(*) FROM review_reports WHERE review_id = reviews.id) AS report_count`,
    // A review that is no longer published is its author's private tasting again.
    from: `(
        SELECT * FROM reviews
        WHERE published AND (hidden OR id IN (SELECT review_id FROM review_reports))
      ) AS reviews
      JOIN users ON users.id = reviews.user_id
      JOIN tastings ON tastings.user_id = reviews.user_id AND tastings.id = tasting_id
      LEFT JOIN catalog_sake ON catalog_sake.id = reviews.sake_id
      LEFT JOIN user_sake ON user_sake.user_id = reviews.user_id AND user_sake.id = reviews.sake_id`,
    orderBy: 'report_count DESC, sequence_number DESC',
    searchTextColumn: "coalesce(search_text, '')",
    plainTextColumns: [
      'display_name',
      'notes',
      "(SELECT string_agg(value, ' ') FROM jsonb_each_text(user_sake.name))",
    ],
  },
  filters: [
    {
      key: 'reported',
      label: 'Reported',
      condition: 'NOT hidden',
      emptyMessage: 'No report is waiting for a decision.',
    },
    {
      key: 'hidden',
      label: 'Hidden',
      condition: 'hidden',
      emptyMessage: 'A review that you hide is kept here, and can be shown again.',
    },
  ],
  columns: [
    {
      heading: 'Review',
      style: 'name',
      buildCell: (review) => ({
        text: getSakeName(review),
        detail: joinDetails([
          review.displayName,
          `${review.rating}/5`,
          getJapanDate(new Date(review.createdAt)),
        ]),
      }),
    },
    { heading: 'Note', style: 'prose', buildCell: (review) => ({ text: review.notes }) },
    { heading: 'Reports', buildCell: (review) => ({ text: formatCount(review.reportCount) }) },
    {
      heading: 'Actions',
      style: 'actions',
      buildCell: ({ id, hidden }) => ({
        actions: hidden
          ? [{ label: 'Unhide', path: `/reviews/${id}/unhide` }]
          : [
              { label: 'Dismiss reports', path: `/reviews/${id}/dismiss` },
              { label: 'Hide', path: `/reviews/${id}/hide`, tone: 'danger' },
            ],
      }),
    },
  ],
};
