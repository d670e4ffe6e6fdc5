import { describe, expect, it } from 'vitest';
import { getFieldError, setUpBackoffice } from './set-up-backoffice';

const { server, curator, createRecord } = await setUpBackoffice();

const PLACE = {
  name: 'ＳＡＫＥ ホール',
  address: '東京都中央区日本橋',
  prefecture: 'Tokyo',
  coordinates: '35.6812, 139.7671',
};

describe.each(['shops', 'bars'])('%s', (section) => {
  const listPlaces = () => server.guest.getJson(`/${section}?prefecture=13`);
  const postNewPlace = (fields) => curator.postForm(`/backoffice/${section}/new`, fields);

  it.each(['35.6812, 139.7671', '３５．６８１２　１３９．７６７１', '35.6812° N, 139.7671° E'])(
    'reads the coordinates %s',
    async (coordinates) => {
      await createRecord(section, { ...PLACE, coordinates });
      expect(await listPlaces()).toMatchObject([{ lat: 35.6812, lng: 139.7671 }]);
    },
  );

  it.each(['', '35.6812', '139.7671, 35.6812', '3.56812, 139.7671'])(
    'refuses the coordinates %j',
    async (coordinates) => {
      const { html } = await postNewPlace({ ...PLACE, coordinates });
      expect(getFieldError(html, 'coordinates')).toContain('a latitude and a longitude in Japan');
    },
  );

  it('refuses the same name at the same coordinates', async () => {
    await createRecord(section, PLACE);
    expect(getFieldError((await postNewPlace(PLACE)).html, 'name')).toContain('already listed');
  });

  it('shows an edit in the app', async () => {
    const submitForm = await curator.openForm((await createRecord(section, PLACE)).path);
    await submitForm({ ...PLACE, name: '月しずく' });
    expect(await listPlaces()).toMatchObject([{ name: '月しずく' }]);
  });

  it('leaves the app until it is restored', async () => {
    const { id, path } = await createRecord(section, PLACE);
    await curator.postForm(`${path}/retire`);
    expect(await listPlaces()).toEqual([]);
    await curator.postForm(`${path}/restore`);
    expect(await listPlaces()).toMatchObject([{ id }]);
  });

  it('is found regardless of case and character width', async () => {
    await createRecord(section, PLACE);
    await createRecord(section, { ...PLACE, name: '月しずく' });
    const { text } = await curator.getPage(`/backoffice/${section}?search=sake+ﾎｰﾙ+日本橋`);
    expect(text).toMatch(/ＳＡＫＥ ホール.* 1–1 of 1/);
  });
});

it("saves a bar's rare bottles and atmosphere", async () => {
  await createRecord('bars', { ...PLACE, rare_bottles: '十四代\r\n\r\n而今', vibe_en: 'Quiet.' });
  expect(await server.guest.getJson('/bars?rare=true')).toMatchObject([
    { rareBottles: ['十四代', '而今'], vibe: { en: 'Quiet.' } },
  ]);
});

describe('stock', () => {
  async function addStock() {
    const shop = await createRecord('shops', PLACE);
    const sake = await createRecord('sake', { name_en: 'Dassai', brewery: '旭酒造' });
    const markSeenToday = () => curator.postForm(`${shop.path}/stock/${sake.id}`);
    await markSeenToday();
    return {
      shop,
      path: `/backoffice/stock/${shop.id}_${sake.id}`,
      markSeenToday,
      listShops: () => server.guest.getJson(`/shops?sakeId=${sake.id}`),
    };
  }

  it("is added with today's date in Japan", async () => {
    const { listShops } = await addStock();
    expect(await listShops()).toMatchObject([{ name: PLACE.name, lastSeen: '2026-06-15' }]);
  });

  it('takes an earlier date', async () => {
    const { path, listShops } = await addStock();
    const submitForm = await curator.openForm(path);
    await submitForm({ last_seen: '2026-06-01' });
    expect(await listShops()).toMatchObject([{ lastSeen: '2026-06-01' }]);
  });

  it.each(['2026-06-16', '2026-02-30', ''])('refuses the date %j', async (lastSeen) => {
    const submitForm = await curator.openForm((await addStock()).path);
    const { html } = await submitForm({ last_seen: lastSeen });
    expect(getFieldError(html, 'last_seen')).toContain('no later than today');
  });

  it('leaves the app until it is restored', async () => {
    const { path, listShops } = await addStock();
    await curator.postForm(`${path}/retire`);
    expect(await listShops()).toEqual([]);
    await curator.postForm(`${path}/restore`);
    expect(await listShops()).toMatchObject([{ lastSeen: '2026-06-15' }]);
  });

  it('is no longer retired once seen again', async () => {
    const { path, markSeenToday } = await addStock();
    await curator.postForm(`${path}/retire`);
    await markSeenToday();
    expect((await curator.getPage('/backoffice/stock')).text).toContain('In stock 1 Retired 0');
  });

  it("leaves a retired shop's stock out of the list", async () => {
    await curator.postForm(`${(await addStock()).shop.path}/retire`);
    expect((await curator.getPage('/backoffice/stock')).text).toContain('In stock 0');
  });

  it.each([
    ['dassai+ホール', 1],
    ['dassai+月しずく', 0],
  ])('searches by sake and shop: %s has %i matches', async (search, expectedCount) => {
    await addStock();
    const { text } = await curator.getPage(`/backoffice/stock?search=${search}`);
    expect(text).toContain(`In stock ${expectedCount}`);
  });

  it("lists a shop's stock before the sake that can be added", async () => {
    const { shop } = await addStock();
    await createRecord('sake', { name_en: 'Aramasa', brewery: '新政酒造' });
    expect((await curator.getPage(`${shop.path}/stock`)).text).toMatch(
      /Dassai 旭酒造 2026-06-15 Retire Seen today Aramasa 新政酒造 Add/,
    );
  });
});
