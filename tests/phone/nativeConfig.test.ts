import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

type Named = { $: Record<string, string> };

/** What `expo prebuild` would write for the example settings. */
const config = JSON.parse(
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type=introspect', '--json'], {
    env: {
      ...parseEnv(readFileSync('.env.example', 'utf8')),
      EXPO_NO_DOTENV: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    encoding: 'utf8',
  }),
);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

/** Gradle merges these into the app's own. */
function libraryPermissions() {
  return Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="(.+?)"/g),
    ])
    .map(([, name]) => name);
}

test('both phones know the app by one id, and open its links and invitations', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual(['app.upheld', 'app.upheld']);
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('upheld');
  expect(application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data)).toEqual(
    expect.arrayContaining([
      { $: { 'android:scheme': 'upheld' } },
      ...['/invite/', '/join/'].map((path) => ({
        $: { 'android:scheme': 'https', 'android:host': 'upheld.example.com', 'android:pathPrefix': path },
      })),
    ]),
  );
});

test('iOS is asked for the camera, photos, invite links, sign-in and background processing, and nothing else', () => {
  expect(entitlements).toEqual({
    'com.apple.developer.associated-domains': ['applinks:upheld.example.com'],
    'com.apple.developer.applesignin': ['Default'],
  });
  expect(infoPlist.UIBackgroundModes).toEqual(['processing']);
  expect(
    Object.fromEntries(Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'))),
  ).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Upheld uses the camera/),
    NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Upheld saves a photo/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Upheld uses the photos/),
  });
});

test('iOS starts the app through the scene life cycle, with a delegate that Expo ships', () => {
  const [scene] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const delegate = readFileSync('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift', 'utf8');
  expect(delegate).toContain(`@objc(${scene.UISceneDelegateClassName})`);
});

test('Android is asked for the network, the camera, haptics, a chime and reminders, and nothing else', () => {
  const own: Named[] = manifest['uses-permission'];
  const asked = new Set([...own.map(({ $ }) => $['android:name']), ...libraryPermissions()]);
  for (const { $ } of own) if ($['tools:node'] === 'remove') asked.delete($['android:name']);

  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  // Without this file, Firebase's native half has no project to register with for push.
  expect(config.android.googleServicesFile).toBeUndefined();
});

test('nothing leaves a phone unencrypted, or in an Android backup', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
  expect(application.$['android:allowBackup']).toBe('false');
});
