import { z } from 'zod';
import {
  calendarDateSchema,
  createLocalizedTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_NAME_LENGTH,
  prefectureCodeSchema,
} from './fields';
import { MAX_DESCRIPTION_LENGTH } from './sake';

const placeSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  address: createTextSchema(MAX_NAME_LENGTH),
  prefectureCode: prefectureCodeSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
});
export type Place = z.infer<typeof placeSchema>;
export type Coordinates = Pick<Place, 'lat' | 'lng'>;

export const shopSchema = placeSchema.extend({
  placeRef: createTextSchema(MAX_NAME_LENGTH),
  /** When the requested sake was last seen in stock. Null when no sake was requested. */
  lastSeen: calendarDateSchema.nullable(),
});
export type Shop = z.infer<typeof shopSchema>;

export const barSchema = placeSchema.extend({
  rareBottles: z.array(createRequiredTextSchema(MAX_NAME_LENGTH)).max(100, 'too_many'),
  vibe: createLocalizedTextSchema(MAX_DESCRIPTION_LENGTH),
});
export type Bar = z.infer<typeof barSchema>;

const EARTH_RADIUS_KM = 6371;

/** Great-circle distance by the haversine formula. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}
