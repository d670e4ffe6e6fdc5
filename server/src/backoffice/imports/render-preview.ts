import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { CatalogKind } from '../catalog/catalog-kinds';
import { renderPage } from '../http/pages';
import { buildPagination, pageNumberSchema } from '../lists/pagination';
import { buildUrl } from '../urls';
import type { ImportFile } from './import-files';
import type { ImportPlan } from './plan-import';

const previewQuerySchema = z.object({ filter: z.string().optional(), page: pageNumberSchema });

interface PreviewGroup {
  key: string;
  label: string;
  items: unknown[];
}

/** The first group is shown by default: the errors if there are any, else every row. */
function groupPlan<Input>({ rows, errors }: ImportPlan<Input>): [PreviewGroup, ...PreviewGroup[]] {
  const selectRows = (status: string) => rows.filter((row) => row.status === status);
  return [
    errors.length > 0
      ? { key: 'errors', label: 'Errors', items: errors }
      : { key: 'all', label: 'All rows', items: rows },
    { key: 'new', label: 'New', items: selectRows('new') },
    { key: 'changed', label: 'Changed', items: selectRows('changed') },
    { key: 'unchanged', label: 'Unchanged', items: selectRows('unchanged') },
    { key: 'warnings', label: 'Warnings', items: rows.filter((row) => row.warning) },
  ];
}

export function renderPreview<Input>(
  reply: FastifyReply,
  kind: CatalogKind<Input>,
  file: ImportFile,
  plan: ImportPlan<Input>,
) {
  const { section } = kind;
  const path = `/${section}/import/${file.id}`;
  const { filter, page } = previewQuerySchema.parse(reply.request.query);
  const groups = groupPlan(plan);
  const group = groups.find(({ key }) => key === filter) ?? groups[0];
  const pagination = buildPagination(group.items.length, page, (pageNumber) =>
    buildUrl(path, { filter: group.key, page: pageNumber }),
  );

  return renderPage(reply, 'import-preview', {
    section,
    kind,
    path,
    title: `Preview of ${file.name}`,
    backLink: { label: `Import ${section}`, url: buildUrl(`/${section}/import`) },
    hasErrors: plan.errors.length > 0,
    hasChanges: plan.rows.some((row) => row.status !== 'unchanged'),
    hasWarnings: plan.rows.some((row) => row.warning),
    ignoredColumns: plan.ignoredColumns,
    tabs: groups.map(({ key, label, items }) => ({
      label,
      count: items.length,
      url: buildUrl(path, { filter: key }),
      isCurrent: key === group.key,
    })),
    groupKey: group.key,
    items: group.items.slice(pagination.startIndex, pagination.endIndex),
    pagination,
    values: { encoding: file.encoding },
    errors: [],
  });
}
