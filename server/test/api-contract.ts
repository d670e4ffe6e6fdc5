import { randomUUID } from 'node:crypto';
import { ENDPOINTS, MAX_SYNC_BATCH_SIZE } from '@kikicho/domain';
import { describe, expect, it } from 'vitest';
import { createTestClient, signIn } from './support/api-client';
import { createSolidImage } from './support/photos';
import { buildEdit, buildRecord } from './support/records';

const photo = await createSolidImage().toBuffer();

/** Parsing strips unknown keys, so equality also shows that the response has no extra fields. */
function expectSchemaMatch(endpoint, body) {
  expect(endpoint.schema.response[200].parse(body)).toEqual(body);
}

/** Behaviour that the real server and the in-memory server share. Both hold the dev fixtures. */
export function describeApiContract(name, server) {
  const guest = createTestClient(server.url);

  describe(`${name}: sign-in`, () => {
    it('rejects a wrong code', async () => {
      const email = 'wrong-code@example.test';
      await guest.sendRequest('POST', '/auth/code', { email });
      const code = server.getSignInCode(email) === '000000' ? '000001' : '000000';
      const response = await guest.sendRequest('POST', '/auth/session', { email, code });
      expect(response).toMatchObject({ status: 400, body: { code: 'invalid_code' } });
    });

    it.each(Object.values(ENDPOINTS).filter((endpoint) => !endpoint.config))(
      'refuses a guest on $method $url',
      async ({ method, url }) => {
        const response = await guest.sendRequest(method, url.replace(':id', randomUUID()));
        expect(response.status).toBe(401);
      },
    );

    it('rejects a bad token on a guest route', async () => {
      const response = await createTestClient(server.url, 'bad').scanLabel(photo);
      expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    });

    it('starts with no display name and stores the chosen one', async () => {
      const client = await signIn(server);
      const { body } = await client.sendRequest('PATCH', '/account', { displayName: ' 민지 ' });
      expect([client.user.displayName, body.displayName]).toEqual(['', '민지']);
    });

    it.each(['/auth/session', '/account'])('invalidates the token on DELETE %s', async (path) => {
      const client = await signIn(server);
      await client.sendRequest('DELETE', path);
      expect((await client.sendRequest('GET', '/quota')).status).toBe(401);
    });
  });

  describe(`${name}: quota`, () => {
    it('charges one scan and returns the reading', async () => {
      const { body } = await (await signIn(server)).scanLabel(photo);
      expectSchemaMatch(ENDPOINTS.scanLabel, body);
      expect(body.quota).toMatchObject({ used: 1, remaining: 9 });
    });

    it('refuses the eleventh scan', async () => {
      const client = await signIn(server);
      for (let index = 0; index < 10; index += 1) await client.scanLabel(photo);
      expect(await client.scanLabel(photo)).toMatchObject({
        status: 402,
        body: { code: 'quota_exhausted' },
      });
    });

    it('answers a retry for free, even with no scans left', async () => {
      const client = await signIn(server);
      const scanIds = Array.from({ length: 10 }, () => randomUUID());
      for (const scanId of scanIds) await client.scanLabel(photo, { scanId });
      expect(await client.scanLabel(photo, { scanId: scanIds[9] })).toMatchObject({
        status: 200,
        body: { quota: { used: 10 } },
      });
    });

    it('earns one scan for a shared review and one for a purchase, however often they sync', async () => {
      const client = await signIn(server);
      const records = [
        buildRecord('tasting', { shared: true }),
        buildRecord('bottle', { purchasedAt: '2026-06-01' }),
        buildRecord('tasting'),
        buildRecord('bottle'),
      ];
      await client.syncRecords(records);
      expect((await client.syncRecords(records)).quota).toMatchObject({ earned: 2, remaining: 12 });
    });

    it('earns nothing for a purchase that earned on the device', async () => {
      const bottle = buildRecord('bottle', { purchasedAt: '2026-06-01', rewardedTo: 'device' });
      expect((await (await signIn(server)).syncRecords([bottle])).quota.earned).toBe(0);
    });
  });

  describe(`${name}: sync`, () => {
    it('restores every kind of record unchanged', async () => {
      const client = await signIn(server);
      const records = [
        buildRecord('sake', { abv: 15.5, barcodes: ['2000000000015'] }),
        buildRecord('bottle', { bottlingDate: '2026-01-01', purchasePrice: 3300 }),
        buildRecord('tasting', {
          rating: 4.5,
          companions: ['민지', '{"a",b}'],
          notes: "<script>=SUM(A1)'; -- % 🍶",
          lat: 35.681236,
          lng: 139.767125,
        }),
        buildRecord('wish'),
        buildRecord('photo'),
      ];
      await client.syncRecords(records);
      const response = await client.syncRecords();
      expectSchemaMatch(ENDPOINTS.syncRecords, response);
      expect(response.records).toEqual(records);
    });

    it('returns nothing after the latest cursor', async () => {
      const client = await signIn(server);
      const { cursor } = await client.syncRecords([buildRecord('wish')]);
      expect(await client.syncRecords([], cursor)).toMatchObject({
        records: [],
        cursor,
        hasMore: false,
      });
    });

    it('answers an older write with the tombstone that beat it', async () => {
      const client = await signIn(server);
      const wish = buildRecord('wish');
      const tombstone = buildEdit(wish, { deleted: true });
      const { cursor } = await client.syncRecords([tombstone]);
      expect((await client.syncRecords([wish], cursor)).records).toEqual([tombstone]);
    });

    it('rejects invalid records without blocking the others', async () => {
      const wish = buildRecord('wish');
      const response = await (
        await signIn(server)
      ).syncRecords([
        buildRecord('tasting', { rating: 9 }),
        wish,
        null,
        buildRecord('bottle', { bottlingDate: '2999-01-01' }),
      ]);
      expect(response).toMatchObject({
        records: [wish],
        rejections: [{ index: 0 }, { index: 2 }, { index: 3 }],
      });
    });

    it('refuses an oversized batch and names the limit', async () => {
      const records = Array.from({ length: MAX_SYNC_BATCH_SIZE + 1 }, () => buildRecord('wish'));
      expect(await (await signIn(server)).syncRecords(records)).toEqual({
        code: 'too_large',
        message: 'records has 201 entries; the limit is 200',
      });
    });

    it("does not let one user read or overwrite another's record", async () => {
      const [owner, otherUser] = [await signIn(server), await signIn(server)];
      const wish = buildRecord('wish');
      await owner.syncRecords([wish]);
      expect((await otherUser.syncRecords()).records).toEqual([]);
      await otherUser.syncRecords([buildEdit(wish, { deleted: true })]);
      expect((await owner.syncRecords()).records).toEqual([wish]);
    });

    it('serves a photo only to its owner', async () => {
      const [owner, otherUser] = [await signIn(server), await signIn(server)];
      const path = `/photos/${randomUUID()}`;
      await owner.sendRequest('PUT', path, photo);
      expect((await owner.sendRequest('GET', path)).status).toBe(200);
      expect((await otherUser.sendRequest('GET', path)).status).toBe(404);
    });
  });

  describe(`${name}: discovery`, () => {
    it.each([
      ['/health', ENDPOINTS.getHealth],
      ['/catalog', ENDPOINTS.getCatalogChanges],
      ['/picks', ENDPOINTS.getPicks],
      ['/daily-pick?date=2026-06-15', ENDPOINTS.getDailyPick],
      ['/reviews?limit=6', ENDPOINTS.listReviews],
      ['/shops?sakeId=&prefecture=', ENDPOINTS.listShops],
      ['/bars?prefecture=&rare=', ENDPOINTS.listBars],
    ])('answers a guest on GET %s in the declared shape', async (path, endpoint) => {
      expectSchemaMatch(endpoint, await guest.getJson(path));
    });

    it('finds a sake by barcode', async () => {
      const [sake] = (await guest.getJson('/picks')).picks;
      expect(await guest.getJson(`/sake?barcode=${sake.barcodes[0]}`)).toEqual(sake);
    });

    it('answers not_found for an unknown barcode', async () => {
      expect((await guest.getJson('/sake?barcode=036000291452')).code).toBe('not_found');
    });

    it('replaces tasted sake in the picks', async () => {
      const client = await signIn(server);
      const tastedIds = (await client.getJson('/picks')).picks.map((sake) => sake.id);
      await client.syncRecords(tastedIds.map((sakeId) => buildRecord('tasting', { sakeId })));
      const { basis, picks } = await client.getJson('/picks');
      expect(basis).toBe('taste');
      expect(picks.filter((sake) => !tastedIds.includes(sake.id))).toHaveLength(6);
    });

    it('lists a shared tasting first among six reviews', async () => {
      const sake = buildRecord('sake');
      const notes = 'あ'.repeat(1500);
      await (
        await signIn(server)
      ).syncRecords([sake, buildRecord('tasting', { sakeId: sake.id, shared: true, notes })]);
      const reviews = await guest.getJson('/reviews?limit=6');
      expect(reviews).toHaveLength(6);
      expect(reviews[0]).toMatchObject({ notes, sake: { name: sake.name, source: 'user' } });
    });

    it('filters shops by sake and reports when the stock was seen', async () => {
      const [sake] = (await guest.getJson('/picks')).picks;
      const shops = await guest.getJson(`/shops?sakeId=${sake.id}`);
      expect(shops.length).toBeLessThan((await guest.getJson('/shops')).length);
      expect(shops[0].lastSeen).toMatch(/^\d{4}-\d\d-\d\d$/);
    });

    it.each(['shops', 'bars'])('filters %s by prefecture', async (path) => {
      const places = await guest.getJson(`/${path}?prefecture=13`);
      expect(new Set(places.map((place) => place.prefectureCode))).toEqual(new Set([13]));
    });

    it('filters bars by rare stock', async () => {
      const expectedBars = (await guest.getJson('/bars')).filter(
        (bar) => bar.rareBottles.length > 0,
      );
      expect(await guest.getJson('/bars?rare=true')).toEqual(expectedBars);
    });

    it('estimates readiness', async () => {
      const request = {
        grade: 'ginjo',
        bottlingDate: '2026-04-01',
        today: '2026-06-15',
        opened: false,
      };
      const { body } = await guest.sendRequest('POST', '/readiness', request);
      expect(body).toMatchObject({ verdict: 'ready', chill: 'chill', source: 'estimate' });
    });
  });
}
