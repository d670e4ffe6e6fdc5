import { hash, randomInt } from 'node:crypto';
import { ApiError, type Locale, type User } from '@kikicho/domain';
import type { FastifyRequest } from 'fastify';
import { queryOptionalRow, upsertRows } from '../database/query';
import type { ServerDependencies } from '../dependencies';
import { enforceRateLimit, getClientKey } from '../http/rate-limit';
import { addMilliseconds, MINUTE_MS } from '../time';
import { buildSignInMail } from './sign-in-mail';
import { findOrCreateUser } from './users';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;

const hashCode = (email: string, code: string) => hash('sha256', `${email}:${code}`);

/** Mails a new code, which replaces any earlier one for `email`. */
export async function sendSignInCode(
  { pool, mailer, clock }: ServerDependencies,
  request: FastifyRequest,
  { email, locale }: { email: string; locale: Locale },
): Promise<void> {
  const now = clock.now();
  await enforceRateLimit(pool, 'signInCodePerClient', getClientKey(request), now);
  await enforceRateLimit(pool, 'signInCodePerEmail', email, now);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = addMilliseconds(now, CODE_LIFETIME_MS);
  const row = { email, locale, codeHash: hashCode(email, code), attemptCount: 0, expiresAt };
  await upsertRows(pool, 'sign_in_codes', ['email'], [row]);
  try {
    await mailer.sendMail(buildSignInMail(email, code, locale));
  } catch (error) {
    request.log.error({ err: error }, 'SMTP delivery failed');
    throw new ApiError('mail_failed', 'The SMTP server did not accept the message');
  }
}

/** Consumes the code and returns its user, creating the account on first sign-in. */
export async function redeemSignInCode(
  { pool, clock }: ServerDependencies,
  { email, code }: { email: string; code: string },
): Promise<User> {
  const now = clock.now();
  await enforceRateLimit(pool, 'signInAttempt', email, now);

  // Counting before comparing keeps concurrent guesses within the limit.
  const attempt = await queryOptionalRow(
    pool,
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND expires_at > $2 AND attempt_count < $3 RETURNING attempt_count`,
    [email, now, MAX_ATTEMPTS_PER_CODE],
  );
  const invalidCodeError = new ApiError('invalid_code', 'The code is incorrect or has expired');
  if (!attempt) throw invalidCodeError;

  const redeemed = await queryOptionalRow<{ locale: Locale }>(
    pool,
    'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 RETURNING locale',
    [email, hashCode(email, code)],
  );
  if (!redeemed) throw invalidCodeError;
  return findOrCreateUser(pool, email, redeemed.locale);
}
