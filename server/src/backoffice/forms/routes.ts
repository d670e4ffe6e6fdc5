import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { readFormBody } from '../http/form-body';
import { redirectWithNotice } from '../http/pages';
import { buildUrl, getReturnUrl } from '../urls';
import { type Editor, type Entry, requireRecord } from './editor';
import { renderForm } from './render-form';
import { saveForm, setRetired } from './save-form';

export interface RecordRoute {
  Params: { id: string };
}

const STATUS_ACTIONS = [
  { action: 'retire', retired: true, noticePrefix: 'Retired' },
  { action: 'restore', retired: false, noticePrefix: 'Restored' },
];

export function addCreateRoutes<Input, Stored extends Entry<Input>>(
  scope: FastifyInstance,
  pool: pg.Pool,
  editor: Editor<Input, Stored>,
): void {
  const path = `/${editor.section}`;

  scope.get(`${path}/new`, (_request, reply) => renderForm(reply, editor, {}));

  scope.post(`${path}/new`, async (request, reply) => {
    const body = await readFormBody(request);
    const result = await saveForm(pool, editor, body);
    if ('errors' in result) {
      return renderForm(reply, editor, { rejectedForm: result, unsavedFileName: body.file?.name });
    }
    const url = buildUrl(`${path}/${result.record.id}`);
    return redirectWithNotice(reply, url, `Added ${editor.getName(result.record)}.`);
  });
}

/** Adds the routes that show, save, retire and restore an existing record. */
export function addEditRoutes<Input, Stored extends Entry<Input>>(
  scope: FastifyInstance,
  pool: pg.Pool,
  editor: Editor<Input, Stored>,
): void {
  const path = `/${editor.section}`;

  scope.get<RecordRoute>(`${path}/:id`, async (request, reply) =>
    renderForm(reply, editor, { record: await requireRecord(pool, editor, request.params.id) }),
  );

  scope.post<RecordRoute>(`${path}/:id`, async (request, reply) => {
    const record = await requireRecord(pool, editor, request.params.id);
    const body = await readFormBody(request);
    const result = await saveForm(pool, editor, body, record.id);
    if ('errors' in result) {
      const unsavedFileName = body.file?.name;
      return renderForm(reply, editor, { record, rejectedForm: result, unsavedFileName });
    }
    const url = getReturnUrl(request) ?? buildUrl(`${path}/${record.id}`);
    return redirectWithNotice(reply, url, `Saved ${editor.getName(result.record)}.`);
  });

  for (const { action, retired, noticePrefix } of STATUS_ACTIONS) {
    scope.post<RecordRoute>(`${path}/:id/${action}`, async (request, reply) => {
      const record = await setRetired(pool, editor, request.params.id, retired);
      const url = getReturnUrl(request) ?? buildUrl(`${path}/${record.id}`);
      return redirectWithNotice(reply, url, `${noticePrefix} ${editor.getName(record)}.`);
    });
  }
}
