import { logger } from 'firebase-functions/logger';

import type { ServerContext } from '../context';
import { jobSteps } from '../subjects';

/** The steps run side by side, so a slow or failing one holds up no other. */
export async function runMinuteJob(ctx: ServerContext) {
  await Promise.all(
    Object.entries(jobSteps).map(([name, step]) =>
      step(ctx).catch((error: unknown) => logger.error(`The minute job's step ${name} failed`, error)),
    ),
  );
}
