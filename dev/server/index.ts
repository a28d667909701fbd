import type { CloudEvent, CloudFunction } from 'firebase-functions/core';
import { onCall } from 'firebase-functions/https';

import { buildServer } from '@/functions/src/buildServer';

import type { Addresses } from '../addresses';
import { productionServices, standInServices } from './services';

/** Written into the bundle by dev/stack/serverBundle.ts. */
declare const STACK_ADDRESSES: Addresses;

const CALLED_BY_THE_APP = ['requestCode', 'verifyCode', 'command', 'media', 'signInReturn'];

const { minuteJob, hourlyJob, ...functions } = buildServer((db, auth) =>
  standInServices({ db, auth }, STACK_ADDRESSES),
);
const onProductionServices = Object.entries(
  buildServer((db, auth) => productionServices({ db, auth }, STACK_ADDRESSES)),
);

/** Production delivers an event again when its trigger fails. The emulator ignores `retry: true`. */
function redelivering<Event extends CloudEvent<unknown>>(trigger: CloudFunction<Event>) {
  async function deliver(event: CloudEvent<unknown>, triesLeft = 5): Promise<unknown> {
    try {
      return await trigger(event);
    } catch (error) {
      if (triesLeft === 1) throw error;
      return deliver(event, triesLeft - 1);
    }
  }
  return Object.assign((event: CloudEvent<unknown>) => deliver(event), trigger);
}

module.exports = {
  ...functions,
  threadTally: redelivering(functions.threadTally),
  focusTally: redelivering(functions.focusTally),
  // The emulator never fires a schedule, so the dev runner and the tests call this. It runs both jobs.
  runMinuteJob: onCall(async () => {
    for (const job of [minuteJob, hourlyJob]) await job.run({ scheduleTime: new Date().toISOString() });
  }),
  production: Object.fromEntries(onProductionServices.filter(([name]) => CALLED_BY_THE_APP.includes(name))),
};
