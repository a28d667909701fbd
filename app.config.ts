import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { APP_LINK_PATHS } from './domain/social/inviteLinks';
import { version } from './package.json';
import { givenSettings, readAppSettings } from './shared/services/appSettings';
import { PALETTES } from './shared/theme/tokens';

const APP_ID = 'app.upheld';
const ICON_GROUND = '#D1440F';

const settings = givenSettings(process.env);
// With no settings at all the bundles still build, to be checked or measured, and the app refuses to start.
const webHost =
  Object.keys(settings).length > 0 ? new URL(readAppSettings(settings).UPHELD_WEB_URL).host : null;

const cameraPermission = 'Upheld uses the camera for proof photos, your avatar and scanning a peer’s code.';

export default {
  name: 'Upheld',
  slug: 'upheld',
  scheme: 'upheld',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: 'Upheld saves a photo that could not be sent, when you ask it to.',
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    associatedDomains: webHost ? [`applinks:${webHost}`] : [],
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ICON_GROUND },
    // A restored backup would bring back a cache that sign-out or deletion had cleared.
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    intentFilters: webHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: APP_LINK_PATHS.map((pathPrefix) => ({ scheme: 'https', host: webHost, pathPrefix })),
          },
        ]
      : [],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // The first plugin has the last word.
    './plugins/withoutUnusedAccess',
    // Built for iOS 27, an app without the scene life cycle stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: PALETTES.light.page,
        dark: { backgroundColor: PALETTES.dark.page },
      },
    ],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        microphonePermission: false,
        photosPermission: 'Upheld uses the photos that you pick as proof or as your avatar.',
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ICON_GROUND }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    'expo-background-task',
    // The app is in English, and Android would mirror it on a phone set to Arabic or Hebrew.
    ['expo-localization', { supportsRTL: false }],
    'expo-web-browser',
    'expo-apple-authentication',
    '@react-native-community/datetimepicker',
    // The plugin uploads source maps, and fails a native build that has no Sentry project.
    ...(process.env.SENTRY_PROJECT ? ['@sentry/react-native/expo'] : []),
  ],
  experiments: { typedRoutes: true },
  extra: { settings },
} satisfies ExpoConfig;
