import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@kikicho/domain';
import sharp, { type Sharp } from 'sharp';
import { LabelReaderError } from '../label-reader';
import { halveBitmap, type Bitmap } from './bitmap';

/** An upright photo with its mipmaps, each half the size of the previous one. */
export interface Photo extends Bitmap {
  mipmaps: Bitmap[];
}

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_SIDE = 2048;
const MIN_MIPMAP_SIDE = 64;

/** Applies the EXIF orientation, fits the photo within `maxSide` and drops transparency. */
export function normalizePhoto(bytes: Uint8Array, maxSide: number): Sharp {
  return sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
}

function rejectImage(error: unknown): never {
  throw new LabelReaderError('bad_image', `Cannot decode the photo: ${String(error)}`);
}

async function validatePhoto(bytes: Uint8Array): Promise<void> {
  if (bytes.length === 0) rejectImage('0 bytes');
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw new LabelReaderError('too_large', `Photo exceeds ${MAX_PHOTO_BYTES} bytes`);
  }
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(rejectImage);
  if (!PHOTO_FORMATS.includes(header.format)) rejectImage(`unsupported format ${header.format}`);
  if (header.width * header.height > MAX_PHOTO_PIXELS) {
    throw new LabelReaderError('too_large', `Photo exceeds ${MAX_PHOTO_PIXELS} pixels`);
  }
}

export async function decodePhoto(bytes: Uint8Array): Promise<Photo> {
  await validatePhoto(bytes);
  const { data, info } = await normalizePhoto(bytes, MAX_SIDE)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectImage);

  const pixels = new Int32Array(data.buffer, data.byteOffset, info.width * info.height);
  const photo: Photo = { pixels, width: info.width, height: info.height, mipmaps: [] };
  let smallest: Bitmap = photo;
  while (Math.min(smallest.width, smallest.height) >= 2 * MIN_MIPMAP_SIDE) {
    smallest = halveBitmap(smallest);
    photo.mipmaps.push(smallest);
  }
  return photo;
}
