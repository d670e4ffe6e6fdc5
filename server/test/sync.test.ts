import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../src/time';
import { signIn } from './support/api-client';
import { createSolidImage } from './support/photos';
import { buildEdit, buildRecord } from './support/records';
import { setUpTestServer } from './support/set-up-test-server';

const server = await setUpTestServer();
const buildReviews = (count) =>
  Array.from({ length: count }, () => buildRecord('tasting', { shared: true }));

describe('timestamps', () => {
  const getTomorrow = () => new Date(server.clock.now().getTime() + DAY_MS).toISOString();

  it('clamps a future timestamp to the server time', async () => {
    const { records } = await (
      await signIn(server)
    ).syncRecords([buildRecord('wish', { updatedAt: getTomorrow() })]);
    expect(records[0].updatedAt).toBe(server.clock.now().toISOString());
  });

  it('does not let the retry of a clamped edit undo a later deletion', async () => {
    const client = await signIn(server);
    const futureEdit = buildRecord('wish', { updatedAt: getTomorrow() });
    const { records } = await client.syncRecords([futureEdit]);
    server.clock.advanceTime(2 * DAY_MS);
    await client.syncRecords([buildEdit(records[0], { deleted: true })]);
    expect((await client.syncRecords([futureEdit])).records).toMatchObject([{ deleted: true }]);
  });
});

it('stores text that contains a NUL', async () => {
  const { records } = await (
    await signIn(server)
  ).syncRecords([buildRecord('tasting', { notes: 'a\0b' })]);
  expect(records[0].notes).toBe('ab');
});

it('pages through concurrently pushed records without gaps or repeats', async () => {
  const client = await signIn(server);
  const batches = Array.from({ length: 6 }, () =>
    Array.from({ length: 200 }, () => buildRecord('wish')),
  );
  await Promise.all(batches.map((batch) => client.syncRecords(batch)));

  const firstPage = await client.syncRecords();
  const secondPage = await client.syncRecords([], firstPage.cursor);

  const getSortedIds = (records) => records.map(({ id }) => id).sort();
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect(getSortedIds([...firstPage.records, ...secondPage.records])).toEqual(
    getSortedIds(batches.flat()),
  );
});

describe('earning', () => {
  it('neither revokes nor repeats a reward when sharing is toggled', async () => {
    const client = await signIn(server);
    let tasting = buildRecord('tasting');
    for (const shared of [true, false, true]) {
      tasting = buildEdit(tasting, { shared });
      expect((await client.syncRecords([tasting])).quota.earned).toBe(1);
    }
  });

  it('caps concurrent rewards at 10', async () => {
    const client = await signIn(server);
    await Promise.all(buildReviews(15).map((review) => client.syncRecords([review])));
    const ledger = await server.pool.query(
      'SELECT sum(scan_count), count(*) FROM scan_rewards WHERE user_id = $1',
      [client.user.id],
    );
    expect(ledger.rows).toEqual([{ sum: 10, count: 15 }]);
  });

  it('does not carry an event past the cap into the next month', async () => {
    const client = await signIn(server);
    const reviews = buildReviews(11);
    await client.syncRecords(reviews);
    server.clock.advanceTime(31 * DAY_MS);
    expect((await client.syncRecords([...reviews, ...buildReviews(1)])).quota.earned).toBe(1);
  });
});

describe('photos', () => {
  async function uploadPhoto(image) {
    const client = await signIn(server);
    const record = buildRecord('photo');
    const path = `/photos/${record.id}`;
    return { client, record, path, response: await client.sendRequest('PUT', path, image) };
  }

  it('stores a photo small and without metadata', async () => {
    const { client, path } = await uploadPhoto(
      await createSolidImage('red', 2000)
        .withExif({ IFD0: { Artist: 'Aiko' } })
        .toBuffer(),
    );
    const { width, exif } = await sharp((await client.sendRequest('GET', path)).body).metadata();
    expect({ width, exif }).toEqual({ width: 1024, exif: undefined });
  });

  it("does not let another user replace or delete the owner's photo", async () => {
    const { client, record, path } = await uploadPhoto(await createSolidImage('red').toBuffer());
    const original = await client.sendRequest('GET', path);
    const otherUser = await signIn(server);
    await otherUser.sendRequest('PUT', path, await createSolidImage('blue').toBuffer());
    await otherUser.syncRecords([{ ...record, deleted: true }]);
    expect(await client.sendRequest('GET', path)).toEqual(original);
  });

  it('erases the file when its record is deleted', async () => {
    const { client, record, path } = await uploadPhoto(await createSolidImage().toBuffer());
    await client.syncRecords([{ ...record, deleted: true }]);
    expect((await client.sendRequest('GET', path)).status).toBe(404);
  });

  it('refuses a file that is not an image', async () => {
    expect((await uploadPhoto(Buffer.from('text'))).response.body.code).toBe('bad_image');
  });
});
