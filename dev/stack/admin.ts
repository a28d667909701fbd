import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { type Addresses, LOOPBACK, PROJECT_ID } from '../addresses';
import { retryAborted } from '../server/retryAborted';

/** Keeps Google's client libraries from looking for a cloud metadata server. */
export const withoutCloudMetadata = ({ ports }: Addresses) => ({
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK}:${ports.standIns}`,
});

/** With these variables, the Admin SDK reaches the emulators and nothing else. */
export const emulatorEnvironment = (addresses: Addresses) => ({
  ...withoutCloudMetadata(addresses),
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${addresses.ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${addresses.ports.auth}`,
});

/** The Admin SDK on the emulators. Each project id has documents and accounts of its own. */
export function connectAdmin(addresses: Addresses, projectId = PROJECT_ID) {
  Object.assign(process.env, emulatorEnvironment(addresses));
  const app = initializeApp({ projectId }, projectId);
  const db = retryAborted(getFirestore(app));
  return {
    db,
    auth: getAuth(app),
    async disconnect() {
      await db.terminate();
      await deleteApp(app);
    },
  };
}
