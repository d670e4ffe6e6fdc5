import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@kikicho/domain';
import sharp, { type Sharp } from 'sharp';
import { LabelReaderError } from '../label-reader';

/** Interleaved 8-bit RGB. */
export interface Bitmap {
  pixels: Uint8Array;
  width: number;
  height: number;
}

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

function halveBitmap(source: Bitmap): Bitmap {
  const width = source.width >> 1;
  const height = source.height >> 1;
  const pixels = new Uint8Array(width * height * 3);
  const stride = source.width * 3;
  const sourcePixels = source.pixels;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      for (let channel = 0; channel < 3; channel++) {
        const upper = 2 * y * stride + 6 * x + channel;
        const lower = upper + stride;
        const upperSum = (sourcePixels[upper] ?? 0) + (sourcePixels[upper + 3] ?? 0);
        const lowerSum = (sourcePixels[lower] ?? 0) + (sourcePixels[lower + 3] ?? 0);
        pixels[3 * (y * width + x) + channel] = (upperSum + lowerSum + 2) >> 2;
      }
    }
  }
  return { pixels, width, height };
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
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectImage);

  const photo: Photo = { pixels: data, width: info.width, height: info.height, mipmaps: [] };
  let smallest: Bitmap = photo;
  while (Math.min(smallest.width, smallest.height) >= 2 * MIN_MIPMAP_SIDE) {
    smallest = halveBitmap(smallest);
    photo.mipmaps.push(smallest);
  }
  return photo;
}
