import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../adapters';

const EXTENSION = '.jpg';

function getPhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

const getPhotoFile = (photoId: string) => new File(getPhotoDirectory(), photoId + EXTENSION);

export const nativePhotoFiles: PhotoFiles = {
  importPhoto: async (photoId, sourceUri) => new File(sourceUri).move(getPhotoFile(photoId)),
  writePhoto: async (photoId, jpeg) => getPhotoFile(photoId).write(jpeg),
  readPhoto: async (photoId) => getPhotoFile(photoId).bytes(),
  getPhotoUri: async (photoId) => getPhotoFile(photoId).uri,
  listPhotoIds: async () =>
    getPhotoDirectory()
      .list()
      .map((file) => file.name.replace(EXTENSION, '')),
  deletePhoto: async (photoId) => getPhotoFile(photoId).delete(),
};
