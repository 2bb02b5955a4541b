const englishPermissionTexts = require('./assets/locales/en.json').ios;
const { version } = require('./package.json');

const APPLICATION_ID = 'app.waydesk.mobile';
const GOLD = '#F5B425';
const NAVY = '#0A3A6B';
const DARK_NAVY = '#111C2B';

function assertHttpsApiUrl(apiUrl) {
  if (apiUrl && URL.canParse(apiUrl) && new URL(apiUrl).protocol === 'https:') return;
  throw new Error(
    `EXPO_PUBLIC_API_URL (${apiUrl || 'not set'}) must be the HTTPS address of the Waydesk server in a production ` +
      'build, such as https://desk.example.com. See docs/phone-builds.md.',
  );
}

module.exports = function createAppConfig() {
  // Expo sets NODE_ENV to production for `expo export` and for the bundling step of a release build.
  if (process.env.NODE_ENV === 'production') assertHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL);

  return {
    name: 'Waydesk',
    slug: 'waydesk',
    scheme: 'waydesk',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { en: './assets/locales/en.json', es: './assets/locales/es.json' },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Local networking lets the development build reach Metro and the API over HTTP.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      // A restored backup would bring back an old operation queue.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: GOLD,
      },
      // expo-task-manager schedules persisted jobs; without this permission the first location crashes the process.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
      // WRITE_EXTERNAL_STORAGE stays, because expo-image-picker needs it for the camera up to Android 9.
      blockedPermissions: ['android.permission.READ_EXTERNAL_STORAGE', 'android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
      [
        'expo-location',
        {
          locationWhenInUsePermission: englishPermissionTexts.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: englishPermissionTexts.NSLocationAlwaysAndWhenInUseUsageDescription,
          locationAlwaysPermission: englishPermissionTexts.NSLocationAlwaysUsageDescription,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: './assets/notification-icon.png',
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: englishPermissionTexts.NSCameraUsageDescription,
          photosPermission: englishPermissionTexts.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-localization', { supportedLocales: ['en', 'es'] }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 112,
          backgroundColor: NAVY,
          dark: { backgroundColor: DARK_NAVY },
        },
      ],
      ['./plugins/withAsyncStorageSize', { sizeMb: 200 }],
    ],
  };
};
