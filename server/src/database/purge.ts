import { type Queryable, queryRows } from './query';

const EXPIRING_TABLES = ['sign_in_codes', 'sessions', 'rate_limits', 'scans', 'import_files'];

export async function purgeExpiredRows(database: Queryable, now: Date): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await queryRows(database, `DELETE FROM ${table} WHERE expires_at <= $1`, [now]);
  }
}
