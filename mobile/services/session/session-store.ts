import { type ApiClient, createApiClient } from '../api/api-client';
import type { TokenStore } from '../device/adapters';
import { createEventEmitter } from '../event-emitter';
import { GUEST_OWNER, type Journal } from '../store/journal';
import { readDeviceSetting } from '../store/settings';

/** Immutable: a sign-in, sign-out or 401 response replaces the whole object. */
export interface Session {
  /** `expired` keeps the account's data on screen but has no token to sync with. */
  status: 'guest' | 'signed_in' | 'expired';
  journal: Journal;
  api: ApiClient;
}

export type SessionStore = Awaited<ReturnType<typeof loadSessionStore>>;

export async function loadSessionStore(
  apiUrl: string,
  tokenStore: TokenStore,
  storage: Omit<Journal, 'owner'>,
) {
  const changes = createEventEmitter();

  function buildSession(userId: string | null, token: string | null): Session {
    const accountStatus = token ? 'signed_in' : 'expired';
    const newSession: Session = {
      status: userId ? accountStatus : 'guest',
      journal: { ...storage, owner: userId ?? GUEST_OWNER },
      api: createApiClient({
        apiUrl,
        token,
        onUnauthorized() {
          if (token && session === newSession) setCredentials(userId, null);
        },
      }),
    };
    return newSession;
  }

  function setCredentials(userId: string | null, token: string | null): void {
    session = buildSession(userId, token);
    changes.emit();
  }

  // The iOS keychain outlives a reinstall, so a token counts only when the database has its user.
  // Reading throws when Android has restored the app's data without the keystore key.
  const user = await readDeviceSetting(storage.database, 'user');
  const storedToken = user ? await tokenStore.readToken().catch(() => null) : null;
  let session = buildSession(user?.id ?? null, storedToken);

  return { getSession: () => session, setCredentials, subscribe: changes.subscribe };
}
