import type { ExpoConfig } from 'expo/config';

const APP_ID = 'kr.movingquotes.app';
const BRAND = '#064B5C';

const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Moving Quotes',
  slug: 'moving-quotes',
  scheme: 'movingquotes',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { ko: './assets/locales/ko.json' },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/images/mark.png', backgroundColor: BRAND },
    // Without Firebase's file, Android gives the app no push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Expo's template asks to draw over other apps, which only its developer menu does.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/images/icon.png' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false } }],
    // Built with Xcode 27, an app without the scene life cycle stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-font',
    'expo-image',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    ['expo-notifications', { icon: './assets/images/mark.png', color: BRAND }],
    [
      'expo-splash-screen',
      { image: './assets/images/mark.png', imageWidth: 200, backgroundColor: BRAND },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Photos of your belongings help movers quote accurately. Movers also send their documents as photos.',
        cameraPermission:
          'Take photos of your belongings for accurate quotes, or of your documents to verify your business.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location fills in the address you are moving from.',
        motionUsagePermission: false,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ],
  experiments: { typedRoutes: true },
  extra: {
    hasGoogleMapsKey: Boolean(googleMapsKey),
    pushProjectId: process.env.EXPO_PROJECT_ID,
  },
};

export default config;
