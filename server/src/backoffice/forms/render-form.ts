import type { FastifyReply } from 'fastify';
import { renderPage } from '../http/pages';
import { RETIRED_BADGE } from '../lists/list-parts';
import { buildUrl, getReturnUrl, SECTION_TITLES } from '../urls';
import type { Editor, Entry } from './editor';
import { buildFormValues, type RejectedForm } from './save-form';

interface FormState<Stored> {
  /** Undefined on the form for a new record. */
  record?: Stored;
  rejectedForm?: RejectedForm;
  /** A browser cannot refill a file input, so the form asks for this file again. */
  unsavedFileName?: string;
}

function describeRecord<Input, Stored extends Entry<Input>>(
  editor: Editor<Input, Stored>,
  record: Stored,
  returnTo: string | undefined,
) {
  const recordPath = `/${editor.section}/${record.id}`;
  // Retiring returns to this form, where Restore undoes it.
  const query = { returnTo: buildUrl(recordPath, { returnTo }) };
  return {
    title: editor.getName(record),
    badges: record.retired ? [RETIRED_BADGE] : editor.getBadges?.(record),
    links: editor.getLinks?.(record),
    photoUrl: editor.getPhotoUrl?.(record),
    values: buildFormValues(editor, record),
    statusAction: record.retired
      ? { label: 'Restore', url: buildUrl(`${recordPath}/restore`, query) }
      : { label: 'Retire', url: buildUrl(`${recordPath}/retire`, query), tone: 'danger' },
  };
}

export function renderForm<Input, Stored extends Entry<Input>>(
  reply: FastifyReply,
  editor: Editor<Input, Stored>,
  { record, rejectedForm, unsavedFileName }: FormState<Stored>,
) {
  const { section, fieldsets } = editor;
  const returnTo = getReturnUrl(reply.request);
  return renderPage(reply.code(rejectedForm ? 422 : 200), 'form', {
    section,
    fieldsets,
    title: `New ${editor.noun}`,
    backLink: { label: SECTION_TITLES[section], url: returnTo ?? buildUrl(`/${section}`) },
    hasPhotoField: editor.getPhotoUrl !== undefined,
    unsavedFileName,
    values: {},
    errors: [],
    ...(record && describeRecord(editor, record, returnTo)),
    ...rejectedForm,
  });
}
