import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { commandEndpoints } from './commands/endpoints';
import type { Deployment } from './context';
import { runMinuteJob } from './job/runMinuteJob';
import { openIdEndpoints } from './openId/endpoints';
import { photoEndpoints } from './photos/endpoints';
import type { ServerServices } from './services';
import { signInEndpoints } from './signIn/endpoints';
import { tallyEndpoints } from './tallies/endpoints';

/** Every Cloud Function, on the services that an entry point hands in. */
export function buildServer(
  makeServices: (db: Firestore) => ServerServices,
  options: Deployment['options'] = {},
) {
  const app = initializeApp();
  // Parameters and secrets can be read only while a function runs.
  let services: ServerServices | undefined;
  const deployment: Deployment = {
    options,
    context() {
      const db = getFirestore(app);
      services ??= makeServices(db);
      return { db, auth: getAuth(app), services, now: Date.now() };
    },
  };

  return {
    ...signInEndpoints(deployment),
    ...openIdEndpoints(deployment),
    ...commandEndpoints(deployment),
    ...photoEndpoints(deployment),
    ...tallyEndpoints(deployment),
    minuteJob: onSchedule({ ...options, schedule: '* * * * *', timeoutSeconds: 300, memory: '512MiB' }, () =>
      runMinuteJob(deployment.context()),
    ),
  };
}
