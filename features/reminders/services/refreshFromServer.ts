import { AppState } from 'react-native';

import { paths } from '@/domain/store/paths';
import { ownOpenCommitments, ownOutcomesSince, rulesOf } from '@/domain/store/queries';
import { clock } from '@/shared/services/clock/clock';
import { withTimeLimit } from '@/shared/services/failures';
import { services } from '@/shared/services/registry';
import type { Sync } from '@/shared/sync/openSync';
import { isWaiting } from '@/shared/sync/queue/queuedAction';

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
    remote.read(rulesOf(memberId, access.groupIds)),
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
  await announceActivity(sync, access);
}
