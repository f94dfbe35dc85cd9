import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Drumbun',
  slug: 'drumbun',
  scheme: 'drumbun',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'ro.drumbun.app' },
  android: {
    package: 'ro.drumbun.app',
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#0F766E' },
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-secure-store',
    'expo-localization',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: '#0F766E' },
    ],
  ],
  extra: { apiUrl: process.env.API_URL },
};

export default config;
