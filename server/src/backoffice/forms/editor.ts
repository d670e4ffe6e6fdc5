import { ApiError, idSchema } from '@kikicho/domain';
import type pg from 'pg';
import type { z } from 'zod';
import type { CellsResult } from '../../catalog/csv';
import type { Queryable } from '../../database/query';
import type { FormBody, FormValues } from '../http/form-body';
import type { Badge } from '../lists/list-definition';
import type { Link, Section } from '../urls';
import type { Fieldset } from './fields';

export type Entry<Input> = Input & { id: string; retired: boolean };

export interface FormError {
  /** The name of the field, or null for an error in the whole form. */
  column: string | null;
  message: string;
  /** The record that the error refers to. */
  link?: Link;
}

export type ParsedForm<Input> = CellsResult<string, Input>;

/** Describes one kind of record to the shared form routes. */
export interface Editor<Input, Stored extends Entry<Input> = Entry<Input>> {
  section: Section;
  /** Singular and in lower case. */
  noun: string;
  fieldsets: Fieldset[];
  /** Defaults to a UUID. */
  idSchema?: z.ZodType<string>;
  getName(input: Stored): string;
  getBadges?(record: Stored): Badge[];
  getLinks?(record: Stored): Link[];
  /** Defining it adds the photo field to the form. */
  getPhotoUrl?(record: Stored): string | null;
  formatValues(input: Input): FormValues;
  parseForm(body: FormBody): ParsedForm<Input> | Promise<ParsedForm<Input>>;
  findRecord(database: Queryable, id: string): Promise<Stored | undefined>;
  findDuplicateError?(database: Queryable, entry: Entry<Input>): Promise<FormError | undefined>;
  saveRecord(transaction: pg.PoolClient, entry: Entry<Input>): Promise<void>;
}

export async function requireRecord<Input, Stored extends Entry<Input>>(
  database: Queryable,
  editor: Editor<Input, Stored>,
  id: string,
): Promise<Stored> {
  const isValidId = (editor.idSchema ?? idSchema).safeParse(id).success;
  const record = isValidId ? await editor.findRecord(database, id) : undefined;
  if (!record) throw new ApiError('not_found', `No ${editor.noun} has ID ${id}`);
  return record;
}
