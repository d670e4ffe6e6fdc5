import { openDatabaseAsync } from 'expo-sqlite';
import type { DeviceAdapters } from '@/services/device/adapters';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserPlaceMap } from './BrowserPlaceMap';
import { browserPhotoFiles } from './photo-files';

const TOKEN_KEY = 'sessionToken';

export const browserAdapters: DeviceAdapters = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  openConnection: () => openDatabaseAsync('kikicho.db'),
  createId: () => crypto.randomUUID(),
  tokenStore: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  photoFiles: browserPhotoFiles,
  DatePicker: BrowserDatePicker,
  PlaceMap: BrowserPlaceMap,
  openDirections: async ({ lat, lng }) => alert(`A phone opens its maps app at ${lat}, ${lng}.`),
  openSystemSettings: async () =>
    alert("A phone opens its settings. Here, use the browser's site settings."),
};
