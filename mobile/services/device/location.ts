import type { Coordinates } from '@kikicho/domain';
import * as Location from 'expo-location';

// A recent fix answers at once, where a new one can take many seconds indoors.
const RECENT_FIX = { maxAge: 60_000, requiredAccuracy: 200 };

/** Reads the permission without prompting. */
export async function getLocationPermission(): Promise<`${Location.PermissionStatus}`> {
  return (await Location.getForegroundPermissionsAsync()).status;
}

/** Prompts for permission if needed. Returns null if it is denied, and throws if there is no fix. */
export async function requestCurrentLocation(): Promise<Coordinates | null> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } =
    (await Location.getLastKnownPositionAsync(RECENT_FIX)) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
  return { lat: coords.latitude, lng: coords.longitude };
}
