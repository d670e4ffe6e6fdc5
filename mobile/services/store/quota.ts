import { calculateQuota, getJapanMonth, type Quota } from '@kikicho/domain';
import { countRows, type Queryable } from './database';
import { getCorrectedTime, GUEST_OWNER, type Journal } from './journal';
import { PENDING_CONDITION } from './record-rows';
import { readOwnerSetting, writeOwnerSettings } from './settings';

export async function addGuestQuotaEvent(
  transaction: Queryable,
  kind: 'scan' | 'reward',
  id: string,
  month: string,
): Promise<void> {
  await transaction.queryRows(
    'INSERT OR IGNORE INTO guest_quota_events (id, kind, month) VALUES (?, ?, ?)',
    [id, kind, month],
  );
}

export function countPendingRewards({ database, owner }: Journal): Promise<number> {
  return countRows(
    database,
    `records WHERE owner = ? AND ${PENDING_CONDITION} AND reward_pending = 1`,
    [owner],
  );
}

/** For an account, this is the server's last count plus the rewards that are waiting to sync. */
export async function loadQuota(journal: Journal): Promise<Quota> {
  const { database, owner } = journal;
  const month = getJapanMonth(await getCorrectedTime(journal, database));
  if (owner === GUEST_OWNER) {
    const countEvents = (kind: string) =>
      countRows(database, 'guest_quota_events WHERE kind = ? AND month = ?', [kind, month]);
    return calculateQuota(month, await countEvents('scan'), await countEvents('reward'));
  }
  const stored = await readOwnerSetting(database, owner, 'quota');
  const quota = stored && stored.month >= month ? stored : calculateQuota(month, 0, 0);
  return calculateQuota(
    quota.month,
    quota.used,
    quota.earned + (await countPendingRewards(journal)),
  );
}

/** Counts only grow within a month, so a response that arrives out of order is ignored. */
export async function saveServerQuota(
  transaction: Queryable,
  owner: string,
  quota: Quota,
): Promise<void> {
  const stored = await readOwnerSetting(transaction, owner, 'quota');
  const isStale =
    stored?.month === quota.month && (stored.used > quota.used || stored.earned > quota.earned);
  if (!isStale) await writeOwnerSettings(transaction, owner, { quota });
}
