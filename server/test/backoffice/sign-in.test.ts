import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { setCuratorRole } from '../../src/auth/users';
import { SESSION_LIFETIME_MS } from '../../src/backoffice/auth/curator-session';
import { setUpTestServer } from '../support/set-up-test-server';
import { createBackofficeClient, signInCurator, submitSignIn } from './curator-client';

const server = await setUpTestServer();
const guest = createBackofficeClient(server.url);

async function createCuratorEmail() {
  const email = `${randomUUID()}@example.test`;
  await setCuratorRole(server.pool, email, true);
  return email;
}

it('sets an HttpOnly SameSite cookie for the back office only', async () => {
  const { cookie } = await submitSignIn(server, await createCuratorEmail());
  expect(cookie).toMatch(/^kikicho_session=[\w-]{43}; Path=\/backoffice; HttpOnly; SameSite=Lax$/);
});

it('marks the cookie Secure behind a TLS proxy', async () => {
  const headers = { origin: 'https://kikicho.example.test', 'sec-fetch-site': 'same-origin' };
  const { cookie } = await submitSignIn(server, await createCuratorEmail(), headers);
  expect(cookie).toContain('; Secure');
});

it('starts no session for a drinker with a correct code', async () => {
  expect(await submitSignIn(server, 'drinker@example.test')).toMatchObject({
    status: 403,
    cookie: '',
  });
});

it('rejects an incorrect code', async () => {
  const email = await createCuratorEmail();
  await guest.postForm('/backoffice/sign-in', { email });
  const code = server.getSignInCode(email) === '000000' ? '000001' : '000000';
  expect(await guest.postForm('/backoffice/session', { email, code })).toMatchObject({
    cookie: '',
    text: expect.stringContaining('incorrect or has expired'),
  });
});

it('keeps a malformed address in its field', async () => {
  const { html } = await guest.postForm('/backoffice/sign-in', { email: 'name.example.test' });
  expect(html).toMatch(/value="name\.example\.test".*id="email-error"/s);
});

it('says when the code could not be sent', async () => {
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('SMTP is unavailable'));
  const { text } = await guest.postForm('/backoffice/sign-in', { email: 'name@example.test' });
  expect(text).toContain('The code could not be sent');
});

it.each([
  ['/backoffice/bars?page=2', '/backoffice/bars?page=2'],
  ['//other.example.test/backoffice/', '/backoffice/sake'],
  ['/backoffice/\r\nx-header: 1', '/backoffice/sake'],
])('with returnTo %j, redirects to %s', async (returnTo, expectedLocation) => {
  const email = await createCuratorEmail();
  await guest.postForm('/backoffice/sign-in', { email });
  const path = `/backoffice/session?${new URLSearchParams({ returnTo })}`;
  const { location } = await guest.postForm(path, { email, code: server.getSignInCode(email) });
  expect(location).toBe(expectedLocation);
});

it('ends the session on sign-out', async () => {
  const curator = await signInCurator(server);
  await curator.postForm('/backoffice/sign-out');
  expect((await curator.getPage('/backoffice/sake')).location).toContain('/sign-in');
});

it('ends the session after its lifetime', async () => {
  const curator = await signInCurator(server);
  server.clock.advanceTime(SESSION_LIFETIME_MS);
  expect((await curator.getPage('/backoffice/sake')).location).toContain('/sign-in');
});
