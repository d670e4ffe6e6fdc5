import { hash, randomBytes } from 'node:crypto';
import type { User } from '@kikicho/domain';
import { type Queryable, queryOptionalRow, queryRows } from '../database/query';
import { USER_COLUMNS } from './users';

/** Returns the token. Only its hash is stored. */
export async function createSession(
  database: Queryable,
  userId: string,
  expiresAt?: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await queryRows(
    database,
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [hash('sha256', token), userId, expiresAt],
  );
  return token;
}

export function findSessionUser(
  database: Queryable,
  token: string,
  now: Date,
): Promise<User | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${USER_COLUMNS} FROM sessions JOIN users ON users.id = user_id
     WHERE token_hash = $1 AND (expires_at IS NULL OR expires_at > $2)`,
    [hash('sha256', token), now],
  );
}

export async function deleteSession(database: Queryable, token: string): Promise<void> {
  await queryRows(database, 'DELETE FROM sessions WHERE token_hash = $1', [hash('sha256', token)]);
}
