import {
  type BottleStatus,
  normalizeSearchText,
  type RecordOfKind,
  type Sake,
  splitSearchTerms,
} from '@kikicho/domain';
import type { Queryable, SqlValue } from './database';
import type { Journal } from './journal';
import { findPhotoIds } from './photos';
import { findSake } from './sake-index';

export type EntryKind = 'tasting' | 'bottle' | 'wish';

export interface SakeWithPhoto {
  sake: Sake;
  /** The user's own label photo. */
  photoId: string | null;
}

export interface Entry<Kind extends EntryKind> extends SakeWithPhoto {
  record: RecordOfKind<Kind>;
  /** The server refused the record, so it exists only on this device. */
  isRejected: boolean;
}

export interface EntryFilter {
  id?: string;
  sakeId?: string;
  status?: BottleStatus;
  searchQuery?: string;
  limit?: number;
}

/** Adds the names of brands spelled `term`, so "dassai" finds a sake that was typed only as 獺祭. */
async function expandSearchTerm(database: Queryable, term: string): Promise<string[]> {
  const brands = await database.queryRows<{ name: string }>(
    "SELECT body ->> 'name' AS name FROM brands WHERE instr(search_text, ?) LIMIT 10",
    [`\n${term}\n`],
  );
  return [term, ...brands.map((brand) => `\n${normalizeSearchText(brand.name)}`)];
}

async function buildConditions(database: Queryable, filter: EntryFilter) {
  let sql = '';
  const params: SqlValue[] = [];
  const exactMatches = { 'records.id': filter.id, sake_id: filter.sakeId, status: filter.status };
  for (const [column, value] of Object.entries(exactMatches)) {
    if (value === undefined) continue;
    sql += ` AND ${column} = ?`;
    params.push(value);
  }
  for (const term of splitSearchTerms(filter.searchQuery ?? '')) {
    const spellings = await expandSearchTerm(database, term);
    sql += ` AND sake_id IN (SELECT id FROM sake WHERE ${spellings.map(() => 'instr(search_text, ?)').join(' OR ')})`;
    params.push(...spellings);
  }
  return { sql, params };
}

/** Returns records with their sake, newest first. A record appears once its sake has been synced. */
export async function listEntries<Kind extends EntryKind>(
  journal: Journal,
  kind: Kind,
  filter: EntryFilter = {},
): Promise<Entry<Kind>[]> {
  const { database, owner } = journal;
  const conditions = await buildConditions(database, filter);
  const rows = await database.queryRows<{
    record: string;
    sake: string;
    sake_id: string;
    sync_state: string;
  }>(
    `SELECT records.body AS record, sake.body AS sake, sake_id, sync_state
     FROM records JOIN sake ON sake.id = sake_id
     WHERE records.owner = ? AND kind = ? AND deleted = 0 ${conditions.sql}
     ORDER BY sort_key DESC LIMIT ?`,
    [owner, kind, ...conditions.params, filter.limit ?? -1],
  );
  const photoIds = await findPhotoIds(
    database,
    owner,
    rows.map((row) => row.sake_id),
  );
  return rows.map((row) => ({
    record: JSON.parse(row.record) as RecordOfKind<Kind>,
    sake: JSON.parse(row.sake) as Sake,
    photoId: photoIds.get(row.sake_id) ?? null,
    isRejected: row.sync_state === 'rejected',
  }));
}

export async function findEntry<Kind extends EntryKind>(
  journal: Journal,
  kind: Kind,
  id: string,
): Promise<Entry<Kind> | null> {
  const [entry] = await listEntries(journal, kind, { id });
  return entry ?? null;
}

export async function findSakeWithPhoto(
  { database, owner }: Journal,
  sakeId: string,
): Promise<SakeWithPhoto | null> {
  const sake = await findSake(database, owner, sakeId);
  return (
    sake && { sake, photoId: (await findPhotoIds(database, owner, [sakeId])).get(sakeId) ?? null }
  );
}
