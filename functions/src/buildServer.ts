import { initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { SECOND } from '@/domain/time';

import { deletionEndpoints } from './modules/deletion';
import { joiningEndpoints } from './modules/joining';
import { mailEndpoints } from './modules/mail/unsubscribe';
import { openIdEndpoints } from './modules/openId/endpoints';
import { photoEndpoints } from './modules/photos/endpoints';
import { signInEndpoints } from './modules/signIn';
import { commandEndpoints } from './platform/commands';
import type { Deployment, ServerServices } from './platform/context';
import { JOB_TIME_LIMIT } from './platform/jobs';
import { runCommand, runHourlyJob, runMailJob, runMinuteJob } from './registry';

/** Every Cloud Function, on the services that an entry point hands in. */
export function buildServer(
  makeServices: (db: Firestore, auth: Auth) => ServerServices,
  options: Deployment['options'] = {},
) {
  const app = initializeApp();
  // Parameters and secrets can be read only while a function runs.
  let services: ServerServices | undefined;
  const deployment: Deployment = {
    options,
    context() {
      const [db, auth] = [getFirestore(app), getAuth(app)];
      services ??= makeServices(db, auth);
      return { db, auth, services, now: Date.now() };
    },
  };

  const scheduled = (schedule: string, job: typeof runMinuteJob) =>
    onSchedule({ ...options, schedule, timeoutSeconds: JOB_TIME_LIMIT / SECOND, memory: '512MiB' }, () =>
      job(deployment.context()),
    );

  return {
    ...signInEndpoints(deployment),
    ...openIdEndpoints(deployment),
    ...commandEndpoints(deployment, runCommand),
    ...joiningEndpoints(deployment),
    ...deletionEndpoints(deployment),
    ...photoEndpoints(deployment),
    ...mailEndpoints(deployment),
    minuteJob: scheduled('* * * * *', runMinuteJob),
    mailJob: scheduled('* * * * *', runMailJob),
    hourlyJob: scheduled('17 * * * *', runHourlyJob),
  };
}
