import type { Place } from '@kikicho/domain';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking, Platform } from 'react-native';
import type { DeviceAdapters } from '../adapters';
import { NativeDatePicker } from './NativeDatePicker';
import { NativePlaceMap } from './NativePlaceMap';
import { nativePhotoFiles } from './photo-files';

const TOKEN_KEY = 'sessionToken';

// Android's map view crashes the app when the build has no API key.
const isMapAvailable =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

function buildDirectionsUrl({ lat, lng }: Place): string {
  return Platform.OS === 'ios'
    ? `maps://?daddr=${lat},${lng}`
    : `geo:${lat},${lng}?q=${lat},${lng}`;
}

async function openConnection() {
  // A shared connection would be closed when the handle from a failed startup is collected.
  const connection = await openDatabaseAsync('kikicho.db', { useNewConnection: true });
  await connection.execAsync('PRAGMA journal_mode = WAL');
  return connection;
}

export const nativeAdapters: DeviceAdapters = {
  apiUrl: Constants.expoConfig?.extra?.apiUrl as string,
  openConnection,
  createId: randomUUID,
  tokenStore: {
    readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
    writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  },
  photoFiles: nativePhotoFiles,
  DatePicker: NativeDatePicker,
  PlaceMap: isMapAvailable ? NativePlaceMap : null,
  openDirections: (place) => Linking.openURL(buildDirectionsUrl(place)),
  openSystemSettings: () => Linking.openSettings(),
};
