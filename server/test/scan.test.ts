import { randomUUID } from 'node:crypto';
import { EMPTY_LABEL_READING, MAX_PHOTO_BYTES } from '@kikicho/domain';
import { describe, expect, it, vi } from 'vitest';
import { LabelReaderError } from '../src/label/label-reader';
import { HOUR_MS } from '../src/time';
import { signIn } from './support/api-client';
import { buildCatalogSake } from './support/records';
import { setUpTestServer } from './support/set-up-test-server';
import { STUB_LABEL_RESULT } from './support/test-server';

const server = await setUpTestServer();
const photo = Buffer.from('front');
const backPhoto = Buffer.from('back');
const spyOnReader = () => vi.spyOn(server.reader, 'readLabel');

async function signInAndScan() {
  const client = await signIn(server);
  const scanId = randomUUID();
  await client.scanLabel(photo, { scanId });
  return { client, scanId };
}

describe('failed scans', () => {
  it.each([
    ['bad_image', 400, new LabelReaderError('bad_image', '')],
    ['too_large', 413, new LabelReaderError('too_large', '')],
    ['busy', 503, new LabelReaderError('busy', '')],
    ['internal', 500, new Error('private detail')],
  ])('answers %s with %i and releases the reservation', async (code, status, error) => {
    const client = await signIn(server);
    spyOnReader().mockRejectedValue(error);
    for (let index = 0; index < 11; index += 1) {
      expect(await client.scanLabel(photo)).toMatchObject({ status, body: { code } });
    }
    expect((await client.getJson('/quota')).used).toBe(0);
  });

  it('returns the partial reading of an unreadable label for free', async () => {
    const client = await signIn(server);
    const reading = { ...EMPTY_LABEL_READING, grade: 'junmai' };
    spyOnReader().mockResolvedValue({ outcome: 'unreadable', reading });
    expect(await client.scanLabel(photo)).toMatchObject({
      status: 422,
      body: { code: 'unreadable', reading },
    });
    expect((await client.getJson('/quota')).used).toBe(0);
  });

  it('does not charge for a drink that is not sake', async () => {
    const client = await signIn(server);
    spyOnReader().mockResolvedValue({ outcome: 'not_sake', reading: EMPTY_LABEL_READING });
    expect((await client.scanLabel(photo)).body.code).toBe('not_sake');
    expect((await client.getJson('/quota')).used).toBe(0);
  });

  it.each([
    [0, 'bad_image'],
    [MAX_PHOTO_BYTES + 1, 'too_large'],
  ])('refuses a body of %i bytes as %s', async (byteCount, expectedCode) => {
    const response = await server.app.inject({
      method: 'POST',
      url: `/scan?scanId=${randomUUID()}`,
      headers: { 'content-type': 'image/jpeg' },
      body: Buffer.alloc(byteCount),
    });
    expect(response.json().code).toBe(expectedCode);
  });
});

describe('scan IDs', () => {
  it('refuses the same ID with another photo', async () => {
    const { client, scanId } = await signInAndScan();
    expect((await client.scanLabel(backPhoto, { scanId })).body.code).toBe('scan_conflict');
  });

  it('charges once for concurrent requests with the same ID', async () => {
    const client = await signIn(server);
    const scanId = randomUUID();
    const responses = await Promise.all(
      Array.from({ length: 8 }, () => client.scanLabel(photo, { scanId })),
    );
    expect(responses.map(({ body }) => body.quota.used)).toEqual(Array(8).fill(1));
  });
});

it('charges a scan to the Japan month in which it started', async () => {
  server.clock.setTime('2026-06-30T14:59:59Z');
  const client = await signIn(server);
  spyOnReader().mockImplementation(async () => {
    server.clock.setTime('2026-06-30T15:00:00Z');
    return STUB_LABEL_RESULT;
  });
  expect((await client.scanLabel(photo)).body.quota).toMatchObject({ month: '2026-07', used: 0 });
  server.clock.setTime('2026-06-30T14:59:59Z');
  expect(await client.getJson('/quota')).toMatchObject({ month: '2026-06', used: 1 });
});

describe('back label', () => {
  it('returns only the details and charges nothing', async () => {
    const { client, scanId } = await signInAndScan();
    const { body } = await client.scanLabel(backPhoto, { backOf: scanId });
    expect(body).toMatchObject({ ...EMPTY_LABEL_READING, polishingRatio: 60, quota: { used: 1 } });
  });

  it('allows one per charged scan, even concurrently', async () => {
    const { client, scanId } = await signInAndScan();
    const responses = await Promise.all(
      [1, 2, 3].map(() => client.scanLabel(backPhoto, { backOf: scanId })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  it('allows another try after an unreadable one', async () => {
    const { client, scanId } = await signInAndScan();
    spyOnReader().mockResolvedValueOnce({ ...STUB_LABEL_RESULT, outcome: 'unreadable' });
    expect((await client.scanLabel(backPhoto, { backOf: scanId })).body.reading).toBeUndefined();
    expect((await client.scanLabel(backPhoto, { backOf: scanId })).status).toBe(200);
  });

  it('stays available when a guest signs in after the front scan', async () => {
    const scanId = randomUUID();
    await server.guest.scanLabel(photo, { scanId });
    expect((await (await signIn(server)).scanLabel(backPhoto, { backOf: scanId })).status).toBe(
      200,
    );
  });

  it("refuses another user's scan", async () => {
    const { scanId } = await signInAndScan();
    expect((await (await signIn(server)).scanLabel(backPhoto, { backOf: scanId })).status).toBe(
      404,
    );
  });

  it('refuses the back label of a back label', async () => {
    const { client, scanId } = await signInAndScan();
    const backScanId = randomUUID();
    await client.scanLabel(backPhoto, { scanId: backScanId, backOf: scanId });
    expect((await client.scanLabel(photo, { backOf: backScanId })).status).toBe(404);
  });
});

it('limits guests to 60 scans an hour per address', async () => {
  for (let index = 0; index < 60; index += 1) await server.guest.scanLabel(photo);
  expect((await server.guest.scanLabel(photo)).status).toBe(429);
  server.clock.advanceTime(HOUR_MS);
  expect((await server.guest.scanLabel(photo)).status).toBe(200);
});

it('passes a new catalog sake to the reader without a restart', async () => {
  const { client } = await signInAndScan();
  const setCatalog = vi.spyOn(server.reader, 'setCatalog');
  const sake = buildCatalogSake();
  await server.addCatalogSake([sake]);
  await client.scanLabel(photo);
  expect(setCatalog.mock.calls).toMatchObject([[{ sake: [{ id: sake.id }] }]]);
});
