import { randomUUID } from 'node:crypto';
import { createAccountService } from '@/services/session/account-service';
import { loadSessionStore } from '@/services/session/session-store';
import { syncRecords } from '@/services/sync/sync-records';
import { createTestJournal } from '@/test/support/test-journal';

/** The app's real store, session and sync code. It syncs only when a test calls `syncRecords`. */
export async function createTestDevice(server, clockSkewMs = 0) {
  const clock = { skewMs: clockSkewMs };
  const storage = await createTestJournal({
    getDeviceTime: () => server.clock.now().getTime() + clock.skewMs,
  });
  const tokenStore = { writeToken: async () => undefined, deleteToken: async () => undefined };
  const sessionStore = await loadSessionStore(server.url, tokenStore, storage);
  const account = createAccountService({
    apiUrl: server.url,
    database: storage.database,
    tokenStore,
    sessionStore,
  });

  return {
    clock,
    account,
    get session() {
      return sessionStore.getSession();
    },
    get journal() {
      return this.session.journal;
    },
    syncRecords(api = this.session.api) {
      return syncRecords(this.journal, api);
    },
    async signIn(email = `${randomUUID()}@example.test`) {
      await account.requestSignInCode(email, 'en');
      return account.signIn(email, server.getSignInCode(email));
    },
  };
}

/** Returns one device for each clock skew, all signed in to one new account. */
export async function createSignedInDevices(server, clockSkewsMs = [0, 0]) {
  const email = `${randomUUID()}@example.test`;
  const devices = await Promise.all(clockSkewsMs.map((skewMs) => createTestDevice(server, skewMs)));
  for (const device of devices) await device.signIn(email);
  return devices;
}

/** Runs `callback` after the server has handled the first push, before the device sees the response. */
export function interceptFirstPush(api, callback) {
  let hasIntercepted = false;
  return {
    async sendRequest(endpoint, options) {
      const response = await api.sendRequest(endpoint, options);
      if (!hasIntercepted && options.body.records.length > 0) {
        hasIntercepted = true;
        await callback();
      }
      return response;
    },
  };
}
