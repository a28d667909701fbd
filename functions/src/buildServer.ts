import { initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import type { IntParam } from 'firebase-functions/params';

import { jobEndpoints } from './jobEndpoints';
import { deletionEndpoints } from './modules/deletion';
import { joiningEndpoints } from './modules/joining';
import { mailEndpoints } from './modules/mail/unsubscribe';
import { openIdEndpoints } from './modules/openId/endpoints';
import { photoEndpoints } from './modules/photos/endpoints';
import { signInEndpoints } from './modules/signIn';
import { commandEndpoints } from './platform/commands';
import type { Deployment, ServerServices } from './platform/context';
import { setShardCount } from './platform/shards';
import { runCommand } from './registry';

/** Every Cloud Function, on the services that an entry point hands in. */
export function buildServer(
  makeServices: (db: Firestore, auth: Auth) => ServerServices,
  options: Deployment['options'] = {},
  jobFunctions?: IntParam,
) {
  const app = initializeApp();
  // Parameters and secrets can be read only while a function runs.
  let services: ServerServices | undefined;
  const deployment: Deployment = {
    options,
    context() {
      const [db, auth] = [getFirestore(app), getAuth(app)];
      services ??= makeServices(db, auth);
      if (jobFunctions) setShardCount(db, jobFunctions.value());
      return { db, auth, services, now: Date.now() };
    },
  };

  return {
    ...signInEndpoints(deployment),
    ...openIdEndpoints(deployment),
    ...commandEndpoints(deployment, runCommand),
    ...joiningEndpoints(deployment),
    ...deletionEndpoints(deployment),
    ...photoEndpoints(deployment),
    ...mailEndpoints(deployment),
    ...jobEndpoints(deployment, jobFunctions),
  };
}
