import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyRequest } from 'fastify';
import { BACKOFFICE_PATH } from '../urls';

export function getCookieOptions({ protocol, headers }: FastifyRequest): CookieSerializeOptions {
  // Origin shows the browser's scheme even behind a TLS proxy that TRUST_PROXY does not list.
  const secure = protocol === 'https' || headers.origin?.startsWith('https:');
  return { path: BACKOFFICE_PATH, httpOnly: true, sameSite: 'lax', secure };
}
