import { expect, it } from 'vitest';
import { loadSessionStore } from '@/services/session/session-store';
import { saveDeviceSettings } from '@/services/store/settings';
import { createTestJournal } from './support/test-journal';

const failToRead = () => Promise.reject(new Error('Keystore key is missing'));

it.each([
  ['a token but an empty database', async () => 'token', null, 'guest'],
  ['an unreadable token and an empty database', failToRead, null, 'guest'],
  ['an unreadable token for a stored user', failToRead, { id: 'user' }, 'expired'],
  ['a token for a stored user', async () => 'token', { id: 'user' }, 'signed_in'],
])('restores the session from %s', async (_name, readToken, user, expectedStatus) => {
  const journal = await createTestJournal();
  await saveDeviceSettings(journal.database, { user });
  const sessionStore = await loadSessionStore('', { readToken }, journal);
  expect(sessionStore.getSession().status).toBe(expectedStatus);
});
