import { ApiError, ENDPOINTS, MAX_PHOTO_BYTES } from '@kikicho/domain';
import { requireUser } from '../auth/authentication';
import type { RoutePlugin } from '../dependencies';
import { acceptImageBodies, getImageBody } from '../http/image-body';
import { enforceRateLimit } from '../http/rate-limit';
import { findPhotoFile, savePhotoFile } from './queries';
import { resizePhoto } from './resize-photo';

export const photoRoutes: RoutePlugin = async (app, { pool, clock }) => {
  acceptImageBodies(app);

  app.route({
    ...ENDPOINTS.uploadPhoto,
    bodyLimit: MAX_PHOTO_BYTES,
    async handler(request, reply) {
      const userId = requireUser(request).id;
      await enforceRateLimit(pool, 'photoUpload', userId, clock.now());
      await savePhotoFile(
        pool,
        userId,
        request.params.id,
        await resizePhoto(getImageBody(request)),
      );
      return reply.code(204).send();
    },
  });

  app.route({
    ...ENDPOINTS.downloadPhoto,
    async handler(request, reply) {
      const jpeg = await findPhotoFile(pool, requireUser(request).id, request.params.id);
      if (!jpeg) throw new ApiError('not_found', `Photo ${request.params.id} does not exist`);
      return reply.type('image/jpeg').header('cache-control', 'no-store').send(jpeg);
    },
  });
};
