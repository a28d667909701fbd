import { logger } from 'firebase-functions/logger';

import type { ServerContext } from '../context';
import type { JobStep } from '../subject';
import { chores, jobSteps } from '../subjects';

/** In turn, since side by side they would fight over the same accounts. A failing step stops no other. */
async function runSteps(steps: Record<string, JobStep>, ctx: ServerContext) {
  for (const [name, step] of Object.entries(steps)) {
    await step(ctx).catch((error: unknown) => logger.error(`The job step ${name} failed`, error));
  }
}

export const runMinuteJob = (ctx: ServerContext) => runSteps(jobSteps, ctx);

export const runHourlyJob = (ctx: ServerContext) => runSteps(chores, ctx);
