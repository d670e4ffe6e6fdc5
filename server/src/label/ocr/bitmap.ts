export interface Bitmap {
  /** One element per pixel: 8-bit red, green and blue, from the least significant byte. */
  pixels: Int32Array;
  width: number;
  height: number;
}

const RED_BLUE_MASK = 0xff00ff;
const GREEN_MASK = 0xff00;

/** `weight` is the share of `second`, from 0 to 256. Red and blue share one multiplication. */
function blendPixels(first: number, second: number, weight: number): number {
  const redBlue =
    Math.imul(first & RED_BLUE_MASK, 256 - weight) + Math.imul(second & RED_BLUE_MASK, weight);
  const green = (first & GREEN_MASK) * (256 - weight) + (second & GREEN_MASK) * weight;
  return ((redBlue >> 8) & RED_BLUE_MASK) | ((green >> 8) & GREEN_MASK);
}

/** Interpolates bilinearly. Pixel centres lie at half coordinates, and edge pixels repeat outwards. */
export function samplePixel({ pixels, width, height }: Bitmap, x: number, y: number): number {
  // Fixed point, with 8 fractional bits.
  const fixedX = Math.max(0, Math.min((width - 1) << 8, (x * 256 - 128) | 0));
  const fixedY = Math.max(0, Math.min((height - 1) << 8, (y * 256 - 128) | 0));
  const upper = (fixedY >> 8) * width + (fixedX >> 8);
  const lower = fixedY & 255 ? upper + width : upper;
  const right = fixedX & 255 ? 1 : 0;
  return blendPixels(
    blendPixels(pixels[upper] ?? 0, pixels[upper + right] ?? 0, fixedX & 255),
    blendPixels(pixels[lower] ?? 0, pixels[lower + right] ?? 0, fixedX & 255),
    fixedY & 255,
  );
}

export function halveBitmap(source: Bitmap): Bitmap {
  const width = source.width >> 1;
  const height = source.height >> 1;
  const pixels = new Int32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      pixels[y * width + x] = samplePixel(source, 2 * x + 1, 2 * y + 1);
  }
  return { pixels, width, height };
}
