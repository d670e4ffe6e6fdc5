import type { DeviceAdapters } from './device/adapters';
import { createAccountService } from './session/account-service';
import { loadSessionStore } from './session/session-store';
import { openLocalDatabase } from './store/database';
import { deleteUnusedPhotoFiles } from './store/photos';
import { requeueRejectedRecords } from './sync/pending-records';
import { createSyncService } from './sync/sync-service';

export type AppServices = Awaited<ReturnType<typeof createAppServices>>;

/** Opens the local store and restores the session. Makes no network request. */
export async function createAppServices(device: DeviceAdapters) {
  const { apiUrl, tokenStore, photoFiles, createId } = device;
  const database = await openLocalDatabase(await device.openConnection());
  const sessionStore = await loadSessionStore(apiUrl, tokenStore, {
    database,
    photoFiles,
    createId,
    getDeviceTime: () => Date.now(),
  });
  // Maintenance fails on a full disk, which must not keep the journal from opening.
  await requeueRejectedRecords(database).catch(console.warn);
  await deleteUnusedPhotoFiles(sessionStore.getSession().journal).catch(console.warn);
  return {
    device,
    database,
    sessionStore,
    account: createAccountService({ apiUrl, database, tokenStore, sessionStore }),
    sync: createSyncService(database, sessionStore),
  };
}
