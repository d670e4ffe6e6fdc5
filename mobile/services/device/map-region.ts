import type { Coordinates } from '@kikicho/domain';

const JAPAN_REGION = { latitude: 37, longitude: 137.5, latitudeDelta: 14, longitudeDelta: 14 };
const MIN_SPAN_DEGREES = 0.02;
const PADDING_FACTOR = 1.5;

function getCenterAndSpan(values: number[]): [number, number] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return [(min + max) / 2, Math.max(MIN_SPAN_DEGREES, (max - min) * PADDING_FACTOR)];
}

/** Returns a map region that shows all `points`, or all of Japan when there are none. */
export function fitMapRegion(points: Coordinates[]) {
  if (points.length === 0) return JAPAN_REGION;
  const [latitude, latitudeDelta] = getCenterAndSpan(points.map((point) => point.lat));
  const [longitude, longitudeDelta] = getCenterAndSpan(points.map((point) => point.lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}
