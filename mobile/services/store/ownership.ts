import type { Queryable } from './database';
import { GUEST_OWNER } from './journal';
import { CATALOG_OWNER } from './sake-index';
import { DEVICE_OWNER } from './settings';

const OWNED_TABLES = ['records', 'sake', 'drafts', 'readiness', 'settings'];

/** Guest records are all pending, so the next sync uploads them and resumes if it is interrupted. */
export async function moveGuestData(transaction: Queryable, userId: string): Promise<void> {
  for (const table of OWNED_TABLES) {
    await transaction.queryRows(`UPDATE OR REPLACE ${table} SET owner = ? WHERE owner = ?`, [
      userId,
      GUEST_OWNER,
    ]);
  }
}

/**
 * Removes the rows of `owner`, or of every owner when it is null, along with the sync cursor.
 * It writes no tombstones, and keeps the catalog, device settings and the guest quota.
 */
export async function eraseOwnerData(transaction: Queryable, owner: string | null): Promise<void> {
  for (const table of OWNED_TABLES) {
    await transaction.queryRows(
      `DELETE FROM ${table} WHERE owner = coalesce(?, owner) AND owner NOT IN (?, ?)`,
      [owner, CATALOG_OWNER, DEVICE_OWNER],
    );
  }
  await transaction.queryRows('DELETE FROM sake_keys WHERE sake_id NOT IN (SELECT id FROM sake)');
}
