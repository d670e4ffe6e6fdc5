import type { FastifyRequest } from 'fastify';
import { CSV_ENCODINGS } from '../../catalog/csv';
import type { RejectedForm } from '../forms/save-form';
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_MEGABYTES, readFormBody } from '../http/form-body';
import type { ImportFile } from './import-files';

// Allows for the multipart boundaries and the other fields.
const MAX_REQUEST_BYTES = MAX_UPLOAD_BYTES + 16 * 1024;

const TOO_LARGE_ERROR = {
  column: 'file',
  message: `The file is larger than ${MAX_UPLOAD_MEGABYTES} MB. Split it and import each part.`,
};

/** Refuses an oversized file by its Content-Length, without waiting for the body. */
export async function readUpload(
  request: FastifyRequest,
): Promise<Omit<ImportFile, 'id'> | RejectedForm> {
  if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES) {
    return { values: {}, errors: [TOO_LARGE_ERROR] };
  }
  const { values, file } = await readFormBody(request);
  const encoding = CSV_ENCODINGS.find((name) => name === values.encoding);
  if (!file) return { values, errors: [{ column: 'file', message: 'Choose a CSV file.' }] };
  if (file.isTruncated) return { values, errors: [TOO_LARGE_ERROR] };
  if (!encoding)
    return { values, errors: [{ column: 'encoding', message: 'Choose an encoding.' }] };
  return { name: file.name, bytes: file.bytes, encoding };
}
