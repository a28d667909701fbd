import { onCall } from 'firebase-functions/https';

import { buildServer } from '@/functions/src/buildServer';

import type { Addresses } from '../addresses';
import { retryAborted } from './retryAborted';
import { productionServices, standInServices } from './services';

/** Written into the bundle by dev/stack/serverBundle.ts. */
declare const STACK_ADDRESSES: Addresses;

const CALLED_BY_THE_APP = [
  'requestCode',
  'verifyCode',
  'api',
  'media',
  'signInReturn',
  'previewGroup',
  'accountExists',
];

const { minuteJob, hourlyJob, mailJob, ...functions } = buildServer((db, auth) =>
  standInServices({ db: retryAborted(db), auth }, STACK_ADDRESSES),
);
const onProductionServices = Object.entries(
  buildServer((db, auth) => productionServices({ db: retryAborted(db), auth }, STACK_ADDRESSES)),
);

module.exports = {
  ...functions,
  // The emulator never fires a schedule, so the dev runner and the tests call this. It runs every job.
  runMinuteJob: onCall(async () => {
    for (const job of [minuteJob, hourlyJob, mailJob])
      await job.run({ scheduleTime: new Date().toISOString() });
  }),
  production: Object.fromEntries(onProductionServices.filter(([name]) => CALLED_BY_THE_APP.includes(name))),
};
