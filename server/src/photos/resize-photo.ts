import { ApiError, MAX_PHOTO_PIXELS } from '@kikicho/domain';
import sharp from 'sharp';

const MAX_STORED_EDGE_PIXELS = 1024;

/** Re-encodes `image` as a small, upright JPEG. sharp drops all metadata, including GPS. */
export async function resizePhoto(image: Buffer): Promise<Buffer> {
  try {
    return await sharp(image, { limitInputPixels: MAX_PHOTO_PIXELS, autoOrient: true })
      .resize(MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 })
      .timeout({ seconds: 10 })
      .toBuffer();
  } catch {
    throw new ApiError(
      'bad_image',
      `The file is not a complete image of at most ${MAX_PHOTO_PIXELS} pixels`,
    );
  }
}
