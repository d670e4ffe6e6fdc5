import { samplePixel } from './bitmap';
import type { Box } from './box';
import type { Photo } from './photo';

/** Planar BGR, the input layout of PP-OCR models. */
export interface ModelInput {
  values: Float32Array;
  width: number;
  height: number;
}

export interface InputFormat {
  width: number;
  height: number;
  /** Each 8-bit value becomes `(value - mean) / deviation`. */
  mean: number;
  deviation: number;
}

// Prefers a slightly too small mipmap to one that aliases.
const MIPMAP_BIAS = 0.3;

/** Resamples `box` bilinearly, its reading direction left to right. Edge pixels repeat outwards. */
export function sampleBox(photo: Photo, box: Box, format: InputFormat): ModelInput {
  const { width, height, mean, deviation } = format;
  const minStep = Math.min(box.length / width, box.thickness / height);
  const idealLevel = Math.floor(Math.log2(minStep) + MIPMAP_BIAS);
  const level = Math.max(0, Math.min(photo.mipmaps.length, idealLevel));
  const source = photo.mipmaps[level - 1] ?? photo;
  const scale = 2 ** -level;
  const cos = Math.cos(box.angle) * scale;
  const sin = Math.sin(box.angle) * scale;

  const centerXs = new Float64Array(width);
  const centerYs = new Float64Array(width);
  for (let column = 0; column < width; column++) {
    const position = (2 * column + 1) / width - 1;
    const along = (position * box.length) / 2;
    const across = (box.bend ?? 0) * (position ** 2 - 1 / 3);
    centerXs[column] = box.x * scale + along * cos - across * sin - 0.5;
    centerYs[column] = box.y * scale + along * sin + across * cos - 0.5;
  }

  const gain = 1 / deviation;
  const planeSize = width * height;
  const values = new Float32Array(3 * planeSize);
  for (let row = 0; row < height; row++) {
    const across = ((row + 0.5) / height - 0.5) * box.thickness;
    for (let column = 0; column < width; column++) {
      const x = (centerXs[column] ?? 0) - across * sin;
      const y = (centerYs[column] ?? 0) + across * cos;
      const pixel = samplePixel(source, x, y);
      const index = row * width + column;
      values[index] = (((pixel >> 16) & 255) - mean) * gain;
      values[index + planeSize] = (((pixel >> 8) & 255) - mean) * gain;
      values[index + 2 * planeSize] = ((pixel & 255) - mean) * gain;
    }
  }
  return { values, width, height };
}
