// Regenerates the app icon and the mark: node --import tsx dev/assets/draw-icons.ts
import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../mobile/assets');
const INDIGO = '#1F3A5F';

/** `viewBoxSize` sets the margin around the cup, which is 100 units wide. */
function drawCup(viewBoxSize: number) {
  const origin = -viewBoxSize / 2;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024"
        viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}">
      <circle r="47" fill="#FBF7EC" stroke="#DDD2B9" stroke-width="6"/>
      <g fill="none" stroke="${INDIGO}" stroke-width="8"><circle r="25"/><circle r="11"/></g>
    </svg>`),
  );
}

await drawCup(136).flatten({ background: INDIGO }).toFile(path.join(OUTPUT_DIRECTORY, 'icon.png'));
// Android masks adaptive and splash icons to the central two thirds.
await drawCup(200).toFile(path.join(OUTPUT_DIRECTORY, 'mark.png'));
