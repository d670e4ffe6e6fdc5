import { MAX_NAME_LENGTH, type Place, shopSchema } from '@kikicho/domain';
import type { z } from 'zod';
import { createTextRule } from '../../catalog/csv/cell-validation';
import { parseLineCell } from '../../catalog/csv/cell-values';
import { queryOptionalRow, upsertRows } from '../../database/query';
import { SHOP_COLUMNS } from '../../places/queries';
import type { Editor } from '../forms/editor';
import { formatCount } from '../http/pages';
import type { ListDefinition } from '../lists/list-definition';
import { buildStatusFilters, PREFECTURE_COLUMN } from '../lists/list-parts';
import { buildUrl } from '../urls';
import {
  findDuplicatePlaceError,
  formatPlaceValues,
  parsePlaceForm,
  PLACE_FIELD_ROWS,
} from './place-form';

const NEW_SHOP_LINK = { label: 'New shop', url: buildUrl('/shops/new') };

export const SHOP_LIST: ListDefinition<Place & { stockCount: number }> = {
  section: 'shops',
  path: '/shops',
  title: 'Shops',
  summary: 'The shops in the app’s Shop Finder.',
  searchHint: 'Name or address',
  links: [NEW_SHOP_LINK],
  source: {
    select: `${SHOP_COLUMNS}, (SELECT count(*) FROM stock WHERE shop_id = shops.id) AS stock_count`,
    from: 'shops',
    orderBy: 'prefecture_code, name, id',
    plainTextColumns: ['name', 'address', 'place_ref'],
    prefectureColumn: 'prefecture_code',
  },
  filters: buildStatusFilters('Add a shop, then record the sake that it stocks.'),
  columns: [
    {
      heading: 'Name',
      style: 'name',
      buildCell: (shop) => ({ text: shop.name, detail: shop.address, path: `/shops/${shop.id}` }),
    },
    PREFECTURE_COLUMN,
    {
      heading: 'Stock',
      buildCell: ({ id, stockCount }) => ({
        text: stockCount === 0 ? 'Add stock' : `${formatCount(stockCount)} sake`,
        path: `/shops/${id}/stock`,
      }),
    },
  ],
};

const shopInputSchema = shopSchema.omit({ id: true, lastSeen: true });

export const SHOP_EDITOR: Editor<z.infer<typeof shopInputSchema>> = {
  section: 'shops',
  noun: 'shop',
  fieldsets: [
    {
      legend: 'Shop',
      rows: [
        ...PLACE_FIELD_ROWS,
        [
          {
            name: 'place_ref',
            label: 'Reference',
            hint: 'An ID for this shop in your own records.',
          },
        ],
      ],
    },
  ],
  getName: (shop) => shop.name,
  getLinks: ({ id }) => [
    { label: 'Edit stock', url: buildUrl(`/shops/${id}/stock`) },
    NEW_SHOP_LINK,
  ],
  formatValues: (shop) => ({ ...formatPlaceValues(shop), place_ref: shop.placeRef }),
  parseForm: ({ values }) =>
    parsePlaceForm(
      shopInputSchema,
      values,
      { placeRef: parseLineCell(values.place_ref) },
      { place_ref: createTextRule('placeRef', MAX_NAME_LENGTH) },
    ),
  findRecord: (database, id) =>
    queryOptionalRow(database, `SELECT ${SHOP_COLUMNS}, retired FROM shops WHERE id = $1`, [id]),
  findDuplicateError: (database, shop) => findDuplicatePlaceError(database, 'shops', shop),
  saveRecord: (transaction, shop) => upsertRows(transaction, 'shops', ['id'], [shop]),
};
