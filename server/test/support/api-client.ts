import { randomUUID } from 'node:crypto';
import type { User } from '@kikicho/domain';
import type { MailMessage } from '../../src/auth/mailer';

/** A minimal HTTP client that returns error responses instead of throwing. */
export function createTestClient(
  baseUrl: string,
  token?: string,
  extraHeaders: Record<string, string> = {},
) {
  async function sendRequest(method: string, path: string, payload?: unknown) {
    const isImage = payload instanceof Uint8Array;
    const response = await fetch(baseUrl + path, {
      method,
      body: isImage ? new Uint8Array(payload) : JSON.stringify(payload),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(payload !== undefined && {
          'content-type': isImage ? 'image/jpeg' : 'application/json',
        }),
        ...extraHeaders,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: isJson ? JSON.parse(bytes.toString()) : bytes };
  }

  return {
    sendRequest,
    getJson: async (path: string) => (await sendRequest('GET', path)).body,
    syncRecords: async (records: unknown[] = [], cursor = 0) =>
      (await sendRequest('POST', '/sync', { cursor, records })).body,
    scanLabel: (photo: Uint8Array, query: Record<string, string> = {}) =>
      sendRequest(
        'POST',
        `/scan?${new URLSearchParams({ scanId: randomUUID(), ...query })}`,
        photo,
      ),
  };
}

export function findSignInCode(messages: MailMessage[], email: string): string | undefined {
  return messages.findLast((message) => message.to === email)?.text.match(/\d{6}/)?.[0];
}

export interface SignInTarget {
  url: string;
  getSignInCode(email: string): string | undefined | Promise<string | undefined>;
}

/** Signs in through the real routes and returns a client for that account. */
export async function signIn(server: SignInTarget, email = `${randomUUID()}@example.test`) {
  const guest = createTestClient(server.url);
  await guest.sendRequest('POST', '/auth/code', { email, locale: 'en' });
  const { status, body } = await guest.sendRequest('POST', '/auth/session', {
    email,
    code: await server.getSignInCode(email),
  });
  if (status !== 200) throw new Error(`Sign-in of ${email} failed with status ${status}`);
  const { token, user } = body as { token: string; user: User };
  return { ...createTestClient(server.url, token), token, user };
}
