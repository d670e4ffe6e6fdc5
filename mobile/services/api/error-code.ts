import { ApiError, type ApiErrorCode } from '@kikicho/domain';
import { NetworkError } from './api-client';

export type ErrorCode = ApiErrorCode | 'offline' | 'unexpected';

export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof ApiError) return error.code;
  return error instanceof NetworkError ? 'offline' : 'unexpected';
}
