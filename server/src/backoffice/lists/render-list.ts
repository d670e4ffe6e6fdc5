import { prefectureCodeSchema, PREFECTURES, sanitizeText } from '@kikicho/domain';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Queryable } from '../../database/query';
import { renderPage } from '../http/pages';
import { buildUrl } from '../urls';
import type { ListDefinition } from './list-definition';
import { buildPagination, pageNumberSchema } from './pagination';
import { countListRows, findListPage } from './queries';

const listQuerySchema = z.object({
  filter: z.string().optional(),
  page: pageNumberSchema,
  search: z.string().overwrite(sanitizeText).optional(),
  prefecture: z.coerce.number().pipe(prefectureCodeSchema).optional().catch(undefined),
});

export async function renderList<Row>(
  reply: FastifyReply,
  database: Queryable,
  { source, filters, ...list }: ListDefinition<Row>,
) {
  const { filter: filterKey, page, ...query } = listQuerySchema.parse(reply.request.query);
  const filter = filters.find(({ key }) => key === filterKey) ?? filters[0];
  const rowCounts = await countListRows(database, source, filters, query);
  const pagination = buildPagination(rowCounts[filters.indexOf(filter)] ?? 0, page, (pageNumber) =>
    buildUrl(list.path, { ...query, filter: filter.key, page: pageNumber }),
  );

  return renderPage(reply, 'list', {
    ...list,
    query,
    filter,
    pagination,
    prefectures: source.prefectureColumn ? PREFECTURES : [],
    tabs: filters.map(({ key, label }, index) => ({
      label,
      count: rowCounts[index],
      url: buildUrl(list.path, { ...query, filter: key }),
      isCurrent: key === filter.key,
    })),
    rows: await findListPage<Row>(database, source, filter, query, pagination.startIndex),
  });
}

export function addListRoute<Row>(
  scope: FastifyInstance,
  database: Queryable,
  list: ListDefinition<Row>,
): void {
  scope.get(list.path, (_request, reply) => renderList(reply, database, list));
}
