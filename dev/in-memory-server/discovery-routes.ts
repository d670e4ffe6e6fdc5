import {
  ApiError,
  buildTasteProfile,
  ENDPOINTS,
  estimateReadiness,
  type Review,
  type Sake,
  selectDailyPick,
  selectPicks,
} from '@kikicho/domain';
import { drawBottlePicture } from '../fixtures/bottle-picture';
import type { InMemoryPlugin } from './state';

export const discoveryRoutes: InMemoryPlugin = async (app, { state }) => {
  const { catalog, fixtures } = state;

  function requireSake(isMatch: (sake: Sake) => boolean): Sake {
    const sake = catalog.find(isMatch);
    if (!sake) throw new ApiError('not_found', 'No sake matches the request');
    return sake;
  }

  function listReviews(): Review[] {
    const reviews = [...state.accountsByEmail.values()].flatMap((account) =>
      state
        .listTastings(account)
        .filter(({ tasting }) => tasting.shared)
        .map(({ sake, tasting: { id, sakeId, rating, notes } }) => ({
          id,
          tastingId: id,
          displayName: account.user.displayName,
          sakeId,
          sake,
          rating,
          notes,
          createdAt: account.shareTimestamps.get(id) ?? '',
        })),
    );
    return reviews.sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  }

  app.route({
    ...ENDPOINTS.getCatalogChanges,
    handler: async ({ query }) => ({
      sake: query.cursor === 1 ? [] : catalog,
      brands: query.cursor === 1 ? [] : fixtures.brands,
      cursor: 1,
      hasMore: false,
      reviewerCounts: {},
    }),
  });

  app.route({
    ...ENDPOINTS.findSakeByBarcode,
    handler: async ({ query }) => requireSake((sake) => sake.barcodes.includes(query.barcode)),
  });

  app.route({
    ...ENDPOINTS.getCatalogPhoto,
    handler: async ({ params }, reply) =>
      reply
        .type('image/jpeg')
        .send(await drawBottlePicture(requireSake(({ id }) => id === params.id))),
  });

  app.route({
    ...ENDPOINTS.getPicks,
    async handler(request) {
      const tastings = request.user ? state.listTastings(state.requireAccount(request)) : [];
      return selectPicks({
        eligibleSake: catalog,
        profile: buildTasteProfile(
          tastings.map(({ tasting, sake }) => ({ ...sake, ...tasting, tastingCount: 1 })),
        ),
        tastedSakeIds: new Set(tastings.map(({ sake }) => sake.id)),
        reviewerCounts: {},
      });
    },
  });

  app.route({
    ...ENDPOINTS.getDailyPick,
    async handler({ query: { date } }) {
      const sakeId = selectDailyPick(
        date,
        catalog.map(({ id }) => id),
      );
      return { date, sake: requireSake(({ id }) => id === sakeId) };
    },
  });

  app.route({
    ...ENDPOINTS.listReviews,
    handler: async ({ query: { sakeId, limit } }) =>
      listReviews()
        .filter((review) => !sakeId || review.sakeId === sakeId)
        .slice(0, limit),
  });

  // There is no back office here to show reports in.
  app.route({ ...ENDPOINTS.reportReview, handler: (_request, reply) => reply.code(204).send() });

  app.route({
    ...ENDPOINTS.listShops,
    handler: async ({ query: { sakeId, prefecture } }) =>
      fixtures.shops
        .filter((shop) => !prefecture || shop.prefectureCode === prefecture)
        .map((shop) => ({
          ...shop,
          lastSeen:
            fixtures.stock.find((row) => row.shopId === shop.id && row.sakeId === sakeId)
              ?.lastSeen ?? null,
        }))
        .filter((shop) => !sakeId || shop.lastSeen),
  });

  app.route({
    ...ENDPOINTS.listBars,
    handler: async ({ query: { prefecture, rare } }) =>
      fixtures.bars
        .filter((bar) => !prefecture || bar.prefectureCode === prefecture)
        .filter((bar) => !rare || bar.rareBottles.length > 0),
  });

  app.route({ ...ENDPOINTS.getReadiness, handler: async ({ body }) => estimateReadiness(body) });
};
