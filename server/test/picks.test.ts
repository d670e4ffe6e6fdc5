import { beforeEach, expect, it } from 'vitest';
import { MINUTE_MS } from '../src/time';
import { signIn } from './support/api-client';
import { buildCatalogSake, buildRecord } from './support/records';
import { setUpTestServer } from './support/set-up-test-server';

const server = await setUpTestServer();
const buildCatalog = (count) => Array.from({ length: count }, () => buildCatalogSake());
const getPickIds = async (client) => (await client.getJson('/picks')).picks.map(({ id }) => id);
const getDailyPickId = async (date) =>
  (await server.guest.getJson(`/daily-pick?date=${date}`)).sake?.id;

beforeEach(() => server.pool.query('TRUNCATE catalog_sake CASCADE'));

it('never picks sake that is retired or lacks a photo or description', async () => {
  await server.addCatalogSake([
    buildCatalogSake({ description: {} }),
    buildCatalogSake({ retired: true }),
  ]);
  await server.addCatalogSake(buildCatalog(1), { hasPhoto: false });
  expect(await getPickIds(server.guest)).toEqual([]);
  expect(await getDailyPickId('2026-06-15')).toBeUndefined();
});

it('ranks popular sake by distinct reviewers, not by review count', async () => {
  const [oftenReviewed, widelyReviewed] = buildCatalog(2);
  await server.addCatalogSake([oftenReviewed, widelyReviewed]);
  const buildReview = (sake) => buildRecord('tasting', { sakeId: sake.id, shared: true });
  await (
    await signIn(server)
  ).syncRecords([oftenReviewed, oftenReviewed, oftenReviewed, widelyReviewed].map(buildReview));
  await (await signIn(server)).syncRecords([buildReview(widelyReviewed)]);
  server.clock.advanceTime(MINUTE_MS);
  expect(await getPickIds(server.guest)).toEqual([widelyReviewed.id, oftenReviewed.id]);
});

it("takes the region share from the user's own sake", async () => {
  const [fromSaga, fromAkita] = [41, 5].map((prefectureCode) =>
    buildCatalogSake({ prefectureCode }),
  );
  await server.addCatalogSake([fromSaga, fromAkita]);
  const client = await signIn(server);
  const ownSake = buildRecord('sake', { prefectureCode: 5 });
  await client.syncRecords([
    ownSake,
    ...[1, 2, 3].map(() => buildRecord('tasting', { sakeId: ownSake.id })),
  ]);
  expect(await getPickIds(client)).toEqual([fromAkita.id, fromSaga.id]);
});

it("keeps today's pick when the catalog grows", async () => {
  await server.addCatalogSake(buildCatalog(2));
  const pickId = await getDailyPickId('2026-06-15');
  await server.addCatalogSake(buildCatalog(30));
  expect(await getDailyPickId('2026-06-15')).toBe(pickId);
});

it("replaces today's pick when it is retired", async () => {
  const catalog = buildCatalog(2);
  await server.addCatalogSake(catalog);
  const pickId = await getDailyPickId('2026-06-15');
  await server.addCatalogSake([buildCatalogSake({ id: pickId, retired: true })]);
  expect(await getDailyPickId('2026-06-15')).toBe(catalog.find(({ id }) => id !== pickId).id);
});

it('stores no pick for a distant date', async () => {
  await server.addCatalogSake(buildCatalog(2));
  await getDailyPickId('2040-01-01');
  expect((await server.pool.query('SELECT FROM daily_picks')).rowCount).toBe(0);
});
