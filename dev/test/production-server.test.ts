import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createTestClient, signIn } from '@kikicho/server/test/support/api-client';
import { drawLabel } from '@kikicho/server/test/support/draw-label';
import { createTemporaryDatabase } from '@kikicho/server/test/support/local-postgres';
import { buildRecord } from '@kikicho/server/test/support/records';
import { afterAll, expect, it, vi } from 'vitest';
import { startMailbox } from '../server/mailbox';

const database = await createTemporaryDatabase();
const mailbox = await startMailbox();
const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
  env: {
    ...process.env,
    DATABASE_URL: database.url,
    ...mailbox.settings,
    PORT: '0',
    LOG_LEVEL: 'debug',
    TRUST_PROXY: '127.0.0.1',
  },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const exited = once(serverProcess, 'exit');
let logOutput = '';
serverProcess.stdout.on('data', (chunk) => (logOutput += chunk));

const waitForLog = (pattern) =>
  vi.waitUntil(() => pattern.exec(logOutput), { timeout: 100_000, interval: 10 });
const [url] = await waitForLog(/http:\/\/127\.0\.0\.1:\d+/);
const client = await signIn({ url, getSignInCode: mailbox.getSignInCode });

afterAll(async () => {
  serverProcess.kill();
  await Promise.all([mailbox.close(), database.drop()]);
});

it('starts with the starter catalog and none of the fixtures', async () => {
  expect((await client.getJson('/catalog')).sake.length).toBeGreaterThan(50);
  expect((await client.getJson('/picks')).picks).toEqual([]);
  for (const path of ['/shops', '/bars', '/reviews'])
    expect(await client.getJson(path)).toEqual([]);
});

it('takes the client address from a trusted proxy', async () => {
  await createTestClient(url, undefined, { 'x-forwarded-for': '127.0.0.9' }).getJson('/health');
  await expect.poll(() => logOutput).toContain('"remoteAddress":"127.0.0.9"');
});

it('logs no token, sign-in code, address or note', async () => {
  await client.syncRecords([buildRecord('tasting', { notes: 'private note' })]);
  await waitForLog(/"\/sync"[^]*request completed/);
  for (const secret of [
    client.token,
    client.user.email,
    `"${mailbox.getSignInCode(client.user.email)}"`,
    'private note',
  ]) {
    expect(logOutput).not.toContain(secret);
  }
});

// Runs last, because it stops the server.
it('finishes a scan in progress on SIGTERM, then exits', async () => {
  const response = client.scanLabel(await drawLabel({ brand: '八海山', grade: '純米吟醸' }));
  await waitForLog(/"\/scan/);
  serverProcess.kill('SIGTERM');
  expect(await response).toMatchObject({
    status: 200,
    body: { brand: '八海山', quota: { remaining: 9 } },
  });
  expect(await exited).toEqual([0, null]);
});
