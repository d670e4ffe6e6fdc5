import sharp from 'sharp';

export function createSolidImage(background = 'white', edgePixels = 64) {
  return sharp({
    create: { width: edgePixels, height: edgePixels, channels: 3, background },
  }).jpeg();
}
