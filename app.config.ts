// Lets this file, and the plugins that it names, import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import type { Language } from './src/constants/languages';
import { palettes } from './src/constants/theme';

const APP_ID = 'app.rollspur';

const permissionTexts = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Rollspur uses your location to record your route, speed and distance. Your rides stay on this phone.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Rollspur keeps recording while your phone is locked in your pocket. It uses your location only during a ride.',
  },
  de: {
    NSLocationWhenInUseUsageDescription:
      'Rollspur nutzt deinen Standort, um Strecke, Tempo und Distanz aufzuzeichnen. Deine Fahrten bleiben auf diesem Handy.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Rollspur zeichnet weiter auf, wenn dein Handy gesperrt in der Tasche steckt. Dein Standort wird nur während einer Fahrt genutzt.',
  },
} satisfies Record<Language, Record<string, string>>;

const config: ExpoConfig = {
  name: 'Rollspur',
  slug: 'rollspur',
  scheme: 'rollspur',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  icon: './assets/icon.png',
  locales: { en: { ios: permissionTexts.en }, de: { ios: permissionTexts.de } },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    // Audio keeps the countdown audible behind a locked screen.
    infoPlist: { ...permissionTexts.en, CFBundleAllowMixedLocalizations: true, UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
      backgroundColor: palettes.dark.canvas,
    },
    // Fixes arrive as persisted jobs, and scheduling one without this permission crashes.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    './plugins/withoutPush.ts',
    './plugins/withoutAndroidCloudBackup.ts',
    './plugins/withoutICloudBackup.ts',
    '@maplibre/maplibre-react-native',
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    'expo-localization',
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: palettes.light.accent }],
    // The router's site map would be open to a link in mid-ride.
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark-light.png',
        imageWidth: 136,
        backgroundColor: palettes.light.canvas,
        dark: { image: './assets/mark-dark.png', backgroundColor: palettes.dark.canvas },
      },
    ],
    ['expo-widgets', { bundleIdentifier: `${APP_ID}.activity`, groupIdentifier: `group.${APP_ID}` }],
  ],
};

export default config;
