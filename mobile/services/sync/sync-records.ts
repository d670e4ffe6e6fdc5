import { ENDPOINTS, MAX_SYNC_BATCH_SIZE, type SyncRecord } from '@kikicho/domain';
import type { ApiClient } from '../api/api-client';
import type { Journal } from '../store/journal';
import { saveServerQuota } from '../store/quota';
import {
  readDeviceSetting,
  readOwnerSetting,
  writeDeviceSettings,
  writeOwnerSettings,
} from '../store/settings';
import { applyServerRecords } from './apply-response';
import { correctClock } from './clock-correction';
import { listPushableRecords } from './pending-records';

/** Makes one sync request and stores its page and cursor atomically. Returns true if more pages remain. */
async function exchangeRecords(
  journal: Journal,
  api: ApiClient,
  records: SyncRecord[],
): Promise<boolean> {
  const { database, owner } = journal;
  const cursor = await readOwnerSetting(database, owner, 'syncCursor');
  const response = await api.sendRequest(ENDPOINTS.syncRecords, {
    body: { cursor: cursor ?? 0, records },
  });
  const times = {
    serverTimeMs: Date.parse(response.serverTime),
    deviceTimeMs: journal.getDeviceTime(),
  };
  const hasRecordChanges = records.length > 0 || response.records.length > 0;

  await database.runTransaction(
    hasRecordChanges ? ['records', 'settings'] : ['settings'],
    async (transaction) => {
      const currentUser = await readDeviceSetting(transaction, 'user');
      if (
        currentUser?.id !== owner ||
        cursor !== (await readOwnerSetting(transaction, owner, 'syncCursor'))
      ) {
        throw new Error('The account or sync cursor changed while the request was in flight');
      }
      await correctClock(transaction, owner, times);
      if (hasRecordChanges) await applyServerRecords(transaction, owner, records, response);
      await writeOwnerSettings(transaction, owner, { syncCursor: response.cursor });
      await writeDeviceSettings(transaction, { user: response.user });
      await saveServerQuota(transaction, owner, response.quota);
    },
  );
  return response.hasMore;
}

/** Syncs until nothing is left to push or pull. Calls for one journal must not overlap. */
export async function syncRecords(journal: Journal, api: ApiClient): Promise<void> {
  // The first request pushes nothing: it measures the clock offset before any timestamp is sent.
  let batch: SyncRecord[] = [];
  let hasMore = true;
  while (hasMore || batch.length > 0) {
    hasMore = await exchangeRecords(journal, api, batch);
    batch = await listPushableRecords(journal, MAX_SYNC_BATCH_SIZE);
  }
}
