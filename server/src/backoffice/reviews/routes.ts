import { idSchema } from '@kikicho/domain';
import { z } from 'zod';
import { queryRows } from '../../database/query';
import type { RoutePlugin } from '../../dependencies';
import { redirectWithNotice } from '../http/pages';
import { addListRoute } from '../lists/render-list';
import { buildUrl, getReturnUrl } from '../urls';
import { REVIEW_LIST } from './review-list';

const DELETE_REPORTS_SQL = 'DELETE FROM review_reports WHERE review_id = $1';

const MODERATION_ACTIONS = {
  hide: {
    sql: 'UPDATE reviews SET hidden = true WHERE id = $1',
    notice: 'The review is hidden from the app.',
  },
  // Deleting the reports keeps the review from returning to the queue.
  unhide: {
    sql: `WITH reports AS (${DELETE_REPORTS_SQL}) UPDATE reviews SET hidden = false WHERE id = $1`,
    notice: 'The review is shown in the app again.',
  },
  dismiss: { sql: DELETE_REPORTS_SQL, notice: 'The reports are dismissed.' },
};

export const reviewRoutes: RoutePlugin = async (app, { pool }) => {
  addListRoute(app, pool, REVIEW_LIST);

  const schema = { params: z.object({ id: idSchema }) };
  for (const [action, { sql, notice }] of Object.entries(MODERATION_ACTIONS)) {
    app.post(`/reviews/:id/${action}`, { schema }, async (request, reply) => {
      await queryRows(pool, sql, [request.params.id]);
      return redirectWithNotice(reply, getReturnUrl(request) ?? buildUrl('/reviews'), notice);
    });
  }
};
