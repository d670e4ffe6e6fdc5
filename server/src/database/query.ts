import type pg from 'pg';

/** The pool, or a client inside a transaction. */
export type Queryable = pg.Pool | pg.PoolClient;

const statementNames = new Map<string, string>();

function getStatementName(sql: string): string {
  const name = statementNames.get(sql) ?? `statement_${statementNames.size}`;
  statementNames.set(sql, name);
  return name;
}

const toCamelCase = (name: string) =>
  name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
export const toSnakeCase = (name: string) =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** Runs `sql` as a prepared statement and returns its rows with camelCase keys. */
export async function queryRows<Row>(
  database: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const result = await database.query<unknown[]>({
    name: getStatementName(sql),
    text: sql,
    values,
    rowMode: 'array',
  });
  const keys = result.fields.map((field) => toCamelCase(field.name));
  return result.rows.map((columns) => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => (row[key] = columns[index]));
    return row as Row;
  });
}

export async function queryOptionalRow<Row>(
  database: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(database, sql, values);
  return row;
}

export async function queryRow<Row>(
  database: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, sql, values);
  if (!row) throw new Error(`Query returned no row: ${sql}`);
  return row;
}

/**
 * Inserts or updates `rows` in one statement. The first row's camelCase keys name the columns,
 * so `table`, `keyColumns` and the keys must come from code or a schema, never from raw input.
 */
export async function upsertRows(
  database: Queryable,
  table: string,
  keyColumns: string[],
  rows: object[],
): Promise<void> {
  if (!rows[0]) return;
  const keys = Object.keys(rows[0]).sort();
  const columns = keys.map(toSnakeCase);
  const columnByKey = new Map(keys.map((key, index) => [key, columns[index]]));
  const snakeCaseRows = rows.map((row) =>
    Object.fromEntries(Object.entries(row).map(([key, value]) => [columnByKey.get(key), value])),
  );
  await queryRows(
    database,
    `INSERT INTO ${table} (${columns.join()})
     SELECT ${columns.join()} FROM jsonb_populate_recordset(NULL::${table}, $1)
     ON CONFLICT (${keyColumns.join()})
     DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`,
    [JSON.stringify(snakeCaseRows)],
  );
}
