import { AppState } from 'react-native';

import { paths } from '@/domain/paths';
import { rulesHeldBy } from '@/domain/queries';
import { clock } from '@/shared/clock/clock';
import { ownOpenCommitments, ownOutcomesSince } from '@/shared/data/queries';
import { withTimeLimit } from '@/shared/sync/failures';
import { isWaiting } from '@/shared/queue/queuedAction';
import { services } from '@/shared/services/current';
import type { Sync } from '@/shared/sync/openSync';

import { announceActivity } from './announceActivity';
import { scheduleReminders } from './scheduleReminders';

/** An occurrence can be finished before a late job has made its day. */
const MOST_FINISHED = 100;

const allSent = ({ queue }: Sync) => !queue.store.getState().actions.some(isWaiting);

const sendWhatWaits = (sync: Sync) =>
  new Promise<void>((resolve) => {
    const stop = sync.queue.store.subscribe(() => allSent(sync) && resolve(stop()));
    sync.queue.sendNow();
  });

/** Catches up with what happened on other devices, and with other people, while the app was closed. */
export async function refreshFromServer(sync: Sync) {
  const { memberId, remote } = sync;
  if (!allSent(sync)) await withTimeLimit(sendWhatWaits(sync));
  if ((await services().push.permission()) !== 'granted') return;

  const [[access], [account]] = await Promise.all([
    remote.read(paths.access.doc(memberId)),
    remote.read(paths.accounts.doc(memberId)),
  ]);
  if (!access || !account) return;
  const [open, rules] = await Promise.all([
    remote.read(ownOpenCommitments(memberId)),
    remote.read(rulesHeldBy(memberId, access.groupIds)),
  ]);
  const unmadeSince = account.dayDueAt ?? Infinity;
  const finished =
    unmadeSince <= clock.now()
      ? await remote.read(ownOutcomesSince(memberId, unmadeSince, MOST_FINISHED))
      : [];
  const commitments = [...open, ...finished];

  // Once the member has opened the app, its own plan is newer than what was just read.
  if (AppState.currentState === 'active' || !allSent(sync)) return;
  await scheduleReminders(sync, { member: { ...account, ...access }, commitments, rules });
  await announceActivity(sync, access.blockedIds);
}
