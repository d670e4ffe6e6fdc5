import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import { ApiError, sanitizeText } from '@kikicho/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

export const MAX_UPLOAD_MEGABYTES = 20;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;

export type FormValues = Partial<Record<string, string>>;

export interface UploadedFile {
  name: string;
  bytes: Buffer;
  /** True if the file exceeds `MAX_UPLOAD_BYTES`. */
  isTruncated: boolean;
}

export interface FormBody {
  values: FormValues;
  file?: UploadedFile;
}

export async function acceptFormBodies(scope: FastifyInstance): Promise<void> {
  await scope.register(formbody);
  await scope.register(multipart, {
    limits: { files: 1, fields: 50, fileSize: MAX_UPLOAD_BYTES },
    // The fields after an oversized file are still needed to show the form again.
    throwFileSizeLimit: false,
  });
}

const formValuesSchema = z.record(z.string(), z.string());

/** Returns the fields of a URL-encoded form. */
export function getFormValues(request: FastifyRequest): FormValues {
  const { data: values } = formValuesSchema.safeParse(request.body);
  if (!values) throw new ApiError('invalid_request', 'Expected a form with one value per field');
  return values;
}

async function readMultipartBody(request: FastifyRequest): Promise<FormBody> {
  const body: FormBody = { values: {} };
  for await (const part of request.parts()) {
    if (part.type === 'field') {
      body.values[part.fieldname] = String(part.value);
      continue;
    }
    const bytes = await part.toBuffer();
    // A file input with no selection is sent as a part with no file name.
    if (!part.filename) continue;
    body.file = { name: sanitizeText(part.filename), bytes, isTruncated: part.file.truncated };
  }
  return body;
}

export async function readFormBody(request: FastifyRequest): Promise<FormBody> {
  if (!request.isMultipart()) return { values: getFormValues(request) };
  return readMultipartBody(request).catch((error: Error) => {
    throw new ApiError('invalid_request', `Malformed multipart body: ${error.message}`);
  });
}
