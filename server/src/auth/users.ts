import { ApiError, type Locale, type User } from '@kikicho/domain';
import type pg from 'pg';
import { runTransaction } from '../database/pool';
import { type Queryable, queryOptionalRow, queryRow, queryRows } from '../database/query';
import { deleteRateLimits } from '../http/rate-limit';

export const USER_COLUMNS = 'id, auth_subject, email, display_name, locale, created_at';

export function findOrCreateUser(
  database: Queryable,
  email: string,
  locale: Locale,
): Promise<User> {
  return queryRow(
    database,
    `INSERT INTO users (email, locale) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET locale = users.locale RETURNING ${USER_COLUMNS}`,
    [email, locale],
  );
}

export function updateUser(
  database: Queryable,
  userId: string,
  changes: Partial<Pick<User, 'displayName' | 'locale'>>,
): Promise<User> {
  return queryRow(
    database,
    `UPDATE users SET display_name = coalesce($2, display_name), locale = coalesce($3, locale)
     WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, changes.displayName, changes.locale],
  );
}

export async function setCuratorRole(
  database: Queryable,
  email: string,
  isCurator: boolean,
): Promise<void> {
  if (isCurator) await findOrCreateUser(database, email, 'en');
  await queryRows(database, 'UPDATE users SET is_curator = $2 WHERE email = $1', [
    email,
    isCurator,
  ]);
}

/** Serializes one user's writes. Take this lock before any other, to prevent deadlocks. */
export async function lockUser(
  transaction: pg.PoolClient,
  userId: string,
): Promise<{ revision: number }> {
  const row = await queryOptionalRow<{ revision: number }>(
    transaction,
    'SELECT revision FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [userId],
  );
  if (!row) throw new ApiError('unauthorized', 'The account has been deleted');
  return row;
}

export function deleteUser(pool: pg.Pool, user: User): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    await queryRows(transaction, 'DELETE FROM users WHERE id = $1', [user.id]);
    await queryRows(transaction, 'DELETE FROM sign_in_codes WHERE email = $1', [user.email]);
    await deleteRateLimits(transaction, [user.id, user.email]);
  });
}

export async function getUserRevision(database: Queryable, userId: string): Promise<number> {
  const row = await queryOptionalRow<{ revision: number }>(
    database,
    'SELECT revision FROM users WHERE id = $1',
    [userId],
  );
  return row?.revision ?? 0;
}
