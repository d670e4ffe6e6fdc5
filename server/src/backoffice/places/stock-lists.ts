import type { Place } from '@kikicho/domain';
import { SAKE_LIST, SAKE_ORDER } from '../catalog/sake-list';
import { getSakeName, getSakeSummary, getSecondarySakeName } from '../catalog/sake-text';
import type { ListColumn, ListDefinition, ListFilter, RowAction } from '../lists/list-definition';
import { joinDetails, PREFECTURE_COLUMN, RETIRED_BADGE } from '../lists/list-parts';
import { buildUrl } from '../urls';
import { SHOP_LIST } from './shops';
import { STOCK_COLUMNS, STOCK_ENTRIES, STOCK_TABLES, type StockRow } from './stock-queries';

/** `lastSeen` is null for a sake that the shop has never stocked. */
type StockListRow = Omit<StockRow, 'lastSeen'> & { lastSeen: string | null };

const SAKE_COLUMN: ListColumn<StockListRow> = {
  heading: 'Sake',
  style: 'name',
  buildCell: (row) => ({
    text: getSakeName(row),
    detail: joinDetails([getSecondarySakeName(row), getSakeSummary(row)]),
  }),
};

const LAST_SEEN_COLUMN: ListColumn<StockListRow> = {
  heading: 'Last seen',
  buildCell: ({ id, lastSeen, retired }) =>
    lastSeen
      ? { text: lastSeen, path: `/stock/${id}`, badges: retired ? [RETIRED_BADGE] : [] }
      : {},
};

function getStockActions({ id, shopId, sakeId, lastSeen, retired }: StockListRow): RowAction[] {
  const seenTodayPath = `/shops/${shopId}/stock/${sakeId}`;
  if (!lastSeen) return [{ label: 'Add', path: seenTodayPath }];
  return [
    retired
      ? { label: 'Restore', path: `/stock/${id}/restore` }
      : { label: 'Retire', path: `/stock/${id}/retire`, tone: 'danger' },
    { label: 'Seen today', path: seenTodayPath },
  ];
}

const ACTION_COLUMN: ListColumn<StockListRow> = {
  heading: 'Actions',
  style: 'actions',
  buildCell: (row) => ({ actions: getStockActions(row) }),
};

const STOCK_FILTERS: [ListFilter, ListFilter] = [
  {
    key: 'active',
    label: 'In stock',
    condition: 'NOT entries.retired',
    emptyMessage: 'No stock is recorded yet. Add the sake seen on a shop’s shelves.',
  },
  {
    key: 'retired',
    label: 'Retired',
    condition: 'entries.retired',
    emptyMessage: 'Stock that you retire is kept here, and can be restored.',
  },
];

export const STOCK_LIST: ListDefinition<StockListRow> = {
  section: 'stock',
  path: '/stock',
  title: 'Stock',
  summary: 'What “Where to buy” shows, oldest first. Select a date to change it.',
  searchHint: 'Sake or shop',
  links: [{ label: 'Add stock', url: buildUrl('/stock/new') }],
  source: {
    select: STOCK_COLUMNS,
    from: `${STOCK_TABLES} AND NOT shops.retired`,
    orderBy: 'last_seen, shops.id, catalog_sake.id',
    searchTextColumn: 'search_text',
    plainTextColumns: ['shops.name'],
    prefectureColumn: 'shops.prefecture_code',
  },
  filters: STOCK_FILTERS,
  columns: [
    SAKE_COLUMN,
    {
      heading: 'Shop',
      buildCell: (row) => ({ text: row.shopName, path: `/shops/${row.shopId}/stock` }),
    },
    LAST_SEEN_COLUMN,
    ACTION_COLUMN,
  ],
};

export const SHOP_PICKER_LIST: ListDefinition<Place> = {
  ...SHOP_LIST,
  section: 'stock',
  path: '/stock/new',
  title: 'Add stock',
  summary: 'Choose the shop, then the sake.',
  backLink: { label: 'Stock', url: buildUrl('/stock') },
  filters: [SHOP_LIST.filters[0]],
  columns: [
    {
      heading: 'Shop',
      style: 'name',
      buildCell: ({ id, name, address }) => ({
        text: name,
        detail: address,
        path: `/shops/${id}/stock`,
      }),
    },
    PREFECTURE_COLUMN,
  ],
};

/** The whole catalog with one shop's stock first, so that one search finds any sake to add. */
export function buildShopStockList(shop: Place): ListDefinition<StockListRow> {
  const { searchTextColumn, plainTextColumns } = SAKE_LIST.source;
  return {
    section: 'stock',
    path: `/shops/${shop.id}/stock`,
    title: `Stock at ${shop.name}`,
    summary: 'Add the sake on its shelves. Select a date to change it.',
    searchHint: SAKE_LIST.searchHint,
    backLink: { label: shop.name, url: buildUrl(`/shops/${shop.id}`) },
    links: [],
    source: {
      select: STOCK_COLUMNS,
      from: `catalog_sake JOIN shops ON shops.id = $1
        LEFT JOIN ${STOCK_ENTRIES} ON shop_id = $1 AND sake_id = catalog_sake.id`,
      values: [shop.id],
      orderBy: `entries.retired NULLS LAST, ${SAKE_ORDER}`,
      searchTextColumn,
      plainTextColumns,
    },
    filters: [
      {
        key: 'all',
        label: 'All sake',
        condition: 'NOT catalog_sake.retired',
        emptyMessage: 'Add sake to the catalog first.',
      },
      ...STOCK_FILTERS,
    ],
    columns: [SAKE_COLUMN, LAST_SEEN_COLUMN, ACTION_COLUMN],
  };
}
