import { z } from 'zod';
import type { Grade } from './grades';

export const FLAVOR_AXES = ['aroma', 'sweetness', 'acidity', 'body', 'cleanness'] as const;
export type FlavorAxis = (typeof FLAVOR_AXES)[number];

export const MIN_AXIS_VALUE = 1;
export const MAX_AXIS_VALUE = 5;

const axisValueSchema = z.int().min(MIN_AXIS_VALUE).max(MAX_AXIS_VALUE);
export const flavorSchema = z.object({
  aroma: axisValueSchema,
  sweetness: axisValueSchema,
  acidity: axisValueSchema,
  body: axisValueSchema,
  cleanness: axisValueSchema,
});
export type Flavor = z.infer<typeof flavorSchema>;

export function buildFlavor(getAxisValue: (axis: FlavorAxis) => number): Flavor {
  return Object.fromEntries(FLAVOR_AXES.map((axis) => [axis, getAxisValue(axis)])) as Flavor;
}

/** Used for picks when a curator has not set a sake's axes. */
export const DEFAULT_FLAVOR_BY_GRADE: Record<Grade, Flavor> = {
  junmai_daiginjo: { aroma: 5, sweetness: 3, acidity: 2, body: 2, cleanness: 4 },
  daiginjo: { aroma: 5, sweetness: 3, acidity: 2, body: 1, cleanness: 5 },
  junmai_ginjo: { aroma: 4, sweetness: 3, acidity: 3, body: 3, cleanness: 4 },
  ginjo: { aroma: 4, sweetness: 2, acidity: 2, body: 2, cleanness: 4 },
  tokubetsu_junmai: { aroma: 3, sweetness: 3, acidity: 3, body: 4, cleanness: 3 },
  junmai: { aroma: 2, sweetness: 3, acidity: 4, body: 4, cleanness: 2 },
  honjozo: { aroma: 2, sweetness: 2, acidity: 2, body: 2, cleanness: 4 },
  futsu: { aroma: 1, sweetness: 3, acidity: 2, body: 3, cleanness: 3 },
  other: { aroma: 3, sweetness: 3, acidity: 3, body: 3, cleanness: 3 },
};
