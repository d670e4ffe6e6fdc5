import { ApiError, MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@kikicho/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Journal } from '../store/journal';

// Keeps the small print of a back label legible.
const MAX_EDGE_PIXELS = 2000;
const JPEG_QUALITY = 0.85;

/** Resolves to the URI of a photo, or to null if the user cancels. */
export type PhotoSource = () => Promise<string | null>;

export async function pickLibraryPhoto(): Promise<string | null> {
  const [photo] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
  if (!photo) return null;
  const { fileSize = 0, width, height } = photo;
  if (fileSize > MAX_PHOTO_BYTES || width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError('too_large', `The photo is ${fileSize} bytes and ${width}×${height} pixels`);
  }
  return photo.uri;
}

/** Re-encoding converts HEIC, applies the EXIF orientation and drops the metadata. */
async function convertToSmallJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Decoded bitmaps are tens of megabytes each, too large to leave to the garbage collector.
  for (const nativeObject of [original, resized, context]) nativeObject.release();
  return jpeg.uri;
}

/** Stores a photo from `getPhotoUri` and returns its ID, or null if the user cancelled. */
export async function importPhoto(
  journal: Journal,
  getPhotoUri: PhotoSource,
): Promise<string | null> {
  let jpegUri;
  try {
    const uri = await getPhotoUri();
    if (!uri) return null;
    jpegUri = await convertToSmallJpeg(uri);
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError('bad_image', 'The photo could not be decoded');
  }
  const photoId = journal.createId();
  await journal.photoFiles.importPhoto(photoId, jpegUri);
  return photoId;
}
