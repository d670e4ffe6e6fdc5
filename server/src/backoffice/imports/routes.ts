import { idSchema } from '@kikicho/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { ServerDependencies } from '../../dependencies';
import { requireCurator } from '../auth/curator-session';
import type { CatalogKind } from '../catalog/catalog-kinds';
import type { RecordRoute } from '../forms/routes';
import type { RejectedForm } from '../forms/save-form';
import { formatCount, redirectWithNotice, renderPage } from '../http/pages';
import { buildUrl, type Section, SECTION_TITLES } from '../urls';
import { findImportFile, saveImportFile } from './import-files';
import { type ImportPlan, ROW_STATUSES } from './plan-import';
import { readUpload } from './read-upload';
import { renderPreview } from './render-preview';
import { applyImport, previewImport } from './run-import';

const EXPIRED_FILE_FORM: RejectedForm = {
  values: {},
  errors: [{ column: 'file', message: 'This preview has expired. Choose the file again.' }],
};

function renderUploadForm(reply: FastifyReply, section: Section, rejectedForm?: RejectedForm) {
  return renderPage(reply, 'import', {
    section,
    title: `Import ${section}`,
    summary: 'Nothing is saved until you have seen a preview and applied it.',
    backLink: { label: SECTION_TITLES[section], url: buildUrl(`/${section}`) },
    links: [{ label: 'Download template', url: buildUrl(`/${section}/import/template`) }],
    values: {},
    errors: [],
    ...rejectedForm,
  });
}

function describeCounts({ rows }: ImportPlan<unknown>): string {
  return ROW_STATUSES.map(
    (status) => `${formatCount(rows.filter((row) => row.status === status).length)} ${status}`,
  ).join(', ');
}

export function addImportRoutes<Input>(
  scope: FastifyInstance,
  { pool, clock }: ServerDependencies,
  kind: CatalogKind<Input>,
): void {
  const { section } = kind;
  const path = `/${section}/import`;
  const schema = { params: z.object({ id: idSchema }) };
  const getOwner = ({ curator }: FastifyRequest) => ({
    userId: requireCurator(curator).id,
    section,
  });

  scope.get(path, (_request, reply) => renderUploadForm(reply, section));

  scope.get(`${path}/template`, (_request, reply) =>
    reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="kikicho-${section}.csv"`)
      .send(kind.buildTemplate()),
  );

  scope.post(path, async (request, reply) => {
    const upload = await readUpload(request);
    if ('errors' in upload) return renderUploadForm(reply.code(422), section, upload);
    const id = await saveImportFile(pool, getOwner(request), upload, clock.now());
    return reply.redirect(buildUrl(`${path}/${id}`), 303);
  });

  scope.get<RecordRoute>(`${path}/:id`, { schema }, async (request, reply) => {
    const file = await findImportFile(pool, getOwner(request), request.params.id, clock.now());
    if (!file) return renderUploadForm(reply.code(404), section, EXPIRED_FILE_FORM);
    return renderPreview(reply, kind, file, await previewImport(pool, kind, file));
  });

  scope.post<RecordRoute>(`${path}/:id`, { schema }, async (request, reply) => {
    const file = await findImportFile(pool, getOwner(request), request.params.id, clock.now());
    if (!file) return renderUploadForm(reply.code(404), section, EXPIRED_FILE_FORM);
    const plan = await applyImport(pool, kind, file);
    if (plan.errors.length > 0) return renderPreview(reply.code(422), kind, file, plan);
    const notice = `Import complete: ${describeCounts(plan)}.`;
    return redirectWithNotice(reply, buildUrl(`/${section}`), notice);
  });
}
