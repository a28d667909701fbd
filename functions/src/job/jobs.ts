import { logger } from 'firebase-functions/logger';

import type { ServerContext } from '../context';
import type { JobStep } from '../subject';
import { chores, jobSteps } from '../subjects';

/** The steps run side by side, so a slow or failing one holds up no other. */
async function runSteps(steps: Record<string, JobStep>, ctx: ServerContext) {
  await Promise.all(
    Object.entries(steps).map(([name, step]) =>
      step(ctx).catch((error: unknown) => logger.error(`The job step ${name} failed`, error)),
    ),
  );
}

export const runMinuteJob = (ctx: ServerContext) => runSteps(jobSteps, ctx);

export const runHourlyJob = (ctx: ServerContext) => runSteps(chores, ctx);
