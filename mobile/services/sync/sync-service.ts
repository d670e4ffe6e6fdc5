import { createSerialQueue } from '../serial-queue';
import type { Session, SessionStore } from '../session/session-store';
import type { LocalDatabase } from '../store/database';
import { countUnsyncedRecords } from './pending-records';
import { createRetryingJob } from './retrying-job';
import { syncCatalog } from './sync-catalog';
import { downloadPhotos, uploadPhotos } from './sync-photos';
import { syncRecords } from './sync-records';

export type SyncService = ReturnType<typeof createSyncService>;

/** Decides when to sync. Records, photos and the catalog are separate jobs, so none delays another. */
export function createSyncService(database: LocalDatabase, sessionStore: SessionStore) {
  const enqueueRecordSync = createSerialQueue();
  const syncRecordsNow = ({ journal, api }: Session) =>
    enqueueRecordSync(() => syncRecords(journal, api));

  function createAccountJob(task: (session: Session) => Promise<void>) {
    return createRetryingJob(async () => {
      const session = sessionStore.getSession();
      if (session.status === 'signed_in') await task(session);
    });
  }

  const catalogJob = createRetryingJob(() => syncCatalog(database, sessionStore.getSession().api));
  const photoJob = createAccountJob(async (session) => {
    const { uploadCount } = await uploadPhotos(session.journal, session.api);
    if (uploadCount > 0) recordJob.requestRun();
    await downloadPhotos(session.journal, session.api);
  });
  const recordJob = createAccountJob(async (session) => {
    await syncRecordsNow(session);
    photoJob.requestRun();
  });

  async function syncPendingRecords(): Promise<void> {
    const { status, journal } = sessionStore.getSession();
    if (status !== 'signed_in') return;
    const { pendingCount } = await countUnsyncedRecords(journal);
    if (pendingCount > 0) recordJob.requestRun();
  }

  sessionStore.subscribe(recordJob.requestRun);
  database.subscribe((topics) => {
    if (topics.includes('records')) void syncPendingRecords();
  });

  return {
    syncRecordsNow,
    requestRecordSync: recordJob.requestRun,
    requestFullSync: () => {
      catalogJob.requestRun();
      recordJob.requestRun();
    },
    getStatus: recordJob.getStatus,
    subscribe: recordJob.subscribe,
  };
}
