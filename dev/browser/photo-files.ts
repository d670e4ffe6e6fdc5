import type { PhotoFiles } from '@/services/device/adapters';

const KEY_PREFIX = `${location.origin}/photo-files/`;
const openCache = () => caches.open('photos');

async function readPhotoResponse(photoId: string): Promise<Response> {
  const response = await (await openCache()).match(KEY_PREFIX + photoId);
  if (!response) throw new Error(`Photo ${photoId} is not in the cache`);
  return response;
}

async function writePhoto(photoId: string, jpeg: BodyInit): Promise<void> {
  await (await openCache()).put(KEY_PREFIX + photoId, new Response(jpeg));
}

/** Keeps photos in the browser's Cache Storage. */
export const browserPhotoFiles: PhotoFiles = {
  writePhoto,
  importPhoto: async (photoId, sourceUri) =>
    writePhoto(photoId, await (await fetch(sourceUri)).blob()),
  readPhoto: async (photoId) => (await readPhotoResponse(photoId)).bytes(),
  getPhotoUri: async (photoId) =>
    URL.createObjectURL(await (await readPhotoResponse(photoId)).blob()),
  listPhotoIds: async () =>
    (await (await openCache()).keys()).map(({ url }) => url.replace(KEY_PREFIX, '')),
  async deletePhoto(photoId) {
    await (await openCache()).delete(KEY_PREFIX + photoId);
  },
};
