import type { Expression, IntParam } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';

import { SECOND } from '@/domain/time';

import type { Deployment, ServerContext } from './platform/context';
import { JOB_TIME_LIMIT } from './platform/jobs';
import { MOST_SHARDS } from './platform/shards';
import { runHourlyJob, runMailJob, runMinuteJob } from './registry';

const [EVERY_MINUTE, EVERY_HOUR] = ['* * * * *', '17 * * * *'];

/** The scheduled functions. Each of `count` shards has a minute job and an hourly one. */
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

  function jobsOf(shard: number) {
    const omit = shard > 0 && count?.lessThanOrEqualTo(shard);
    return {
      minuteJob: scheduled(EVERY_MINUTE, (ctx) => runMinuteJob(ctx, shard), omit),
      hourlyJob: scheduled(EVERY_HOUR, (ctx) => runHourlyJob(ctx, shard), omit),
    };
  }

  // A deploy lists the functions before it reads the parameters, so all are declared and it omits the spare ones.
  const further = Array.from({ length: count ? MOST_SHARDS - 1 : 0 }, (_, index) => index + 1).flatMap(
    (shard) => Object.entries(jobsOf(shard)).map(([name, job]) => [`${name}${shard + 1}`, job] as const),
  );
  return { ...Object.fromEntries(further), ...jobsOf(0), mailJob: scheduled(EVERY_MINUTE, runMailJob) };
}
