import { ENDPOINTS, type Locale, type User } from '@kikicho/domain';
import { createApiClient } from '../api/api-client';
import type { TokenStore } from '../device/adapters';
import type { ChangeTopic, LocalDatabase } from '../store/database';
import { eraseOwnerData, moveGuestData } from '../store/ownership';
import { deleteUnusedPhotoFiles } from '../store/photos';
import { saveDeviceSettings, writeDeviceSettings } from '../store/settings';
import type { SessionStore } from './session-store';

const OWNER_TOPICS: ChangeTopic[] = ['records', 'drafts', 'settings'];

interface AccountDependencies {
  apiUrl: string;
  database: LocalDatabase;
  tokenStore: TokenStore;
  sessionStore: SessionStore;
}

export function createAccountService({
  apiUrl,
  database,
  tokenStore,
  sessionStore,
}: AccountDependencies) {
  const guestApi = createApiClient({ apiUrl });

  async function requestSignInCode(email: string, locale: Locale): Promise<void> {
    await guestApi.sendRequest(ENDPOINTS.requestSignInCode, { body: { email, locale } });
  }

  async function signIn(email: string, code: string): Promise<User> {
    const { token, user } = await guestApi.sendRequest(ENDPOINTS.createSession, {
      body: { email, code },
    });
    // In this order, a crash between the steps can never pair one account with another's token.
    await tokenStore.deleteToken();
    await database.runTransaction(OWNER_TOPICS, async (transaction) => {
      await moveGuestData(transaction, user.id);
      await writeDeviceSettings(transaction, { user, isOnboarded: true });
    });
    sessionStore.setCredentials(user.id, token);
    await tokenStore.writeToken(token);
    return user;
  }

  async function clearCredentials(): Promise<void> {
    await saveDeviceSettings(database, { user: null });
    sessionStore.setCredentials(null, null);
    await tokenStore.deleteToken();
  }

  /** Keeps the account's rows on the device, so that unsynced ones upload at its next sign-in. */
  async function signOut(): Promise<void> {
    const { api } = sessionStore.getSession();
    await clearCredentials();
    // Signing out must work offline, and the device has already discarded the token.
    api.sendRequest(ENDPOINTS.deleteSession).catch(() => undefined);
  }

  async function updateAccount(
    changes: Partial<Pick<User, 'displayName' | 'locale'>>,
  ): Promise<void> {
    const session = sessionStore.getSession();
    const user = await session.api.sendRequest(ENDPOINTS.updateAccount, { body: changes });
    if (session !== sessionStore.getSession()) return;
    await saveDeviceSettings(database, { user });
  }

  async function eraseLocalData(owner: string | null): Promise<void> {
    await database.runTransaction(OWNER_TOPICS, (transaction) =>
      eraseOwnerData(transaction, owner),
    );
    await deleteUnusedPhotoFiles(sessionStore.getSession().journal);
  }

  async function deleteAccount(): Promise<void> {
    const { api, journal } = sessionStore.getSession();
    await api.sendRequest(ENDPOINTS.deleteAccount);
    await clearCredentials();
    await eraseLocalData(journal.owner);
  }

  return {
    requestSignInCode,
    signIn,
    signOut,
    updateAccount,
    deleteAccount,
    deleteLocalData: () => eraseLocalData(null),
  };
}
