import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.moftah.partners';
const BRAND_COLOR = '#1e40af';

const config: ExpoConfig = {
  name: 'Moftah',
  slug: 'moftah',
  scheme: 'moftah',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
  },
  plugins: [
    'expo-secure-store',
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
  ],
  extra: { apiUrl: process.env.MOFTAH_PUBLIC_URL },
};

export default config;
