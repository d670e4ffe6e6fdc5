import { beforeEach, describe, expect, it } from 'vitest';
import { buildCatalogSake } from '../support/records';
import { setUpBackoffice } from './set-up-backoffice';

const { server, curator, createRecord } = await setUpBackoffice();

async function listSakeNames(query) {
  const { status, html } = await curator.getPage(`/backoffice/sake?${new URLSearchParams(query)}`);
  expect(status).toBe(200);
  return [...html.matchAll(/<a class="text"[^>]*>([^<]*)/g)].map((match) => match[1]);
}

describe('search', () => {
  beforeEach(() =>
    server.addCatalogSake([
      buildCatalogSake({
        name: { en: 'Dassai 45', ko: '닷사이 45', ja: '獺祭 45' },
        kana: 'だっさい',
        grade: 'junmai_daiginjo',
        prefectureCode: 35,
        barcodes: ['4901234567894'],
      }),
      buildCatalogSake({ name: { ja: '作 45' } }),
    ]),
  );

  it.each(['だっさい', 'ﾀﾞｯｻｲ', 'dassai', '닷사이', '吟醸', '４５　獺祭', '4901234567894'])(
    'finds a sake by %s',
    async (search) => {
      expect(await listSakeNames({ search })).toEqual(['Dassai 45']);
    },
  );

  it.each(['%', '_', '-', "'; --", 'x\0y'])('treats %j as text', async (search) => {
    expect(await listSakeNames({ search })).toEqual([]);
  });

  it('narrows to a prefecture', async () => {
    expect(await listSakeNames({ prefecture: '35' })).toEqual(['Dassai 45']);
  });
});

describe('filters', () => {
  beforeEach(async () => {
    await server.addCatalogSake([
      buildCatalogSake({ name: { en: 'Complete' }, barcodes: ['4901234567894'] }),
      buildCatalogSake({ name: { en: 'Undescribed' }, description: { en: '' } }),
    ]);
    await server.addCatalogSake(
      [
        buildCatalogSake({ name: { en: 'Unphotographed' } }),
        buildCatalogSake({ name: { en: 'Retired' }, description: {}, retired: true }),
      ],
      { hasPhoto: false },
    );
  });

  it.each([
    ['active', ['Complete', 'Undescribed', 'Unphotographed']],
    ['no-photo', ['Unphotographed']],
    ['no-description', ['Undescribed']],
    ['no-barcode', ['Undescribed', 'Unphotographed']],
    ['retired', ['Retired']],
  ])('%s lists %j', async (filter, expectedNames) => {
    expect(await listSakeNames({ filter })).toEqual(expectedNames);
  });
});

describe('paging', () => {
  const names = Array.from({ length: 51 }, (_, index) => `Sake ${index + 100}`);
  beforeEach(() =>
    server.addCatalogSake(
      names.map((en) => buildCatalogSake({ name: { en } })),
      { hasPhoto: false },
    ),
  );

  it.each([
    ['1', names.slice(0, 50)],
    ['2', names.slice(50)],
    ['99', names.slice(50)],
    ['-1', names.slice(0, 50)],
  ])('shows the page nearest to %s', async (page, expectedNames) => {
    expect(await listSakeNames({ page })).toEqual(expectedNames);
  });

  it('keeps the search and filter in the link to the next page', async () => {
    const { html } = await curator.getPage('/backoffice/sake?search=sake&filter=no-photo');
    expect(html).toContain('href="/backoffice/sake?search=sake&amp;filter=no-photo&amp;page=2"');
  });
});

describe('escaping', () => {
  const MARKUP = '"></textarea><script>alert(1)</script>';
  const PLACE = { name: MARKUP, address: MARKUP, prefecture: 'Tokyo', coordinates: '35.6, 139.7' };

  function expectEscaped({ html }) {
    expect(html).toContain('&quot;&gt;&lt;/textarea&gt;&lt;script&gt;');
    expect(html).not.toContain('<script');
  }

  it.each([
    ['sake', { name_en: MARKUP, brewery: MARKUP, description_en: MARKUP }],
    ['brands', { name: MARKUP, brewery: MARKUP, aliases: MARKUP, prefecture: 'Tokyo' }],
    ['shops', PLACE],
    ['bars', { ...PLACE, rare_bottles: MARKUP, vibe_en: MARKUP }],
  ])('keeps markup as text in the list, form and errors of %s', async (section, fields) => {
    const { path } = await createRecord(section, fields);
    expectEscaped(await curator.getPage(`/backoffice/${section}`));
    expectEscaped(await curator.getPage(path));
    expectEscaped(await curator.postForm(`/backoffice/${section}/new`, fields));
  });

  it('keeps markup as text in the search box', async () => {
    expectEscaped(await curator.getPage(`/backoffice/sake?search=${encodeURIComponent(MARKUP)}`));
  });

  it.each(['name_ja', 'abv'])('keeps markup in column %s as text in a preview', async (column) => {
    const csv = `name_ko,brewery,${column}\nA,B,"${MARKUP.replace('"', '""')}"`;
    expectEscaped(await curator.getPage((await curator.uploadCsv('sake', csv)).location));
  });
});
