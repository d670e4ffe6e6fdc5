import { hash } from 'node:crypto';
import { ApiError } from '@kikicho/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { createSession, deleteSession } from '../../auth/sessions';
import { queryOptionalRow, queryRow } from '../../database/query';
import type { ServerDependencies } from '../../dependencies';
import { addMilliseconds, HOUR_MS } from '../../time';
import { getCookieOptions } from '../http/cookies';
import { buildUrl } from '../urls';

const SESSION_COOKIE = 'kikicho_session';
export const SESSION_LIFETIME_MS = 12 * HOUR_MS;

interface Account {
  id: string;
  email: string;
  isCurator: boolean;
}

declare module 'fastify' {
  interface FastifyRequest {
    curator: Account | undefined;
  }
}

const getSessionToken = (request: FastifyRequest) => request.cookies[SESSION_COOKIE] ?? '';

export function requireCurator(account: Account | undefined): Account {
  if (!account) throw new ApiError('unauthorized', 'The session cookie is missing or expired');
  if (!account.isCurator) throw new ApiError('forbidden', `User ${account.id} is not a curator`);
  return account;
}

/** Reads the role on every request, so revoking it takes effect immediately. */
export function addCuratorAuthentication(
  scope: FastifyInstance,
  { pool, clock }: ServerDependencies,
): void {
  scope.decorateRequest('curator');
  scope.addHook('onRequest', async (request, reply) => {
    // An app session has no expiry, so a token taken from a phone does not match.
    const account = await queryOptionalRow<Account>(
      pool,
      `SELECT id, email, is_curator FROM sessions JOIN users ON users.id = user_id
       WHERE token_hash = $1 AND expires_at > $2`,
      [hash('sha256', getSessionToken(request)), clock.now()],
    );
    if (!account && request.method === 'GET') {
      return reply.redirect(buildUrl('/sign-in', { returnTo: request.url }), 303);
    }
    request.curator = requireCurator(account);
  });
}

export async function startCuratorSession(
  { pool, clock }: ServerDependencies,
  reply: FastifyReply,
  userId: string,
): Promise<void> {
  requireCurator(
    await queryRow<Account>(pool, 'SELECT id, email, is_curator FROM users WHERE id = $1', [
      userId,
    ]),
  );
  const expiresAt = addMilliseconds(clock.now(), SESSION_LIFETIME_MS);
  const token = await createSession(pool, userId, expiresAt);
  reply.setCookie(SESSION_COOKIE, token, getCookieOptions(reply.request));
}

export async function endCuratorSession(
  { pool }: ServerDependencies,
  reply: FastifyReply,
): Promise<void> {
  await deleteSession(pool, getSessionToken(reply.request));
  reply.clearCookie(SESSION_COOKIE, getCookieOptions(reply.request));
}
