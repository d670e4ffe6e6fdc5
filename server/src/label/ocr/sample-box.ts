import type { Box } from './box';
import type { Photo } from './photo';

/** Planar BGR scaled to ±1, the input layout of PP-OCR models. */
export interface ModelInput {
  values: Float32Array;
  width: number;
  height: number;
}

/** Converts to pixel-centre coordinates that leave room for the next pixel. */
function clampCoordinate(coordinate: number, size: number): number {
  return Math.max(0, Math.min(size - 1.01, coordinate - 0.5));
}

/** Resamples `box` bilinearly, its reading direction left to right. Edge pixels repeat outwards. */
export function sampleBox(photo: Photo, box: Box, width: number, height: number): ModelInput {
  const alongStep = box.length / width;
  const acrossStep = box.thickness / height;
  const idealLevel = Math.floor(Math.log2(Math.min(alongStep, acrossStep)) + 0.3);
  const level = Math.max(0, Math.min(photo.mipmaps.length, idealLevel));
  const { pixels, width: sourceWidth, height: sourceHeight } = photo.mipmaps[level - 1] ?? photo;
  const scale = 2 ** -level;
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  const stride = sourceWidth * 3;
  const planeSize = width * height;
  const values = new Float32Array(3 * planeSize);
  const interpolateRow = (offset: number, weight: number) =>
    (pixels[offset] ?? 0) * (1 - weight) + (pixels[offset + 3] ?? 0) * weight;

  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const along = (column + 0.5) * alongStep - box.length / 2;
      const curveOffset = (box.bend ?? 0) * (((2 * along) / box.length) ** 2 - 1 / 3);
      const across = (row + 0.5) * acrossStep - box.thickness / 2 + curveOffset;
      const x = clampCoordinate((box.x + along * cos - across * sin) * scale, sourceWidth);
      const y = clampCoordinate((box.y + along * sin + across * cos) * scale, sourceHeight);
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
