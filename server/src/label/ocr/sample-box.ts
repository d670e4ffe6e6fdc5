import { toPhotoPoint, type Box } from './box';
import type { Photo } from './photo';

/** Planar BGR scaled to ±1, the input layout of PP-OCR models. */
export interface ModelInput {
  values: Float32Array;
  width: number;
  height: number;
}

/** Resamples `box` bilinearly, its reading direction left to right. Edge pixels repeat outwards. */
export function sampleBox(photo: Photo, box: Box, width: number, height: number): ModelInput {
  const alongStep = box.length / width;
  const acrossStep = box.thickness / height;
  const idealLevel = Math.floor(Math.log2(Math.min(alongStep, acrossStep)) + 0.3);
  const level = Math.max(0, Math.min(photo.mipmaps.length, idealLevel));
  const { pixels, width: sourceWidth, height: sourceHeight } = photo.mipmaps[level - 1] ?? photo;
  const scale = 2 ** -level;
  const stepX = Math.cos(box.angle) * alongStep * scale;
  const stepY = Math.sin(box.angle) * alongStep * scale;
  const stride = sourceWidth * 3;
  const planeSize = width * height;
  const values = new Float32Array(3 * planeSize);
  const interpolateRow = (offset: number, weight: number) =>
    (pixels[offset] ?? 0) * (1 - weight) + (pixels[offset + 3] ?? 0) * weight;

  for (let row = 0; row < height; row++) {
    const across = (row + 0.5) * acrossStep - box.thickness / 2;
    const start = toPhotoPoint(box, (alongStep - box.length) / 2, across);
    for (let column = 0; column < width; column++) {
      const x = Math.max(0, Math.min(sourceWidth - 1.01, start.x * scale - 0.5 + column * stepX));
      const y = Math.max(0, Math.min(sourceHeight - 1.01, start.y * scale - 0.5 + column * stepY));
      const left = Math.floor(x);
      const top = Math.floor(y);
      for (let channel = 0; channel < 3; channel++) {
        const offset = top * stride + left * 3 + channel;
        const upper = interpolateRow(offset, x - left);
        const lower = interpolateRow(offset + stride, x - left);
        const value = upper + (lower - upper) * (y - top);
        values[(2 - channel) * planeSize + row * width + column] = value / 127.5 - 1;
      }
    }
  }
  return { values, width, height };
}
