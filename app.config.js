const englishPermissionTexts = require('./assets/locales/en.json').ios;
const { version } = require('./package.json');

const APPLICATION_ID = 'app.waydesk.mobile';
// The stores refuse an upload whose number is not above the previous one.
const BUILD_NUMBER = 2;
const GOLD = '#F5B425';
const NAVY = '#0A3A6B';
const DARK_NAVY = '#111C2B';
// iOS finds a font by its PostScript name, and Android gets the same name as a font family.
const FONTS = [
  { name: 'Inter-Regular', weight: 400, path: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf' },
  { name: 'Inter-Medium', weight: 500, path: '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf' },
  { name: 'Inter-SemiBold', weight: 600, path: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf' },
  { name: 'Inter-Bold', weight: 700, path: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf' },
];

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
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Local networking lets the development build reach Metro and the API over HTTP.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      // A restored backup would bring back an old operation queue.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: GOLD,
      },
      permissions: [
        // expo-task-manager schedules persisted jobs; without this permission the first location crashes the process.
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.POST_NOTIFICATIONS',
      ],
      // WRITE_EXTERNAL_STORAGE stays, because expo-image-picker needs it for the camera up to Android 9.
      blockedPermissions: ['android.permission.READ_EXTERNAL_STORAGE', 'android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
      // Plugins change Info.plist in reverse order, so this one has to be first to see every background mode.
      './plugins/withoutBackgroundFetch',
      // The same order applies to the entitlements, so this one has to precede expo-notifications.
      './plugins/withoutRemoteNotifications',
      ['expo-notifications', { icon: './assets/notification-icon.png', color: NAVY }],
      // An app that is built with Xcode 27 crashes at launch without the scene lifecycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: englishPermissionTexts.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: englishPermissionTexts.NSLocationAlwaysAndWhenInUseUsageDescription,
          locationAlwaysPermission: englishPermissionTexts.NSLocationAlwaysUsageDescription,
          // The app never asks for it, but expo-location links Core Motion, and App Store Connect then requires the text.
          motionUsagePermission: englishPermissionTexts.NSMotionUsageDescription,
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
      [
        'expo-font',
        {
          ios: { fonts: FONTS.map(({ path }) => path) },
          android: { fonts: FONTS.map(({ name, ...font }) => ({ fontFamily: name, fontDefinitions: [font] })) },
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
      // Ten times the reference desk of docs/performance.md takes 533 MB. The rest is for SQLite and unsent work.
      ['./plugins/withAsyncStorageSize', { sizeMb: 1024 }],
      './plugins/withHandledConfigChanges',
      './plugins/withoutDocumentBackup',
    ],
  };
};
