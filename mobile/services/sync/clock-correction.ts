import { clampTimestamps, type SyncRecord } from '@kikicho/domain';
import { type Queryable, queryBodies } from '../store/database';
import { readDeviceSetting, writeDeviceSettings } from '../store/settings';
import { PENDING_CONDITION } from '../store/record-rows';

// An edit made while a response is in transit is slightly later than that response's server time.
const FUTURE_TOLERANCE_MS = 30_000;

/**
 * Stores the new clock offset, and moves pending edits made under a fast clock back to when they
 * really happened. Otherwise they would beat later edits from other devices.
 */
export async function correctClock(
  transaction: Queryable,
  owner: string,
  { serverTimeMs, deviceTimeMs }: { serverTimeMs: number; deviceTimeMs: number },
): Promise<void> {
  const clockOffsetMs = serverTimeMs - deviceTimeMs;
  const correctionMs =
    clockOffsetMs - ((await readDeviceSetting(transaction, 'clockOffsetMs')) ?? 0);
  await writeDeviceSettings(transaction, { clockOffsetMs });

  const futureRecords = await queryBodies<SyncRecord>(
    transaction,
    `SELECT body FROM records WHERE owner = ? AND ${PENDING_CONDITION} AND body ->> 'updatedAt' > ?`,
    [owner, new Date(serverTimeMs + FUTURE_TOLERANCE_MS).toISOString()],
  );
  function correctTimestamp(timestamp: string): string {
    if (Date.parse(timestamp) <= serverTimeMs) return timestamp;
    return new Date(Math.min(serverTimeMs, Date.parse(timestamp) + correctionMs)).toISOString();
  }
  for (const record of futureRecords) {
    const corrected = {
      ...clampTimestamps(record, correctTimestamp(record.updatedAt)),
      createdAt: correctTimestamp(record.createdAt),
    };
    await transaction.queryRows('UPDATE records SET body = ? WHERE id = ? AND owner = ?', [
      JSON.stringify(corrected),
      record.id,
      owner,
    ]);
  }
}
