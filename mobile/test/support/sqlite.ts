import initSqlJs from 'sql.js';
import type { SqliteConnection } from '@/services/store/database';

/** A real in-memory SQLite behind expo-sqlite's async interface. */
export async function openMemoryConnection(): Promise<SqliteConnection> {
  const database = new (await initSqlJs()).Database();
  return {
    execAsync: async (sql) => void database.exec(sql),
    async getAllAsync(sql, params) {
      const rows = [];
      database.each(
        sql,
        params,
        (row) => rows.push(row),
        () => undefined,
      );
      return rows;
    },
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
