import type { ExpoConfig } from 'expo/config';
import en from './i18n/locales/en.json';
import ja from './i18n/locales/ja.json';
import ko from './i18n/locales/ko.json';

const APP_ID = 'app.kikicho.journal';
// theme.ts imports react-native, which cannot load in the Node process that reads this file.
const ACCENT_COLOR = '#1F3A5F';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');
const androidMapsKey = process.env.ANDROID_MAPS_API_KEY;

if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must start with https:// in a release build, received ${apiUrl}`,
  );
}

function buildNativeStrings({ app, permissions }: typeof en) {
  return {
    android: { app_name: app.name },
    ios: {
      CFBundleDisplayName: app.name,
      NSCameraUsageDescription: permissions.camera,
      NSPhotoLibraryUsageDescription: permissions.photos,
      NSLocationWhenInUseUsageDescription: permissions.location,
    },
  };
}

export default {
  name: en.app.name,
  slug: 'kikicho',
  scheme: 'kikicho',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  locales: { en: buildNativeStrings(en), ko: buildNativeStrings(ko), ja: buildNativeStrings(ja) },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: ACCENT_COLOR },
    // Added by the project template and by libraries, for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: ACCENT_COLOR },
    ],
    [
      'expo-camera',
      {
        cameraPermission: en.permissions.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-image-picker', { photosPermission: en.permissions.photos, microphonePermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.permissions.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    // The plugin's own backup rules would leave a guest's journal behind on a change of phone.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: ['en', 'ko', 'ja'] }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
  ],
  extra: { apiUrl, hasAndroidMapsKey: Boolean(androidMapsKey) },
} satisfies ExpoConfig;
