import { ApiError, type LabelReading } from '@kikicho/domain';
import { type Queryable, queryOptionalRow, queryRow, queryRows } from '../database/query';
import { addMilliseconds, DAY_MS } from '../time';

// Longer than the reader's 60-second timeout, so only a crashed scan's reservation expires.
const RESERVATION_LIFETIME_MS = 90_000;
const USER_READING_LIFETIME_MS = 366 * DAY_MS;
// A guest is charged on the device, by scanId, so reading a photo again is free anyway.
const GUEST_READING_LIFETIME_MS = 7 * DAY_MS;

export interface Scan {
  id: string;
  /** Undefined for a guest. */
  userId: string | undefined;
  backOf: string | undefined;
  photoHash: string;
  /** The quota month in which the scan started. */
  month: string;
}

interface StoredScan {
  id: string;
  backOf: string | null;
  photoHash: string;
  reading: LabelReading | null;
}

export function findScan(
  database: Queryable,
  userId: string | undefined,
  column: 'id' | 'back_of',
  scanId: string,
): Promise<StoredScan | undefined> {
  return queryOptionalRow(
    database,
    `SELECT id, back_of, photo_hash, reading FROM scans WHERE owner = $1 AND ${column} = $2`,
    [userId ?? 'guest', scanId],
  );
}

/** Returns the result of an earlier attempt at `scan`. Throws if its ID belongs to another scan. */
export async function findStoredReading(
  database: Queryable,
  scan: Scan,
): Promise<LabelReading | null> {
  const stored = await findScan(database, scan.userId, 'id', scan.id);
  if (!stored) return null;
  if (stored.photoHash !== scan.photoHash || stored.backOf !== (scan.backOf ?? null)) {
    throw new ApiError('scan_conflict', `scanId ${scan.id} was already used for another photo`);
  }
  return stored.reading;
}

/** Stores a reservation when `reading` is null. */
export async function saveScan(
  database: Queryable,
  scan: Scan,
  reading: LabelReading | null,
  now: Date,
): Promise<void> {
  const readingLifetimeMs = scan.userId ? USER_READING_LIFETIME_MS : GUEST_READING_LIFETIME_MS;
  const expiresAt = addMilliseconds(now, reading ? readingLifetimeMs : RESERVATION_LIFETIME_MS);
  await queryRows(
    database,
    `INSERT INTO scans (user_id, id, back_of, photo_hash, month, reading, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (owner, id) DO UPDATE SET month = $5, reading = $6, expires_at = $7
     WHERE scans.reading IS NULL`,
    [scan.userId, scan.id, scan.backOf, scan.photoHash, scan.month, reading, expiresAt],
  );
}

export async function countOtherReservations(
  database: Queryable,
  scan: Scan,
  now: Date,
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    `SELECT count(*) FROM scans
     WHERE user_id = $1 AND month = $2 AND id <> $3 AND reading IS NULL AND expires_at > $4`,
    [scan.userId, scan.month, scan.id, now],
  );
  return count;
}

export async function deleteReservation(database: Queryable, scan: Scan): Promise<void> {
  await queryRows(database, 'DELETE FROM scans WHERE owner = $1 AND id = $2 AND reading IS NULL', [
    scan.userId,
    scan.id,
  ]);
}
