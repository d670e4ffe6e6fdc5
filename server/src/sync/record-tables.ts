import { type RecordKind, type SyncRecord, syncRecordSchema } from '@kikicho/domain';
import { type Queryable, queryRows, toSnakeCase, upsertRows } from '../database/query';

const TABLE_BY_KIND: Record<RecordKind, string> = {
  sake: 'user_sake',
  bottle: 'bottles',
  tasting: 'tastings',
  wish: 'wishes',
  photo: 'photos',
};

// Each field of a record's schema is a column of its table.
const RECORD_TABLES = syncRecordSchema.options.map(({ shape: { kind, ...fields } }) => ({
  kind: kind.value,
  name: TABLE_BY_KIND[kind.value],
  selectList: `'${kind.value}' AS kind, ${Object.keys(fields).map(toSnakeCase).join()}`,
}));

export type VersionedRecord = SyncRecord & { revision: number };

export function getRecordKey({ kind, id }: SyncRecord): string {
  return `${kind}:${id}`;
}

/** Returns the user's stored versions of `records`. */
export async function findStoredRecords(
  database: Queryable,
  userId: string,
  records: SyncRecord[],
): Promise<SyncRecord[]> {
  const storedRecords: SyncRecord[] = [];
  for (const table of RECORD_TABLES) {
    const ids = records.filter(({ kind }) => kind === table.kind).map(({ id }) => id);
    if (ids.length === 0) continue;
    const sql = `SELECT ${table.selectList} FROM ${table.name} WHERE user_id = $1 AND id = ANY($2)`;
    storedRecords.push(...(await queryRows<SyncRecord>(database, sql, [userId, ids])));
  }
  return storedRecords;
}

/** Returns records with a revision in (`afterRevision`, `lastRevision`]. */
export async function findChangedRecords(
  database: Queryable,
  userId: string,
  afterRevision: number,
  lastRevision: number,
): Promise<SyncRecord[]> {
  const changedRecords: SyncRecord[] = [];
  for (const table of RECORD_TABLES) {
    const sql = `SELECT ${table.selectList} FROM ${table.name}
                 WHERE user_id = $1 AND revision > $2 AND revision <= $3`;
    changedRecords.push(
      ...(await queryRows<SyncRecord>(database, sql, [userId, afterRevision, lastRevision])),
    );
  }
  return changedRecords;
}

export async function saveRecords(
  database: Queryable,
  userId: string,
  records: VersionedRecord[],
): Promise<void> {
  for (const table of RECORD_TABLES) {
    const rows = records
      .filter(({ kind }) => kind === table.kind)
      .map(({ kind, ...columns }) => ({ ...columns, userId }));
    await upsertRows(database, table.name, ['user_id', 'id'], rows);
  }
}
