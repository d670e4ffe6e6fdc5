import { expect, it } from 'vitest';
import { HOUR_MS } from '../src/time';
import { signIn } from './support/api-client';
import { buildEdit, buildRecord } from './support/records';
import { setUpTestServer } from './support/set-up-test-server';

const server = await setUpTestServer();

async function shareReview(fields = {}) {
  const client = await signIn(server);
  const sake = buildRecord('sake');
  const tasting = buildRecord('tasting', { sakeId: sake.id, shared: true, ...fields });
  await client.syncRecords([sake, tasting]);
  return { client, tasting, listReviews: () => server.guest.getJson(`/reviews?sakeId=${sake.id}`) };
}

it('shows an edit of the tasting', async () => {
  const { client, tasting, listReviews } = await shareReview();
  await client.syncRecords([buildEdit(tasting, { notes: 'Better warm.' })]);
  expect(await listReviews()).toMatchObject([{ notes: 'Better warm.' }]);
});

it.each([{ shared: false }, { deleted: true }])(
  'withdraws the review after %o',
  async (changes) => {
    const { client, tasting, listReviews } = await shareReview();
    await client.syncRecords([buildEdit(tasting, changes)]);
    expect(await listReviews()).toEqual([]);
  },
);

it('keeps the time of the first share', async () => {
  const { client, tasting, listReviews } = await shareReview();
  const [{ createdAt }] = await listReviews();
  const unshared = buildEdit(tasting, { shared: false });
  await client.syncRecords([unshared]);
  server.clock.advanceTime(HOUR_MS);
  await client.syncRecords([buildEdit(unshared, { shared: true })]);
  expect(await listReviews()).toMatchObject([{ createdAt }]);
});

it("is not republished by a stale device's later edit", async () => {
  const { client, tasting, listReviews } = await shareReview();
  await client.syncRecords([buildEdit(tasting, { shared: false })]);
  await client.syncRecords([buildEdit(buildEdit(tasting, {}), { notes: 'Edited offline.' })]);
  expect(await listReviews()).toEqual([]);
});

it('never carries companions, place or coordinates', async () => {
  const { listReviews } = await shareReview({
    companions: ['Minji'],
    place: 'Home',
    lat: 12.3456789,
    lng: 98.7654321,
  });
  const [review] = await listReviews();
  expect(JSON.stringify(review)).not.toMatch(/Minji|Home|12\.3456789|98\.7654321/);
});

it('appears once its sake arrives after the tasting', async () => {
  const client = await signIn(server);
  const sake = buildRecord('sake');
  await client.syncRecords([buildRecord('tasting', { sakeId: sake.id, shared: true })]);
  expect(await client.getJson(`/reviews?sakeId=${sake.id}`)).toHaveLength(0);
  await client.syncRecords([sake]);
  expect(await client.getJson(`/reviews?sakeId=${sake.id}`)).toHaveLength(1);
});

it("counts a reader's repeated report once", async () => {
  const [review] = await (await shareReview()).listReviews();
  const reader = await signIn(server);
  await reader.sendRequest('POST', `/reviews/${review.id}/reports`);
  await reader.sendRequest('POST', `/reviews/${review.id}/reports`);
  expect((await server.pool.query('SELECT FROM review_reports')).rowCount).toBe(1);
});
