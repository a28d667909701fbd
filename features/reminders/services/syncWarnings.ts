import { HOUR } from '@/domain/time';
import type { LocalNotification } from '@/shared/services/registry';
import type { Sync } from '@/shared/sync/openSync';
import { isWaiting, type QueuedAction } from '@/shared/sync/queue/queuedAction';
import { formatTime } from '@/shared/utils/format/dates';

/** Time enough to find a connection. An action with less than twice this is warned of half-way. */
const LEAD = 2 * HOUR;

const MOST_SCHEDULED = 4;

/** Each takes dozens of forecasts to work out, and a long queue is planned again with every tap. */
const limits = new WeakMap<QueuedAction, number | null>();

function limitOf({ queue }: Sync, action: QueuedAction) {
  if (!limits.has(action)) limits.set(action, queue.syncBy(action));
  return limits.get(action);
}

/** Rings before the server would refuse an unsent action as late. Those that run out together share one. */
export function syncWarnings(sync: Sync, zone: string, now: number): LocalNotification[] {
  const soonestFirst = sync.queue.store
    .getState()
    .actions.filter(isWaiting)
    .flatMap((action) => {
      const limit = limitOf(sync, action);
      return limit
        ? { id: action.id, limit, at: Math.max(limit - LEAD, Math.round((action.madeAt + limit) / 2)) }
        : [];
    })
    .sort((a, b) => a.limit - b.limit);

  const apart: typeof soonestFirst = [];
  for (const one of soonestFirst) if (one.at >= (apart.at(-1)?.limit ?? 0)) apart.push(one);

  return apart
    .filter(({ at }) => at > now)
    .slice(0, MOST_SCHEDULED)
    .map(({ id, at, limit }) => ({
      id: `unsent_${id}`,
      at,
      title: 'Something you did hasn’t synced',
      body: `Open Upheld with a connection before ${formatTime(limit, zone)}, or it won’t count.`,
      path: '/pending',
    }));
}
