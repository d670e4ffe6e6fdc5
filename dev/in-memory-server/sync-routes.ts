import {
  ENDPOINTS,
  mergeRecords,
  parseSyncBatch,
  qualifiesForReward,
  type SyncRecord,
} from '@kikicho/domain';
import { type Account, getQuota, type InMemoryPlugin } from './state';

function storeRecord(account: Account, record: SyncRecord): void {
  const stored = account.records.get(record.id);
  const merged = stored ? mergeRecords(stored, record) : record;
  if (merged === stored) return;
  account.records.set(record.id, merged);
  account.changeLog.push(record.id);
  if (merged.kind === 'tasting' && merged.shared && !account.shareTimestamps.has(record.id)) {
    account.shareTimestamps.set(record.id, new Date().toISOString());
  }
  if (!('rewardedTo' in merged) || merged.rewardedTo === 'device') return;
  if (qualifiesForReward(merged)) account.rewardedRecordIds.add(record.id);
}

export const syncRoutes: InMemoryPlugin = async (app, { state }) => {
  app.route({
    ...ENDPOINTS.getQuota,
    handler: async (request) => getQuota(state.requireAccount(request)),
  });

  app.route({
    ...ENDPOINTS.syncRecords,
    async handler(request) {
      const account = state.requireAccount(request);
      const { records, rejections } = parseSyncBatch(request.body.records, new Date());
      for (const record of records) storeRecord(account, record);
      const ids = new Set([
        ...account.changeLog.slice(request.body.cursor),
        ...records.map(({ id }) => id),
      ]);
      return {
        records: [...account.records.values()].filter(({ id }) => ids.has(id)),
        rejections,
        cursor: account.changeLog.length,
        hasMore: false,
        serverTime: new Date().toISOString(),
        quota: getQuota(account),
        user: account.user,
      };
    },
  });
};
