// Regenerates the prefecture map: node --import tsx dev/assets/build-prefecture-shapes.ts
import { readFile, writeFile } from 'node:fs/promises';
import { PREFECTURES } from '@kikicho/domain';

type Point = [x: number, y: number];
type Island = Point[];

const OUTPUT_FILE = new URL('../../mobile/assets/prefecture-shapes.json', import.meta.url);
const sourceSvg = await readFile(new URL(import.meta.resolve('@svg-maps/japan/japan.svg')), 'utf8');

// In the source's coordinates.
const MIN_ISLAND_SIZE = 3.2;
const AMAMI_SOUTHERN_LIMIT = 450;
const MAINLAND_OFFSET: Point = [-92, 2];
const OKINAWA_OFFSET: Point = [226, -84];

/** The source's paths consist only of relative moves and implicit relative lines. */
function readIslands(prefectureName: string): Island[] {
  const pathData = new RegExp(`id="${prefectureName.toLowerCase()}"[^>]*?\\sd="([^"]+)"`).exec(
    sourceSvg,
  )?.[1];
  if (!pathData) throw new Error(`japan.svg has no path for ${prefectureName}`);
  let subpathStart: Point = [0, 0];
  return pathData
    .split('m')
    .slice(1)
    .map((subpath) => {
      let [x, y] = subpathStart;
      const island = [...subpath.matchAll(/(\S+),(\S+)/g)].map(([, dx, dy]): Point => [
        (x += Number(dx)),
        (y += Number(dy)),
      ]);
      subpathStart = island[0] ?? subpathStart;
      return island;
    });
}

function measureIsland(island: Island): number {
  const getSpan = (values: number[]) => Math.max(...values) - Math.min(...values);
  return Math.max(getSpan(island.map(([x]) => x)), getSpan(island.map(([, y]) => y)));
}

function formatPath(islands: Island[], [offsetX, offsetY]: Point): string {
  const formatPoint = ([x, y]: Point) => `${(x + offsetX).toFixed(1)} ${(y + offsetY).toFixed(1)}`;
  return islands
    .filter((island) => measureIsland(island) >= MIN_ISLAND_SIZE)
    .map((island) => `M${island.map(formatPoint).join(' ')}Z`)
    .join('');
}

// The source draws the Amami Islands as part of Okinawa, but they belong to Kagoshima.
const isAmami = (island: Island) => island.every(([, y]) => y < AMAMI_SOUTHERN_LIMIT);

function buildPath(prefectureName: string): string {
  const islands = readIslands(prefectureName);
  if (prefectureName === 'Okinawa')
    return formatPath(
      islands.filter((island) => !isAmami(island)),
      OKINAWA_OFFSET,
    );
  if (prefectureName === 'Kagoshima') islands.push(...readIslands('Okinawa').filter(isAmami));
  return formatPath(islands, MAINLAND_OFFSET);
}

const shapes = {
  credit: 'Adapted from the map of Japan by MapSVG, in @svg-maps/japan (CC BY 4.0)',
  width: 348,
  height: 452,
  okinawaInset: { x: 214, y: 360, width: 120, height: 86 },
  paths: PREFECTURES.map(({ name }) => buildPath(name.en)),
};
await writeFile(OUTPUT_FILE, `${JSON.stringify(shapes, null, 2)}\n`);
