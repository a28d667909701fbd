import Constants from 'expo-constants';

import { createMediaStore } from '@/shared/services/media/createMediaStore';
import type { Services } from '@/shared/services/registry';
import { signInWithToken } from '@/shared/session/signIn';

import { PROJECT_ID } from '../addresses';
import { CRASH_REPORT_LABEL } from './bridge';
import { createRecordingPush } from './recordingPush';
import { addresses } from './stack';

const push = createRecordingPush(globalThis.upheldSetup?.push);

export function openBridge() {
  globalThis.upheldDev = { signIn: signInWithToken, push: push.record, tapNotification: push.tap };
}

export const devServices: Services = {
  backend: {
    options: { projectId: PROJECT_ID, apiKey: 'demo-key' },
    functionsUrl: addresses.functionsUrl,
    appVersion: Constants.expoConfig!.version!,
    firestoreSettings: { host: addresses.firestoreHost, ssl: false },
    prepareAuth: (auth, sdk) => sdk.connectAuthEmulator(auth, addresses.authUrl, { disableWarnings: true }),
  },
  media: createMediaStore(globalThis.upheldSetup?.mediaFunction),
  push: push.service,
  crashes: { start() {}, report: (error) => console.warn(CRASH_REPORT_LABEL, error) },
  signInProviders: ['apple', 'google'],
  webUrl: addresses.webUrl,
  supportEmail: 'support@upheld.test',
};
