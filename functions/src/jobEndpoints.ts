import type { Expression, IntParam } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';

import { SECOND } from '@/domain/time';

import type { Deployment, ServerContext } from './platform/context';
import { JOB_TIME_LIMIT } from './platform/jobs';
import { ALL_SHARDS, shardsFor } from './platform/shards';
import { runHourlyJob, runMailJob, runMinuteJob } from './registry';

const [EVERY_MINUTE, EVERY_HOUR] = ['* * * * *', '17 * * * *'];

/** The scheduled functions. `count` of them share the minute job's shards, and as many the hourly job's. */
export function jobEndpoints({ options, context }: Deployment, count?: IntParam) {
  const scheduled = (
    schedule: string,
    job: (ctx: ServerContext) => Promise<void>,
    omit: Expression<boolean> | false = false,
  ) =>
    onSchedule(
      { ...options, schedule, omit, timeoutSeconds: JOB_TIME_LIMIT / SECOND, memory: '512MiB' },
      () => job(context()),
    );

  function share(index: number) {
    const shards = () => shardsFor(index, count?.value() ?? 1);
    const omit = index > 0 && count?.lessThanOrEqualTo(index);
    return {
      minuteJob: scheduled(EVERY_MINUTE, (ctx) => runMinuteJob(ctx, shards()), omit),
      hourlyJob: scheduled(EVERY_HOUR, (ctx) => runHourlyJob(ctx, shards()), omit),
    };
  }

  // A deploy lists the functions before it reads the parameters, so all are declared and it omits the spare ones.
  const further = (count ? ALL_SHARDS.slice(1) : []).flatMap((index) =>
    Object.entries(share(index)).map(([name, job]) => [`${name}${index + 1}`, job] as const),
  );
  return { ...Object.fromEntries(further), ...share(0), mailJob: scheduled(EVERY_MINUTE, runMailJob) };
}
