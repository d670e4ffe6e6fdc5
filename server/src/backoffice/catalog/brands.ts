import type { Brand, BrandInput } from '@kikicho/domain';
import { formatBrandCells, parseBrandCells } from '../../catalog/csv';
import { BRAND_COLUMNS } from '../../catalog/queries';
import { saveBrands } from '../../catalog/writes';
import { queryOptionalRow, queryRows } from '../../database/query';
import type { Editor } from '../forms/editor';
import { PREFECTURE_FIELD } from '../forms/fields';
import type { ListDefinition } from '../lists/list-definition';
import { buildStatusFilters, joinDetails, PREFECTURE_COLUMN } from '../lists/list-parts';
import { buildUrl } from '../urls';
import { BRAND_KIND } from './catalog-kinds';
import { createDuplicateCheck } from './duplicates';

const NEW_BRAND_LINK = { label: 'New brand', url: buildUrl('/brands/new') };

export const BRAND_LIST: ListDefinition<Brand> = {
  section: 'brands',
  path: '/brands',
  title: 'Brands',
  summary: 'The names that label scanning recognizes. A change applies from the next scan.',
  searchHint: 'Brand, reading or brewery',
  links: [{ label: 'Import CSV', url: buildUrl('/brands/import') }, NEW_BRAND_LINK],
  source: {
    select: BRAND_COLUMNS,
    from: 'brands',
    orderBy: "lower(nullif(romaji, '')), name, id",
    searchTextColumn: 'search_text',
    prefectureColumn: 'prefecture_code',
  },
  filters: buildStatusFilters('Add a brand, or import a CSV file.'),
  columns: [
    {
      heading: 'Name',
      style: 'name',
      buildCell: (brand) => ({
        text: brand.name,
        detail: joinDetails([brand.romaji, brand.kana, brand.hangul]),
        path: `/brands/${brand.id}`,
      }),
    },
    { heading: 'Other spellings', buildCell: (brand) => ({ text: joinDetails(brand.aliases) }) },
    {
      heading: 'Brewery',
      buildCell: (brand) => ({ text: brand.brewery, detail: brand.breweryRomaji }),
    },
    PREFECTURE_COLUMN,
  ],
};

export const BRAND_EDITOR: Editor<BrandInput> = {
  section: 'brands',
  noun: 'brand',
  fieldsets: [
    {
      legend: 'Brand',
      rows: [
        [{ name: 'name', label: 'Name on the label', lang: 'ja', isRequired: true }],
        [
          { name: 'kana', label: 'Reading in kana', lang: 'ja' },
          { name: 'romaji', label: 'Reading in romaji' },
          { name: 'hangul', label: 'Reading in hangul', lang: 'ko' },
        ],
        [
          {
            name: 'aliases',
            label: 'Other spellings',
            type: 'textarea',
            lang: 'ja',
            hint: 'One per line: other ways the brand is printed on its labels.',
          },
        ],
      ],
    },
    {
      legend: 'Brewery',
      rows: [
        [
          { name: 'brewery', label: 'Brewery name', lang: 'ja', isRequired: true },
          { name: 'brewery_romaji', label: 'Brewery in romaji' },
          { ...PREFECTURE_FIELD, isRequired: true },
        ],
      ],
    },
  ],
  getName: BRAND_KIND.getName,
  getLinks: () => [NEW_BRAND_LINK],
  formatValues: (brand) => ({ ...formatBrandCells(brand), aliases: brand.aliases.join('\n') }),
  parseForm: ({ values }) => parseBrandCells(values),
  findRecord: (database, id) =>
    queryOptionalRow(database, `${BRAND_KIND.selectSql} WHERE id = $1`, [id]),
  async findDuplicateError(database, brand) {
    const candidates = await queryRows<Brand>(
      database,
      `${BRAND_KIND.selectSql} WHERE prefecture_code = $1`,
      [brand.prefectureCode],
    );
    return createDuplicateCheck(BRAND_KIND, candidates)(brand);
  },
  saveRecord: (transaction, brand) => saveBrands(transaction, [brand]),
};
