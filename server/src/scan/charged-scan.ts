import { ApiError, type LabelReading } from '@kikicho/domain';
import type pg from 'pg';
import { lockUser } from '../auth/users';
import { runTransaction } from '../database/pool';
import type { ServerDependencies } from '../dependencies';
import { lockQuota, saveQuota } from '../quota/queries';
import {
  countOtherReservations,
  deleteReservation,
  findStoredReading,
  saveScan,
  type Scan,
} from './queries';

type UserScan = Scan & { userId: string };

async function lockScanState(transaction: pg.PoolClient, scan: UserScan) {
  await lockUser(transaction, scan.userId);
  const quota = await lockQuota(transaction, scan.userId, scan.month);
  return { quota, storedReading: await findStoredReading(transaction, scan) };
}

/** Returns the stored reading instead of reserving if the scan has already been charged. */
function reserveScan(pool: pg.Pool, scan: UserScan, now: Date): Promise<LabelReading | null> {
  return runTransaction(pool, async (transaction) => {
    const { quota, storedReading } = await lockScanState(transaction, scan);
    if (storedReading) return storedReading;
    if (quota.remaining <= (await countOtherReservations(transaction, scan, now))) {
      throw new ApiError('quota_exhausted', `No scans remain for ${scan.month}`);
    }
    await saveScan(transaction, scan, null, now);
    return null;
  });
}

function settleScan(
  pool: pg.Pool,
  scan: UserScan,
  reading: LabelReading,
  now: Date,
): Promise<LabelReading> {
  return runTransaction(pool, async (transaction) => {
    const { quota, storedReading } = await lockScanState(transaction, scan);
    if (storedReading) return storedReading;
    await saveScan(transaction, scan, reading, now);
    // Zero only if this reservation lapsed and another scan used it. The quota never goes negative.
    if (quota.remaining > 0)
      await saveQuota(transaction, scan.userId, { ...quota, used: quota.used + 1 });
    return reading;
  });
}

/** Reserves a scan, runs `readLabel` outside any transaction, and charges only if it resolves. */
export async function runChargedScan(
  { pool, clock }: ServerDependencies,
  scan: UserScan,
  readLabel: () => Promise<LabelReading>,
): Promise<LabelReading> {
  const storedReading = await reserveScan(pool, scan, clock.now());
  if (storedReading) return storedReading;
  try {
    return await settleScan(pool, scan, await readLabel(), clock.now());
  } catch (error) {
    await deleteReservation(pool, scan);
    throw error;
  }
}
