import { z } from 'zod';
import { type LabelReading, labelReadingSchema } from '../label-reading';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  bad_image: 400,
  unauthorized: 401,
  quota_exhausted: 402,
  forbidden: 403,
  not_found: 404,
  scan_conflict: 409,
  too_large: 413,
  unreadable: 422,
  not_sake: 422,
  rate_limited: 429,
  internal: 500,
  mail_failed: 502,
  busy: 503,
} as const;
export type ApiErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const apiErrorBodySchema = z.object({
  code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ApiErrorCode[]),
  message: z.string(),
  /** The partial reading of an `unreadable` scan. */
  reading: labelReadingSchema.optional(),
});

/** Thrown by server code to send an error response, and by the API client on receiving one. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly reading?: LabelReading,
  ) {
    super(message);
  }
}
