import { hash } from 'node:crypto';
import { ApiError } from '@kikicho/domain';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { type Queryable, queryRow, queryRows } from '../database/query';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../time';

export const RATE_LIMITS = {
  signInCodePerEmail: { maxRequests: 5, windowMs: HOUR_MS },
  signInCodePerClient: { maxRequests: 120, windowMs: HOUR_MS },
  signInAttempt: { maxRequests: 30, windowMs: DAY_MS },
  scan: { maxRequests: 60, windowMs: HOUR_MS },
  photoUpload: { maxRequests: 1000, windowMs: HOUR_MS },
  reviewReport: { maxRequests: 20, windowMs: HOUR_MS },
  modelReadiness: { maxRequests: 300, windowMs: HOUR_MS },
};

/** Returns the user ID, or a guest's IPv4 address or IPv6 /64 prefix (one subscriber's range). */
export function getClientKey(request: FastifyRequest): string {
  if (request.user) return request.user.id;
  const address = ipaddr.process(request.ip);
  return address.toByteArray().slice(0, 8).join('.');
}

/** Counts one request by `subject` and throws `rate_limited` once the window's limit is passed. */
export async function enforceRateLimit(
  database: Queryable,
  action: keyof typeof RATE_LIMITS,
  subject: string,
  now: Date,
): Promise<void> {
  const { maxRequests, windowMs } = RATE_LIMITS[action];
  const counter = await queryRow<{ requestCount: number; expiresAt: string }>(
    database,
    `INSERT INTO rate_limits AS counter (subject_hash, action, request_count, expires_at)
     VALUES ($1, $2, 1, $4)
     ON CONFLICT (subject_hash, action) DO UPDATE SET
       request_count = CASE WHEN counter.expires_at > $3 THEN counter.request_count + 1 ELSE 1 END,
       expires_at = CASE WHEN counter.expires_at > $3 THEN counter.expires_at ELSE $4 END
     RETURNING request_count, expires_at`,
    [hash('sha256', subject), action, now, addMilliseconds(now, windowMs)],
  );
  if (counter.requestCount > maxRequests) {
    throw new ApiError(
      'rate_limited',
      `The ${action} limit of ${maxRequests} requests resets at ${counter.expiresAt}`,
    );
  }
}

export async function deleteRateLimits(database: Queryable, subjects: string[]): Promise<void> {
  const subjectHashes = subjects.map((subject) => hash('sha256', subject));
  await queryRows(database, 'DELETE FROM rate_limits WHERE subject_hash = ANY($1)', [
    subjectHashes,
  ]);
}
