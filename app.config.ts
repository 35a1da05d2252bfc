import type { ExpoConfig } from 'expo/config';

import english from './assets/locales/en.json';
import { description, version } from './package.json';

const APP_ID = 'app.kkachi';
const BRAND = '#124fa8';

const config: ExpoConfig = {
  name: 'Kkachi',
  slug: 'kkachi',
  scheme: 'kkachi',
  version,
  description,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en: './assets/locales/en.json', ko: './assets/locales/ko.json' },
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Local networking lets a development build reach Metro and a relay on the LAN.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
    // Libraries declare these. Kkachi only adds photos, and never reads any.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    // Listed first because a plugin sees the changes of those listed after it.
    './plugins/without-push-entitlement.ts',
    './plugins/without-system-backup.ts',
    './plugins/without-cleartext.ts',
    'expo-router',
    'expo-background-task',
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-media-library',
      {
        granularPermissions: [],
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        savePhotosPermission: english.ios.NSPhotoLibraryAddUsageDescription,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#edf2f7',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#0b111c' },
      },
    ],
  ],
};

export default config;
