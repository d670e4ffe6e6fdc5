import { MAX_EARNED_SCANS_PER_MONTH, qualifiesForReward, type SyncRecord } from '@kikicho/domain';
import type pg from 'pg';
import { queryRows, upsertRows } from '../database/query';
import { lockQuota, saveQuota } from './queries';

/**
 * Adds a ledger entry for each record that qualifies for the first time. `rewardedTo` covers a
 * review that was shared and un-shared between two syncs: the app has already shown that scan.
 */
export async function grantRewards(
  transaction: pg.PoolClient,
  userId: string,
  month: string,
  records: SyncRecord[],
): Promise<void> {
  const qualifyingRecords = records
    .filter((record) => record.kind === 'bottle' || record.kind === 'tasting')
    .filter(qualifiesForReward);
  if (qualifyingRecords.length === 0) return;

  const quota = await lockQuota(transaction, userId, month);
  const existingEntries = await queryRows<{ kind: string; recordId: string }>(
    transaction,
    'SELECT kind, record_id FROM scan_rewards WHERE user_id = $1 AND record_id = ANY($2)',
    [userId, qualifyingRecords.map((record) => record.id)],
  );
  const ledgerKeys = new Set(existingEntries.map(({ kind, recordId }) => `${kind}:${recordId}`));

  let { earned } = quota;
  const newEntries = [];
  for (const { kind, id, rewardedTo } of qualifyingRecords) {
    if (ledgerKeys.has(`${kind}:${id}`)) continue;
    ledgerKeys.add(`${kind}:${id}`);
    const scanCount = rewardedTo !== 'device' && earned < MAX_EARNED_SCANS_PER_MONTH ? 1 : 0;
    earned += scanCount;
    newEntries.push({ userId, kind, recordId: id, month, scanCount });
  }
  await upsertRows(transaction, 'scan_rewards', ['user_id', 'record_id', 'kind'], newEntries);
  await saveQuota(transaction, userId, { ...quota, earned });
}
