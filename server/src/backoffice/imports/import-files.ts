import type { CsvEncoding } from '../../catalog/csv';
import { type Queryable, queryOptionalRow, queryRow } from '../../database/query';
import { addMilliseconds, DAY_MS } from '../../time';

const IMPORT_FILE_LIFETIME_MS = DAY_MS;

export interface ImportFile {
  id: string;
  name: string;
  encoding: CsvEncoding;
  bytes: Buffer;
}

interface ImportOwner {
  userId: string;
  section: string;
}

/** Returns the new file's ID. */
export async function saveImportFile(
  database: Queryable,
  { userId, section }: ImportOwner,
  { name, encoding, bytes }: Omit<ImportFile, 'id'>,
  now: Date,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    `INSERT INTO import_files (expires_at, user_id, section, name, encoding, bytes)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [addMilliseconds(now, IMPORT_FILE_LIFETIME_MS), userId, section, name, encoding, bytes],
  );
  return id;
}

export function findImportFile(
  database: Queryable,
  { userId, section }: ImportOwner,
  id: string,
  now: Date,
): Promise<ImportFile | undefined> {
  return queryOptionalRow(
    database,
    `SELECT id, name, encoding, bytes FROM import_files
     WHERE id = $1 AND user_id = $2 AND section = $3 AND expires_at > $4`,
    [id, userId, section, now],
  );
}
