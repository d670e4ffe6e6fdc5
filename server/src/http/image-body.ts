import { ApiError } from '@kikicho/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Makes the routes in `scope` receive raw bytes. The image decoder, not the header, judges them. */
export function acceptImageBodies(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
}

export function getImageBody(request: FastifyRequest): Buffer {
  if (Buffer.isBuffer(request.body) && request.body.length > 0) return request.body;
  throw new ApiError('bad_image', 'Request body is empty');
}
