import AsyncStorage from '@react-native-async-storage/async-storage';

import { isHappening, placeOf } from '@/domain/notices';
import { paths } from '@/domain/paths';
import { happeningsAfter } from '@/features/activity/queries';
import { happeningWords } from '@/features/activity/services/happeningWords';
import { accountShelf } from '@/shared/device/shelf';
import { services } from '@/shared/services/current';
import type { Sync } from '@/shared/sync/openSync';

import { stillSignedIn } from './signedIn';

/** Shows a notification for each thing that others did, which the member has neither seen nor been told of. */
export async function announceActivity(sync: Sync, blockedIds: string[]) {
  const { memberId, remote } = sync;
  const notes = accountShelf<number>(AsyncStorage, memberId, 'activity');
  const [[preferences], announcedThrough = 0] = await Promise.all([
    remote.read(paths.settings.doc(memberId)),
    notes.get('announcedThrough'),
  ]);
  const since = Math.max(preferences?.activitySeenAt ?? 0, announcedThrough);
  const news = (await remote.read(happeningsAfter(memberId, since))).filter(isHappening);
  const actorIds = [...new Set(news.map(({ actorId }) => actorId))].filter((id) => !blockedIds.includes(id));
  const actors = (await Promise.all(actorIds.map((id) => remote.read(paths.profiles.doc(id))))).flat();
  if (!news[0] || !stillSignedIn(sync)) return;

  const notifications = news.flatMap((notice) => {
    const actor = actors.find(({ id }) => id === notice.actorId);
    if (!actor) return [];
    const { deed, detail } = happeningWords(notice);
    const words = { title: `${actor.displayName} ${deed}`, body: detail };
    return { id: notice.id, at: notice.createdAt, path: placeOf(notice), ...words };
  });
  await Promise.all([
    notes.put('announcedThrough', news[0].createdAt),
    ...notifications.reverse().map((notification) => services().push.announce(notification)),
  ]);
}
