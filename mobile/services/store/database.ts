import { createEventEmitter } from '../event-emitter';
import { createSerialQueue } from '../serial-queue';
import { MIGRATIONS } from './migrations';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the store uses. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** The database, or a transaction in progress. */
export interface Queryable {
  queryRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

/** What a transaction changed, so that only the affected screens reload. */
export type ChangeTopic = 'records' | 'catalog' | 'drafts' | 'settings';

export interface LocalDatabase extends Queryable {
  /** `task` must query through its argument: a query on the database would wait for it to end. */
  runTransaction<Result>(
    topics: ChangeTopic[],
    task: (transaction: Queryable) => Promise<Result>,
  ): Promise<Result>;
  subscribe(listener: (topics: ChangeTopic[]) => void): () => void;
}

async function applyMigrations(connection: SqliteConnection, migrations: string[]): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(`Database version ${version} is newer than the supported ${migrations.length}`);
  }
  for (const [index, sql] of migrations.entries()) {
    if (index < version) continue;
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${sql}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

export async function openLocalDatabase(
  connection: SqliteConnection,
  migrations = MIGRATIONS,
): Promise<LocalDatabase> {
  await applyMigrations(connection, migrations);
  // On one connection, any statement issued during a transaction joins it, so all access is queued.
  const enqueueTask = createSerialQueue();
  const changes = createEventEmitter<ChangeTopic[]>();
  const unqueued: Queryable = {
    queryRows: (sql, params = []) => connection.getAllAsync(sql, params),
  };

  async function runTransaction<Result>(
    topics: ChangeTopic[],
    task: (transaction: Queryable) => Promise<Result>,
  ) {
    let result!: Result;
    await enqueueTask(() =>
      connection.withTransactionAsync(async () => {
        result = await task(unqueued);
      }),
    );
    changes.emit(topics);
    return result;
  }

  return {
    runTransaction,
    queryRows: (sql, params) => enqueueTask(() => unqueued.queryRows(sql, params)),
    subscribe: changes.subscribe,
  };
}

/** Runs a query that selects a JSON column named `body`, and parses it. */
export async function queryBodies<Body>(
  database: Queryable,
  sql: string,
  params: SqlValue[] = [],
): Promise<Body[]> {
  const rows = await database.queryRows<{ body: string }>(sql, params);
  return rows.map((row) => JSON.parse(row.body) as Body);
}

/** `source` is a table name followed by an optional WHERE clause. */
export async function countRows(
  database: Queryable,
  source: string,
  params: SqlValue[] = [],
): Promise<number> {
  const [row] = await database.queryRows<{ count: number }>(
    `SELECT count(*) AS count FROM ${source}`,
    params,
  );
  return row?.count ?? 0;
}

/** Writes all rows in one statement, since each statement is a round trip to native code. */
export async function replaceRows(
  database: Queryable,
  table: string,
  rows: Record<string, unknown>[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  await database.queryRows(
    `REPLACE INTO ${table} (${columns.join()})
     SELECT ${columns.map((column) => `value ->> '${column}'`).join()} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}
