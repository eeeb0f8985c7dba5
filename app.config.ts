import path from 'node:path';
import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.moftah.partners';
const BRAND_COLOR = '#1e40af';

const serverUrl = process.env.MOFTAH_PUBLIC_URL;
const certificatePath = process.env.MOFTAH_UPDATE_CERTIFICATE;

/** A build without a certificate takes no updates, rather than unsigned ones. */
const updates: ExpoConfig['updates'] =
  serverUrl && certificatePath
    ? {
        url: new URL('/updates/manifest', serverUrl).href,
        codeSigningCertificate: path.relative(__dirname, certificatePath),
        codeSigningMetadata: { keyid: 'main', alg: 'rsa-v1_5-sha256' },
      }
    : { enabled: false };

const config: ExpoConfig = {
  name: 'Moftah',
  slug: 'moftah',
  scheme: 'moftah',
  version,
  runtimeVersion: version,
  updates,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { ar: './assets/locales/ar.json' },
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    googleServicesFile: process.env.MOFTAH_ANDROID_PUSH_CONFIG,
    // The offline cache holds clients' names and phone numbers.
    allowBackup: false,
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Moftah uses the camera to photograph your ID, licence or firm logo.',
        photosPermission: 'Moftah uses your photos to attach your ID, licence or firm logo.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
  ],
  extra: { apiUrl: serverUrl },
};

export default config;
