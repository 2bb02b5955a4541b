import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import englishLocale from '../assets/locales/en.json';
import spanishLocale from '../assets/locales/es.json';
import { fontFamilies } from '../src/themes/typography';

const REPOSITORY_ROOT = path.dirname(__dirname);

function runExpo(commandArguments, { projectRoot = REPOSITORY_ROOT, apiUrl }) {
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectRoot,
    encoding: 'utf8',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
  });
}

function introspectProductionConfig(apiUrl) {
  return runExpo(['config', '--type', 'introspect', '--json'], { apiUrl });
}

it.each([
  ['', 'EXPO_PUBLIC_API_URL (not set) must be the HTTPS address'],
  ['http://desk.example.com', 'EXPO_PUBLIC_API_URL (http://desk.example.com) must be the HTTPS address'],
])('refuses a production build with the API address "%s"', (apiUrl, expectedMessage) => {
  const { status, stderr } = introspectProductionConfig(apiUrl);

  expect(stderr).toContain(expectedMessage);
  expect(status).toBe(1);
});

describe('the native projects', () => {
  let android;
  let infoPlist;
  let entitlements;
  let plugins;

  function listPermissions({ isRemoved }) {
    return android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  function getApplicationAttributes() {
    return android.manifest.manifest.application[0].$;
  }

  beforeAll(() => {
    const config = JSON.parse(introspectProductionConfig('https://desk.example.com').stdout);
    const { modResults } = config._internal;
    plugins = config.plugins;
    android = modResults.android;
    infoPlist = modResults.ios.infoPlist;
    entitlements = modResults.ios.entitlements;
  });

  it('request the Android permissions of background tracking and no unused one', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it("remove the libraries' unused Android permissions", () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('turn Android backup off', () => {
    expect(getApplicationAttributes()['android:allowBackup']).toBe('false');
  });

  it('do not allow cleartext traffic in an Android release', () => {
    expect(getApplicationAttributes()).not.toHaveProperty('android:usesCleartextTraffic');
  });

  it("raise AsyncStorage's Android limit to 1,024 MB", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });

  it("keep Android's activity when the font, display size or theme changes", () => {
    const [mainActivity] = android.manifest.manifest.application[0].activity;

    expect(mainActivity.$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['fontScale', 'density', 'fontWeightAdjustment', 'colorMode', 'uiMode']),
    );
  });

  it('have location as the only iOS background mode', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  it('have no iOS push entitlement', () => {
    expect(entitlements).toEqual({});
  });

  it("remove Android's Firebase messaging service", () => {
    expect(android.manifest.manifest.application[0].service).toContainEqual({
      $: { 'android:name': 'expo.modules.notifications.service.ExpoFirebaseMessagingService', 'tools:node': 'remove' },
    });
  });

  it("give Android's reminders the app's icon", () => {
    expect(android.manifest.manifest.application[0]['meta-data']).toContainEqual({
      $: {
        'android:name': 'expo.modules.notifications.default_notification_icon',
        'android:resource': '@drawable/notification_icon',
      },
    });
  });

  it('adopt the iOS scene lifecycle', () => {
    expect(
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }]);
  });

  it('have the motion text that App Store Connect requires for expo-location', () => {
    expect(infoPlist.NSMotionUsageDescription).toContain('motion data');
  });

  it('allow HTTP on iOS only on the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
  });

  it("have the app's own iOS permission texts and no default one", () => {
    // expo-dev-client adds the local network text, and its build phase deletes it from a release.
    const { NSLocalNetworkUsageDescription, ...otherEntries } = infoPlist;
    const permissionTexts = Object.entries(otherEntries).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(permissionTexts)).toEqual(englishLocale.ios);
  });

  it('embed the four weights of Inter on iOS', () => {
    expect(infoPlist.UIAppFonts).toEqual([
      'Inter_400Regular.ttf',
      'Inter_500Medium.ttf',
      'Inter_600SemiBold.ttf',
      'Inter_700Bold.ttf',
    ]);
  });

  it("register the theme's font families on Android", () => {
    const [, fontOptions] = plugins.find(([name]) => name === 'expo-font');

    expect(fontOptions.android.fonts.map(({ fontFamily }) => fontFamily)).toEqual(Object.values(fontFamilies));
  });

  it('declare English and Spanish on iOS', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'es']);
  });
});

// Introspection leaves out source files, so this generates the project.
describe('the iOS app delegate', () => {
  let projectRoot;
  let appDelegateSource;

  beforeAll(() => {
    projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'waydesk-prebuild-'));
    for (const name of ['package.json', 'app.config.js']) {
      fs.copyFileSync(path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name));
    }
    for (const name of ['assets', 'node_modules', 'plugins']) {
      fs.symlinkSync(path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name));
    }
    const { status, stderr } = runExpo(['prebuild', '--platform', 'ios', '--no-install'], {
      projectRoot,
      apiUrl: 'https://desk.example.com',
    });
    if (status !== 0) throw new Error(`expo prebuild exited with status ${status}: ${stderr}`);
    appDelegateSource = fs.readFileSync(path.join(projectRoot, 'ios/Waydesk/AppDelegate.swift'), 'utf8');
  });

  afterAll(() => fs.rmSync(projectRoot, { recursive: true }));

  it('leaves the start of React Native to the scene delegate', () => {
    expect(appDelegateSource).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegateSource).not.toContain('startReactNative');
  });

  it('excludes the Documents directory from backups at launch', () => {
    const [, launchMethodSource] = appDelegateSource.split('didFinishLaunchingWithOptions');

    expect(launchMethodSource).toMatch(/isExcludedFromBackup = true[^}]+URL\.documentsDirectory/);
  });
});

it('has every permission text in Spanish', () => {
  expect(Object.keys(spanishLocale.ios)).toEqual(Object.keys(englishLocale.ios));
});
