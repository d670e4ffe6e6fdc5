import { ApiError, type User } from '@kikicho/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

declare module 'fastify' {
  interface FastifyRequest {
    user: User | undefined;
  }
  interface FastifyContextConfig {
    allowGuests?: boolean;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function requireUser(request: FastifyRequest): User {
  if (!request.user) throw new ApiError('unauthorized', 'The bearer token is missing or invalid');
  return request.user;
}

/** An invalid token is rejected even on guest routes, so it is never treated as a guest. */
export function addAuthentication(
  scope: FastifyInstance,
  findUser: (token: string) => Promise<User | undefined>,
): void {
  scope.decorateRequest('user');
  scope.addHook('onRequest', async (request) => {
    const isGuest = request.headers.authorization === undefined;
    if (isGuest && request.routeOptions.config.allowGuests) return;
    if (!isGuest) request.user = await findUser(getBearerToken(request));
    requireUser(request);
  });
}
