import { execSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { PERMISSION_PROMPTS } from '@/shared/permission-prompts';

// What `expo prebuild` would write, so that an updated library can't add a permission unseen.
const { android, ios } = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TAPAT_FIREBASE_DIR: '' },
  }),
)._internal.modResults;

const attributesOf = (elements) => elements.map(({ $ }) => $);

test('the Android app asks only for what it uses, and registers for no push service', () => {
  const { 'uses-permission': permissions, application } = android.manifest.manifest;
  const asked = attributesOf(permissions).filter((each) => each['tools:node'] !== 'remove');
  expect(asked.map((each) => each['android:name'].replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  expect(attributesOf(application[0]['meta-data'])).toContainEqual({
    'android:name': 'firebase_messaging_auto_init_enabled',
    'android:value': 'false',
  });
});

test('the iOS app asks only for what it uses, in its own words', () => {
  // A release build strips the development client's own text.
  const { NSLocalNetworkUsageDescription: _stripped, ...info } = ios.infoPlist;
  const ownWords = expect.stringMatching(/^Tapat /);
  expect(Object.fromEntries(Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')))).toEqual({
    NSCameraUsageDescription: ownWords,
    NSLocationWhenInUseUsageDescription: ownWords,
    NSMotionUsageDescription: ownWords,
    NSPhotoLibraryUsageDescription: ownWords,
  });
  expect(info).toMatchObject(PERMISSION_PROMPTS);
  expect([info.UIBackgroundModes, ios.entitlements]).toEqual([['processing'], {}]);
});

test('the iOS app starts in a scene, as iOS 27 requires', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
});
