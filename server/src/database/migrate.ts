import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** Applies up to `count` pending migrations, under a lock that other processes wait for. */
export async function migrateDatabase(databaseUrl: string, count = Infinity): Promise<void> {
  await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    direction: 'up',
    count,
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
}
