import { calculateQuota, type Quota } from '@kikicho/domain';
import type pg from 'pg';
import { type Queryable, queryOptionalRow, queryRow, queryRows } from '../database/query';

type QuotaCounts = Pick<Quota, 'used' | 'earned'>;

export async function getQuota(database: Queryable, userId: string, month: string): Promise<Quota> {
  const counts = await queryOptionalRow<QuotaCounts>(
    database,
    'SELECT used, earned FROM scan_quotas WHERE user_id = $1 AND month = $2',
    [userId, month],
  );
  return calculateQuota(month, counts?.used ?? 0, counts?.earned ?? 0);
}

/** Creates the month's row if needed and holds its lock until `transaction` ends. */
export async function lockQuota(
  transaction: pg.PoolClient,
  userId: string,
  month: string,
): Promise<Quota> {
  const { used, earned } = await queryRow<QuotaCounts>(
    transaction,
    `INSERT INTO scan_quotas (user_id, month) VALUES ($1, $2)
     ON CONFLICT (user_id, month) DO UPDATE SET used = scan_quotas.used RETURNING used, earned`,
    [userId, month],
  );
  return calculateQuota(month, used, earned);
}

/** Requires the lock from `lockQuota`. */
export async function saveQuota(
  transaction: pg.PoolClient,
  userId: string,
  { month, used, earned }: Omit<Quota, 'remaining'>,
): Promise<void> {
  await queryRows(
    transaction,
    'UPDATE scan_quotas SET used = $3, earned = $4 WHERE user_id = $1 AND month = $2',
    [userId, month, used, earned],
  );
}
