import type { ServerContext } from '@/functions/src/platform/context';
import { runCommand, runHourlyJob, runMailJob, runMinuteJob } from '@/functions/src/registry';

import { actionsOn } from './actions';

/** Milliseconds since the epoch, or an ISO 8601 string. */
type Instant = number | string;

/** The server's own handlers and jobs, run in this process on a clock that stands still until it is set. */
export function clockedServer(parts: Omit<ServerContext, 'now'>) {
  let now = Date.now();
  const context = (): ServerContext => ({ ...parts, now });

  function setTime(instant: Instant) {
    now = new Date(instant).getTime();
  }

  return {
    ...actionsOn({
      db: parts.db,
      auth: parts.auth,
      now: () => now,
      command: (caller, name, input) => runCommand(context(), caller.id, name, input),
    }),
    services: parts.services,
    context,
    setTime,
    advance: (duration: number) => setTime(now + duration),
    async runJob(instant: Instant = now) {
      setTime(instant);
      const runs = [runMinuteJob(context()), runHourlyJob(context())];
      // Neither is left running when the other fails.
      await Promise.allSettled(runs);
      await Promise.all(runs);
      await runMailJob(context());
    },
  };
}

export type ClockedServer = ReturnType<typeof clockedServer>;
