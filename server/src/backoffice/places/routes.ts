import { getJapanDate } from '@kikicho/domain';
import type { RoutePlugin } from '../../dependencies';
import { runCatalogTransaction } from '../catalog-transaction';
import { SAKE_EDITOR } from '../catalog/sake-editor';
import { getSakeName } from '../catalog/sake-text';
import { requireRecord } from '../forms/editor';
import { addCreateRoutes, addEditRoutes, type RecordRoute } from '../forms/routes';
import { redirectWithNotice } from '../http/pages';
import { addListRoute, renderList } from '../lists/render-list';
import { buildUrl, getReturnUrl } from '../urls';
import { BAR_EDITOR, BAR_LIST } from './bars';
import { SHOP_EDITOR, SHOP_LIST } from './shops';
import { createStockEditor } from './stock-editor';
import { buildShopStockList, SHOP_PICKER_LIST, STOCK_LIST } from './stock-lists';
import { saveStock } from './stock-queries';

interface ShopStockRoute {
  Params: { id: string; sakeId: string };
}

export const placeRoutes: RoutePlugin = async (app, { pool, clock }) => {
  addListRoute(app, pool, SHOP_LIST);
  addCreateRoutes(app, pool, SHOP_EDITOR);
  addEditRoutes(app, pool, SHOP_EDITOR);

  addListRoute(app, pool, BAR_LIST);
  addCreateRoutes(app, pool, BAR_EDITOR);
  addEditRoutes(app, pool, BAR_EDITOR);

  addListRoute(app, pool, STOCK_LIST);
  addListRoute(app, pool, SHOP_PICKER_LIST);
  addEditRoutes(app, pool, createStockEditor(clock));

  app.get<RecordRoute>('/shops/:id/stock', async (request, reply) => {
    const shop = await requireRecord(pool, SHOP_EDITOR, request.params.id);
    return renderList(reply, pool, buildShopStockList(shop));
  });

  app.post<ShopStockRoute>('/shops/:id/stock/:sakeId', async (request, reply) => {
    const shop = await requireRecord(pool, SHOP_EDITOR, request.params.id);
    const sake = await requireRecord(pool, SAKE_EDITOR, request.params.sakeId);
    const lastSeen = getJapanDate(clock.now());
    await runCatalogTransaction(pool, (transaction) =>
      saveStock(transaction, { id: `${shop.id}_${sake.id}`, lastSeen, retired: false }),
    );
    const url = getReturnUrl(request) ?? buildUrl(`/shops/${shop.id}/stock`);
    return redirectWithNotice(reply, url, `${getSakeName(sake)} was seen today at ${shop.name}.`);
  });
};
