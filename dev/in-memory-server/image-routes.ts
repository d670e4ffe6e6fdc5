import {
  ApiError,
  EMPTY_LABEL_READING,
  ENDPOINTS,
  type LabelReading,
  MAX_PHOTO_BYTES,
} from '@kikicho/domain';
import { acceptImageBodies, getImageBody } from '@kikicho/server/http/image-body';
import { getQuota, type InMemoryPlugin } from './state';

const FIXED_BACK_READING: LabelReading = {
  ...EMPTY_LABEL_READING,
  grade: 'junmai_daiginjo',
  polishingRatio: 45,
  abv: 16,
};
const FIXED_FRONT_READING: LabelReading = {
  ...FIXED_BACK_READING,
  abv: null,
  name: '獺祭 純米大吟醸 45',
  brand: '獺祭',
  brewery: '旭酒造',
  prefectureCode: 35,
};

export const imageRoutes: InMemoryPlugin = async (app, { state }) => {
  acceptImageBodies(app);

  app.route({
    ...ENDPOINTS.scanLabel,
    bodyLimit: MAX_PHOTO_BYTES,
    async handler(request) {
      const { scanId, backOf } = request.query;
      if (backOf) return FIXED_BACK_READING;
      if (!request.user) return FIXED_FRONT_READING;
      const account = state.requireAccount(request);
      if (!account.scanIds.has(scanId) && getQuota(account).remaining === 0) {
        throw new ApiError('quota_exhausted', 'No scans remain');
      }
      account.scanIds.add(scanId);
      return { ...FIXED_FRONT_READING, quota: getQuota(account) };
    },
  });

  app.route({
    ...ENDPOINTS.uploadPhoto,
    bodyLimit: MAX_PHOTO_BYTES,
    async handler(request, reply) {
      state.requireAccount(request).photos.set(request.params.id, getImageBody(request));
      return reply.code(204).send();
    },
  });

  app.route({
    ...ENDPOINTS.downloadPhoto,
    async handler(request, reply) {
      const jpeg = state.requireAccount(request).photos.get(request.params.id);
      return jpeg ? reply.type('image/jpeg').send(jpeg) : reply.callNotFound();
    },
  });
};
