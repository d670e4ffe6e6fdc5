import type { Coordinates } from '@kikicho/domain';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

// A recent fix answers at once, where a new one can take many seconds indoors.
const RECENT_FIX = { maxAge: 60_000, requiredAccuracy: 200 };

// Declining Android's settings dialog resumes the app, which would refetch and show it again.
const NEW_FIX = { mayShowUserSettingsDialog: false };

/** Reads the permission without prompting. */
export async function getLocationPermission(): Promise<`${Location.PermissionStatus}`> {
  const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
  // Android reports an expired "Only this time" grant as denied.
  const isRequestable = Platform.OS === 'android' && status === 'denied' && canAskAgain;
  return isRequestable ? 'undetermined' : status;
}

/** Prompts for permission if needed. Returns null if it is denied, and throws if there is no fix. */
export async function requestCurrentLocation(): Promise<Coordinates | null> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } =
    (await Location.getLastKnownPositionAsync(RECENT_FIX)) ??
    (await Location.getCurrentPositionAsync(NEW_FIX));
  return { lat: coords.latitude, lng: coords.longitude };
}
