import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

const { API_URL, EAS_BUILD_PROFILE, SENTRY_DSN, SENTRY_ORG, SENTRY_PROJECT } = process.env;
const { GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } = process.env;

const BRAND = '#0F766E';
const PURPOSES = {
  en: {
    NSCameraUsageDescription: 'To photograph parcels and scan their labels.',
    NSLocationWhenInUseUsageDescription: 'To show dispatch the van while a route is active.',
  },
  ro: {
    NSCameraUsageDescription: 'Pentru a fotografia coletele și a le scana etichetele.',
    NSLocationWhenInUseUsageDescription:
      'Pentru ca dispeceratul să vadă mașina cât timp o rută este activă.',
  },
};
const camera = {
  cameraPermission: PURPOSES.en.NSCameraUsageDescription,
  microphonePermission: false,
};

/** The address is built into the app, and nothing on the phone can change it. */
function apiUrl() {
  if (!API_URL || !/^https?:\/\/./.test(API_URL))
    throw new Error("Set API_URL to the server's address, such as https://drumbun.example");
  const isRelease = EAS_BUILD_PROFILE && EAS_BUILD_PROFILE !== 'development';
  if (isRelease && !API_URL.startsWith('https://'))
    throw new Error('API_URL must start with https:// in a release build');
  return new URL(API_URL).origin;
}

// Notifee has no config plugin, and under Expo its own Maven registration often fails.
// The path starts at android/app.
const notifeeRepository = '../../../../node_modules/@notifee/react-native/android/libs';

const config: ExpoConfig = {
  name: 'Drumbun',
  slug: 'drumbun',
  scheme: 'drumbun',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: { ios: PURPOSES.en }, ro: { ios: PURPOSES.ro } },
  ios: { bundleIdentifier: 'ro.drumbun.app', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'ro.drumbun.app',
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND },
    // The saved routes hold customers' details.
    allowBackup: false,
    // Without it, the task manager crashes on the first fix.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND }],
    ['expo-image-picker', camera],
    ['expo-camera', { ...camera, recordAudioAndroid: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PURPOSES.en.NSLocationWhenInUseUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
    ['expo-build-properties', { android: { extraMavenRepos: [notifeeRepository] } }],
  ],
  extra: {
    apiUrl: apiUrl(),
    sentryDsn: SENTRY_DSN,
    hasMapsKey: { android: !!GOOGLE_MAPS_ANDROID_KEY, ios: !!GOOGLE_MAPS_IOS_KEY },
    eas: { projectId: process.env.EAS_PROJECT_ID },
  },
};

// It uploads source maps, and fails a build that has nowhere to send them.
if (SENTRY_PROJECT) {
  const project = { organization: SENTRY_ORG, project: SENTRY_PROJECT };
  config.plugins?.push(['@sentry/react-native/expo', project]);
}

// Android's default of 6 MB would fill in a few days without signal.
export default withGradleProperties(config, (project) => {
  const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
  updateAndroidBuildProperty(project.modResults, 'AsyncStorage_db_size_in_MB', '100');
  return project;
});
