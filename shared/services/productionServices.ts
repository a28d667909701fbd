import Constants from 'expo-constants';

import { readAppSettings } from './appSettings';
import { createSentryReporter } from './crashes/createSentryReporter';
import { createMediaStore } from './media/createMediaStore';
import { createDevicePush } from './push/createDevicePush';
import type { Services } from './registry';

export function productionServices(): Services {
  const settings = readAppSettings(Constants.expoConfig?.extra?.settings);
  return {
    backend: {
      options: { projectId: settings.UPHELD_FIREBASE_PROJECT_ID, apiKey: settings.UPHELD_FIREBASE_API_KEY },
      functionsUrl: settings.UPHELD_FUNCTIONS_URL,
      appVersion: Constants.expoConfig!.version!,
    },
    media: createMediaStore(),
    push: createDevicePush(),
    crashes: createSentryReporter(settings.UPHELD_SENTRY_DSN),
    signInProviders: settings.UPHELD_SIGN_IN_PROVIDERS,
    webUrl: settings.UPHELD_WEB_URL,
    supportEmail: settings.UPHELD_SUPPORT_EMAIL,
  };
}
