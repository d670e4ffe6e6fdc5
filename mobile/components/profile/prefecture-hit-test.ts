import shapes from '@/assets/prefecture-shapes.json';

interface Point {
  x: number;
  y: number;
}

// In map units. Lets a tap in the sea select an island that is smaller than a fingertip.
const COAST_TOLERANCE = 24;

/** Each path is a list of polygons, written as "Mx y x y …Z". */
function parsePolygons(path: string): Point[][] {
  return path.split('Z').map((polygon) =>
    [...polygon.matchAll(/([\d.]+) ([\d.]+)/g)].map(([, x, y]) => ({
      x: Number(x),
      y: Number(y),
    })),
  );
}

/** Ray casting: a point is inside if a ray from it crosses an odd number of edges. */
function isInsidePolygon({ x, y }: Point, polygon: Point[]): boolean {
  const crossedEdges = polygon.filter((start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start;
    return (
      start.y > y !== end.y > y &&
      x < start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y)
    );
  });
  return crossedEdges.length % 2 === 1;
}

function measureDistance(point: Point, polygons: Point[][]): number {
  if (polygons.some((polygon) => isInsidePolygon(point, polygon))) return 0;
  return Math.min(...polygons.flat().map(({ x, y }) => Math.hypot(x - point.x, y - point.y)));
}

/** Returns the code of the prefecture at or near `point`, which is in map units. */
export function findPrefectureAt(point: Point): number | undefined {
  const distances = shapes.paths.map((path) => measureDistance(point, parsePolygons(path)));
  const minDistance = Math.min(...distances);
  return minDistance <= COAST_TOLERANCE ? distances.indexOf(minDistance) + 1 : undefined;
}
