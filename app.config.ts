import type { ExpoConfig } from 'expo/config';

import colors from './app/theme/colors.json';
import { version } from './package.json';

const APPLICATION_ID = 'com.latchwalk.app';
const cameraPermission = 'Latchwalk uses the camera to photograph units and tasks.';
const photosPermission = 'Latchwalk adds the photos you choose to units and tasks.';

/** The URL is compiled into the bundle, and every request sends the session token to it. */
function assertHttpsApiUrl(apiUrl = ''): void {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, got "${apiUrl}"`,
    );
  }
}

export default function createConfig(): ExpoConfig {
  // Expo CLI sets NODE_ENV to production whenever it bundles for release.
  if (process.env.NODE_ENV === 'production') assertHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL);

  return {
    name: 'Latchwalk',
    slug: 'latchwalk',
    scheme: 'latchwalk',
    version,
    platforms: ['ios', 'android'],
    // Tablets rotate; the entry point locks phones to portrait.
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: colors['brand-end'].light,
      },
      // Added by the project template or by libraries. Android's photo picker needs no permission.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-camera',
        {
          cameraPermission,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 160,
          backgroundColor: colors['brand-start'].light,
          dark: { image: './assets/splash-dark.png', backgroundColor: colors['brand-end'].dark },
        },
      ],
    ],
  };
}
