import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, it, onTestFinished } from 'vitest';
import { MINUTE_MS } from '../src/time';
import { createTestClient, signIn } from './support/api-client';
import { setUpTestServer } from './support/set-up-test-server';

const server = await setUpTestServer();
const photo = Buffer.from('front');

async function startServerProcess(token) {
  const child = fork(
    new URL('support/stub-reader-process.ts', import.meta.url),
    [server.database.url, server.clock.now().toISOString()],
    { execArgv: ['--import', 'tsx'] },
  );
  onTestFinished(() => void child.kill('SIGKILL'));
  const [url] = await once(child, 'message');
  return { child, client: createTestClient(url, token) };
}

async function signInWithScansLeft(remaining) {
  const client = await signIn(server);
  for (let used = 0; used < 10 - remaining; used += 1) await client.scanLabel(photo);
  return client;
}

it('charges exactly 3 of 30 concurrent scans across two processes with 3 left', async () => {
  const user = await signInWithScansLeft(3);
  const processes = await Promise.all([
    startServerProcess(user.token),
    startServerProcess(user.token),
  ]);
  const statuses = [];
  const scans = Array.from({ length: 30 }, async (_, index) => {
    statuses.push((await processes[index % 2].client.scanLabel(photo)).status);
  });

  await expect.poll(() => statuses.length, { timeout: 30_000 }).toBe(27);
  for (const { child } of processes) child.send('release-scans');
  await Promise.all(scans);

  expect(statuses).toEqual([...Array(27).fill(402), 200, 200, 200]);
  expect(await user.getJson('/quota')).toMatchObject({ used: 10, remaining: 0 });
});

async function killServerDuringLastScan() {
  const user = await signInWithScansLeft(1);
  const { child, client } = await startServerProcess(user.token);
  const scanId = randomUUID();
  child.once('message', () => child.kill('SIGKILL'));
  await expect(client.scanLabel(photo, { scanId })).rejects.toThrow('fetch failed');
  expect((await user.getJson('/quota')).remaining).toBe(1);
  return { user, scanId };
}

it('charges once when a scan is retried after its server was killed', async () => {
  const { user, scanId } = await killServerDuringLastScan();
  expect((await user.scanLabel(photo, { scanId })).body.quota).toMatchObject({ used: 10 });
});

it("expires a killed server's reservation", async () => {
  const { user } = await killServerDuringLastScan();
  server.clock.advanceTime(2 * MINUTE_MS);
  expect((await user.scanLabel(photo)).body.quota).toMatchObject({ used: 10 });
});
