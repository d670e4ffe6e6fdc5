import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

// Where Debian's and Homebrew's builds of psql look for the server's socket.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Returns the URL of `databaseName` on DATABASE_URL's server, or on the one psql would find. */
export function getLocalDatabaseUrl(databaseName: string): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const defaults = new URLSearchParams({
    host: PGHOST ?? socketDirectory ?? 'localhost',
    port: PGPORT,
    user: PGUSER,
  });
  const url = new URL(DATABASE_URL || `postgresql:///?${defaults}`);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runAdminQuery(sql: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(getLocalDatabaseUrl('postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/kikicho_dev.`,
    );
  });
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseName: string): Promise<void> {
  const existing = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (existing.rowCount) return;
  await runAdminQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
  );
}

export async function createTemporaryDatabase() {
  const name = `kikicho_test_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(name);
  return {
    name,
    url: getLocalDatabaseUrl(name),
    drop: () => runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
