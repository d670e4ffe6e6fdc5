import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from '@kikicho/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Maps any error to a response that is safe to send. Unexpected errors are logged and masked. */
export function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) {
    return new ApiError(
      'too_large',
      `Request body exceeds ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (error.statusCode && error.statusCode < 500)
    return new ApiError('invalid_request', error.message);
  request.log.error({ err: error }, 'Request failed');
  return new ApiError('internal', 'Internal server error');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { code, message, reading } = convertToApiError(error, request);
  return reply.code(HTTP_STATUS_BY_ERROR_CODE[code]).send({ code, message, reading });
}
