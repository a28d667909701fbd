import AsyncStorage from '@react-native-async-storage/async-storage';

import { MAX_UNREAD_COUNTED } from '@/domain/input/limits';
import { isolate } from '@/domain/input/text';
import { type Access, withoutBlocked } from '@/domain/social/access';
import { isAccepted, isActivityEvent, placeOf } from '@/domain/social/notices';
import { paths } from '@/domain/store/paths';
import { describeEvent } from '@/features/activity';
import { services } from '@/shared/services/registry';
import { accountStorage } from '@/shared/services/storage';
import type { Sync } from '@/shared/sync/openSync';
import { unreadList } from '@/shared/sync/queries/social';

import { stillSignedIn } from './signedIn';

/** Shows a notification for each thing that others did, which the member has neither seen nor been told of. */
export async function announceActivity(sync: Sync, access: Access) {
  const { memberId, remote } = sync;
  const notes = accountStorage<number>(AsyncStorage, memberId, 'activity');
  const [[preferences], announcedThrough = 0] = await Promise.all([
    remote.read(paths.settings.doc(memberId)),
    notes.get('announcedThrough'),
  ]);
  const since = Math.max(preferences?.activitySeenAt ?? 0, announcedThrough);
  const [query] = unreadList({ id: memberId, access, preferences: { activitySeenAt: since } }).queries;
  const news = (await remote.read({ ...query!, limit: MAX_UNREAD_COUNTED })).filter(isActivityEvent);
  const actorIds = withoutBlocked(access, [...new Set(news.map(({ actorId }) => actorId))], (id) => id);
  const actors = (await Promise.all(actorIds.map((id) => remote.read(paths.profiles.doc(id))))).flat();
  if (!news[0] || !stillSignedIn(sync)) return;

  const notifications = news.flatMap((notice) => {
    const actor = actors.find(({ id }) => id === notice.actorId);
    if (!actor || isAccepted(notice, access)) return [];
    const { deed, detail } = describeEvent(notice);
    const words = { title: `${isolate(actor.displayName)} ${deed}`, body: detail };
    return { id: notice.id, at: notice.createdAt, path: placeOf(notice), ...words };
  });
  await Promise.all([
    notes.put('announcedThrough', news[0].createdAt),
    ...notifications.reverse().map((notification) => services().push.announce(notification)),
  ]);
}
