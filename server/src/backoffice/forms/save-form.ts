import { hash, randomUUID } from 'node:crypto';
import type pg from 'pg';
import { runCatalogTransaction } from '../catalog-transaction';
import type { FormBody, FormValues } from '../http/form-body';
import { buildUrl } from '../urls';
import { type Editor, type Entry, type FormError, requireRecord } from './editor';

export interface RejectedForm {
  values: FormValues;
  errors: FormError[];
}

/** Adds a hidden `version` field, by which a save detects that the record changed in between. */
export function buildFormValues<Input>(
  editor: Pick<Editor<Input>, 'formatValues'>,
  input: Input,
): FormValues {
  const values = editor.formatValues(input);
  return { ...values, version: hash('sha256', JSON.stringify(values)) };
}

/** Updates the record `id`, or creates one when `id` is undefined. */
export async function saveForm<Input, Stored extends Entry<Input>>(
  pool: pg.Pool,
  editor: Editor<Input, Stored>,
  body: FormBody,
  id?: string,
): Promise<{ record: Stored } | RejectedForm> {
  const { values } = body;
  const result = await editor.parseForm(body);
  if (!result.success) return { values, errors: result.errors };

  return runCatalogTransaction(pool, async (transaction) => {
    const stored = id === undefined ? undefined : await requireRecord(transaction, editor, id);
    const version = stored && buildFormValues(editor, stored).version;
    const isRepeatedSave = version === buildFormValues(editor, result.value).version;
    if (stored && version !== values.version && !isRepeatedSave) {
      const message = `This ${editor.noun} was changed after you opened it. Save again to replace that change.`;
      const link = { label: 'See the current version', url: buildUrl(`/${editor.section}/${id}`) };
      return { values: { ...values, version }, errors: [{ column: null, message, link }] };
    }

    const entry = {
      ...result.value,
      id: stored?.id ?? randomUUID(),
      retired: stored?.retired ?? false,
    };
    const duplicateError = await editor.findDuplicateError?.(transaction, entry);
    if (duplicateError) return { values, errors: [duplicateError] };
    await editor.saveRecord(transaction, entry);
    return { record: await requireRecord(transaction, editor, entry.id) };
  });
}

export function setRetired<Input, Stored extends Entry<Input>>(
  pool: pg.Pool,
  editor: Editor<Input, Stored>,
  id: string,
  retired: boolean,
): Promise<Stored> {
  return runCatalogTransaction(pool, async (transaction) => {
    const record = { ...(await requireRecord(transaction, editor, id)), retired };
    await editor.saveRecord(transaction, record);
    return record;
  });
}
