import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { purgeExpiredRows } from '../src/database/purge';
import { DAY_MS, MINUTE_MS } from '../src/time';
import { signIn } from './support/api-client';
import { createSolidImage } from './support/photos';
import { buildRecord } from './support/records';
import { setUpTestServer } from './support/set-up-test-server';

const server = await setUpTestServer();

async function requestCode(email = `${randomUUID()}@example.test`, locale = 'en') {
  const { status } = await server.guest.sendRequest('POST', '/auth/code', { email, locale });
  return { status, email, code: server.getSignInCode(email) };
}

const submitCode = ({ email, code }) =>
  server.guest.sendRequest('POST', '/auth/session', { email, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

/** Returns the names of the tables that contain `text` in any column. */
async function findTablesContaining(text) {
  const tables = await server.pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const matches = [];
  for (const { tablename } of tables.rows) {
    const result = await server.pool.query(
      `SELECT FROM ${tablename} entry WHERE strpos(entry::text, $1) > 0`,
      [text],
    );
    if (result.rowCount) matches.push(tablename);
  }
  return matches;
}

describe('sign-in codes', () => {
  it('treats a differently typed address as the same account', async () => {
    const { user } = await signIn(server, 'name@example.test');
    await requestCode(' Name@Example.test ');
    const { body } = await submitCode({
      email: 'ＮＡＭＥ@example.test',
      code: server.getSignInCode(user.email),
    });
    expect(body.user.id).toBe(user.id);
  });

  it('accepts a code in full-width digits with spaces', async () => {
    const { email, code } = await requestCode();
    const fullWidthCode = [...code]
      .map((digit) => String.fromCharCode(0xff10 + Number(digit)))
      .join(' ');
    expect((await submitCode({ email, code: fullWidthCode })).status).toBe(200);
  });

  it('mails the code in the requested language', async () => {
    await requestCode(undefined, 'ko');
    expect(server.sentMail.at(-1).subject).toBe('키키초 로그인 코드');
  });

  it('refuses an address that would add a mail header', async () => {
    expect((await requestCode('a@example.test\r\nBcc: b@example.test')).status).toBe(400);
  });

  it('accepts a code once, even when submitted concurrently', async () => {
    const credentials = await requestCode();
    const responses = await Promise.all([1, 2, 3].map(() => submitCode(credentials)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it('expires a code after ten minutes', async () => {
    const credentials = await requestCode();
    server.clock.advanceTime(10 * MINUTE_MS);
    expect((await submitCode(credentials)).status).toBe(400);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('answers the right code after %i wrong ones with %i', async (wrongCount, expectedStatus) => {
    const { email, code } = await requestCode();
    for (let index = 0; index < wrongCount; index += 1)
      await submitCode({ email, code: getWrongCode(code) });
    expect((await submitCode({ email, code })).status).toBe(expectedStatus);
  });

  it('limits an address to five codes an hour', async () => {
    const { email } = await requestCode();
    for (let index = 0; index < 4; index += 1) await requestCode(email);
    expect((await requestCode(email)).status).toBe(429);
  });

  it('limits an address to thirty attempts a day across codes', async () => {
    const email = 'guessed@example.test';
    for (let index = 0; index < 30; index += 1) await submitCode({ email, code: '000000' });
    expect((await submitCode(await requestCode(email))).status).toBe(429);
  });

  it('reports an SMTP failure', async () => {
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('Connection refused'));
    expect((await requestCode()).status).toBe(502);
  });

  it('purges expired codes and rate limits but keeps app sessions', async () => {
    const client = await signIn(server);
    await requestCode();
    server.clock.advanceTime(2 * DAY_MS);
    await purgeExpiredRows(server.pool, server.clock.now());
    const { rowCount } = await server.pool.query(
      'SELECT FROM sign_in_codes UNION ALL SELECT FROM rate_limits',
    );
    expect(rowCount).toBe(0);
    expect((await client.sendRequest('GET', '/quota')).status).toBe(200);
  });
});

it('never stores a session token', async () => {
  const { token } = await signIn(server);
  expect(await findTablesContaining(token)).toEqual([]);
});

it('leaves nothing of a deleted account in any table', async () => {
  const client = await signIn(server);
  const photo = await createSolidImage().toBuffer();
  const sake = buildRecord('sake');
  await client.syncRecords([
    sake,
    buildRecord('tasting', { sakeId: sake.id, shared: true }),
    buildRecord('bottle', { updatedAt: '2999-01-01T00:00:00.000Z' }),
    buildRecord('wish'),
    buildRecord('photo'),
  ]);
  await client.scanLabel(photo);
  await client.sendRequest('PUT', `/photos/${randomUUID()}`, photo);
  const [review] = await client.getJson('/reviews');
  await client.sendRequest('POST', `/reviews/${review.id}/reports`);
  await requestCode(client.user.email);
  expect(await findTablesContaining(client.user.id)).toHaveLength(14);

  await client.sendRequest('DELETE', '/account');

  expect(await findTablesContaining(client.user.id)).toEqual([]);
  expect(await findTablesContaining(client.user.email)).toEqual([]);
});
