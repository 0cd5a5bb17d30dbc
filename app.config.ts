import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
} from 'expo/config-plugins';
import { require as requireTypeScript } from 'tsx/cjs/api';

const GREEN = '#0B5A41';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

// Expo compiles only this file, so tsx loads the TypeScript that it needs.
const load = (file: string) => requireTypeScript(`./shared/${file}`, __filename);
const { LANGUAGES }: typeof import('./shared/languages') = load('languages');
const { PERMISSION_PROMPTS }: typeof import('./shared/permission-prompts') = load('permission-prompts');
const cameraPermission = PERMISSION_PROMPTS.NSCameraUsageDescription;

function promptsIn(language: string) {
  const { sentences } = load(`languages/${language}`);
  return Object.fromEntries(Object.entries(PERMISSION_PROMPTS).map(([key, english]) => [key, sentences[english]]));
}

const locales = Object.fromEntries(
  Object.keys(LANGUAGES)
    .filter((language) => language !== 'en')
    .map((language) => [language, { ios: promptsIn(language) }]),
);

/** The folder with Firebase's two files. Naming it turns on crash reports: their plugins, and their loading. */
const firebaseFolder = process.env.TAPAT_FIREBASE_DIR;
const firebaseFile = (name: string) => (firebaseFolder ? `${firebaseFolder}/${name}` : undefined);
const firebasePlugins: ExpoConfig['plugins'] = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

const iosBuild = {
  // An app that is built with the iOS 27 SDK crashes at launch without it.
  enableSceneSupport: true,
  // Firebase comes through Swift Package Manager, which needs this.
  ...(firebaseFolder && { useFrameworks: 'dynamic' }),
};

/** The template and the libraries ask for these, for features that Tapat doesn't use. */
const UNUSED_ON_ANDROID = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.WRITE_SETTINGS',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Counts on each maker's launcher icons.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Their like on iOS: remote push and background fetch. */
const withoutUnusedOnIos: ConfigPlugin = (config) =>
  withInfoPlist(
    withEntitlementsPlist(config, (entitlements) => {
      delete entitlements.modResults['aps-environment'];
      return entitlements;
    }),
    (info) => {
      info.modResults.UIBackgroundModes = ['processing'];
      return info;
    },
  );

/** expo-notifications links Firebase's messaging, which in a build with crash reports would register each phone for push. */
const withoutPushRegistration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    for (const name of ['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled'])
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    return manifest;
  });

const config: ExpoConfig = {
  name: 'Tapat',
  slug: 'tapat',
  scheme: 'tapat',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: GREEN,
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: 'ph.tapat.app',
    buildNumber: '1',
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    config: { usesNonExemptEncryption: false },
    googleServicesFile: firebaseFile('GoogleService-Info.plist'),
  },
  android: {
    package: 'ph.tapat.app',
    versionCode: 1,
    allowBackup: false,
    // Without it, Android 12 and later may hold a shift's reminder back until the shift has begun.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ON_ANDROID,
    googleServicesFile: firebaseFile('google-services.json'),
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: GREEN,
    },
  },
  web: { favicon: './assets/favicon.png', output: 'single', themeColor: GREEN, description: 'Honest time, exact pay.' },
  extra: {
    serverUrl: process.env.TAPAT_SERVER_URL,
    hasAndroidMapKey: Boolean(androidGoogleMapsApiKey),
    crashReports: Boolean(firebaseFolder),
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: GREEN }],
    [
      'expo-camera',
      { cameraPermission, microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_PROMPTS.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown, but the App Store refuses a build that links this library without it.
        motionUsagePermission: 'Tapat does not read your motion or fitness activity.',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PERMISSION_PROMPTS.NSPhotoLibraryUsageDescription,
        cameraPermission,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-font',
    ['react-native-maps', { androidGoogleMapsApiKey }],
    'expo-background-task',
    ['expo-notifications', { icon: './assets/notification.png', color: GREEN }],
    ...(firebaseFolder ? firebasePlugins : []),
    ['expo-build-properties', { ios: iosBuild }],
  ],
};

export default withoutPushRegistration(withoutUnusedOnIos(config));
