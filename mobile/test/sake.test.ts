import { randomUUID } from 'node:crypto';
import { brandSchema, sakeSchema } from '@kikicho/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { findSakeIdByBarcode } from '@/services/api/barcode-lookup';
import { listEntries } from '@/services/store/entries';
import { searchBrands, searchSake } from '@/services/store/suggestions';
import { saveCatalogChanges } from '@/services/sync/sync-catalog';
import { addSake, addTasting, createTestJournal } from './support/test-journal';

const DASSAI_FACTS = {
  name: { ja: '獺祭 純米大吟醸 45', en: 'Dassai 45' },
  brewery: '旭酒造',
  grade: 'junmai_daiginjo',
  polishingRatio: 45,
};
const catalogSake = sakeSchema.parse({ ...DASSAI_FACTS, id: randomUUID(), source: 'catalog' });
const buildBrand = (fields) =>
  brandSchema.parse({
    id: randomUUID(),
    brewery: '旭酒造',
    prefectureCode: 35,
    retired: false,
    ...fields,
  });
const offlineApi = { sendRequest: () => Promise.reject(new Error('Offline')) };

let journal;
beforeEach(async () => {
  journal = await createTestJournal();
  await saveCatalogChanges(journal.database, {
    sake: [catalogSake],
    brands: [
      buildBrand({ name: '獺祭', kana: 'だっさい', romaji: 'Dassai', hangul: '닷사이' }),
      buildBrand({ name: '作田' }),
      buildBrand({ name: '作', romaji: 'Zaku' }),
    ],
    cursor: 4,
    reviewerCounts: {},
  });
});

describe('search', () => {
  it.each(['だっさい', 'ﾀﾞｯｻｲ', 'Dassai', '닷사이', '吟醸'])(
    'finds a tasting named only in kanji by %s',
    async (searchQuery) => {
      await addTasting(journal);
      await addTasting(journal, {
        sakeId: await addSake(journal, { name: { ja: '獺祭 純米大吟醸 にごり' } }),
      });
      expect(await listEntries(journal, 'tasting', { searchQuery })).toMatchObject([
        { sake: { name: { ja: '獺祭 純米大吟醸 にごり' } } },
      ]);
    },
  );

  it('treats SQL in a query as text', async () => {
    await addTasting(journal);
    expect(await listEntries(journal, 'tasting', { searchQuery: "%'; --" })).toEqual([]);
  });

  it('suggests an exact one-character brand first', async () => {
    expect((await searchBrands(journal, '作', 3)).map(({ name }) => name)).toEqual(['作', '作田']);
  });

  it("never suggests another account's sake", async () => {
    await addSake({ ...journal, owner: 'other-user' });
    expect(await searchSake(journal, '試験', 3)).toEqual([]);
  });
});

describe('sake identity', () => {
  it('reuses a catalog sake named in any of its languages', async () => {
    expect(await addSake(journal, { ...DASSAI_FACTS, name: { en: 'dassai  45' } })).toBe(
      catalogSake.id,
    );
  });

  it('reuses a catalog sake whose name only adds the polishing ratio', async () => {
    expect(await addSake(journal, { ...DASSAI_FACTS, name: { ja: '獺祭 純米大吟醸' } })).toBe(
      catalogSake.id,
    );
  });

  it("reuses the user's own sake", async () => {
    expect(await addSake(journal)).toBe(await addSake(journal));
  });

  it('makes an own copy when a catalog fact is changed', async () => {
    expect(
      await addSake(journal, { ...DASSAI_FACTS, abv: 14 }, { overridesCatalog: true }),
    ).not.toBe(catalogSake.id);
  });

  it('finds a catalog sake by the barcode that the user attached to it', async () => {
    await addSake(journal, { ...DASSAI_FACTS, barcodes: ['2000000000015'] });
    expect(await findSakeIdByBarcode(journal, offlineApi, '2000000000015')).toBe(catalogSake.id);
  });
});
