import { asOf, type Commitment } from '@/domain/commitments/commitment';
import { unmadeOccurrences } from '@/domain/recurrence/occurrences';
import type { RecurringRule } from '@/domain/recurrence/rule';
import { type Doc, paths } from '@/domain/store/paths';
import { rulesOf } from '@/domain/store/queries';
import { collectionName, type QuerySpec } from '@/domain/store/query';
import { localDate } from '@/domain/time';
import type { Clock } from '@/shared/services/clock/createClock';
import { laidOver } from '@/shared/sync/openOverlay';
import type { Sync } from '@/shared/sync/openSync';
import type { ListDescriptor, Viewer } from '@/shared/sync/queries/descriptor';
import { groupsTodayList } from '@/shared/sync/queries/groups';
import { ownOpenList, rulesList, todaysOutcomesList } from '@/shared/sync/queries/own';
import {
  commentsList,
  dueSoonList,
  feedList,
  groupFeedList,
  peerOutcomesList,
} from '@/shared/sync/queries/posts';

import type { Dice } from './dice';

const LISTS = ['feed/due', 'groups:today', 'own/open', 'own/outcomes', 'feed'];

/** What the app's hooks listen to and show, without React. */
export function openScreens(sync: Sync, clock: Clock, start: number) {
  const { memberId, cache, watches, overlay } = sync;
  const accessPath = paths.access.doc(memberId);
  const accountPath = paths.accounts.doc(memberId);
  const docsAt = <T extends Doc>(key: string) => cache.get<T>(key)?.docs ?? [];
  const overlaid = <T extends Doc>(docs: T[], source: Pick<QuerySpec<T>, 'from' | 'collectionGroup'>) =>
    laidOver(docs, overlay.getState().expected[collectionName(source.from)], source);
  const leaves: (() => void)[] = [];
  const watch = ({ hideBlocked, ...source }: ListDescriptor<any>) => leaves.push(watches.watch(source));
  const leaveAll = () => leaves.splice(0).forEach((leave) => leave());
  let looking = false;

  function viewerNow() {
    const [account, access] = [cache.getDoc(accountPath), cache.getDoc(accessPath)];
    const zone = account?.timezone ?? 'UTC';
    return access && ({ id: memberId, access, account, zone, today: localDate(start, zone) } as Viewer);
  }

  function showTabs() {
    const viewer = viewerNow();
    if (!viewer || !looking) return;
    leaveAll();
    for (const describe of [
      ownOpenList,
      todaysOutcomesList,
      rulesList,
      feedList,
      dueSoonList,
      groupsTodayList,
    ])
      watch(describe(viewer));
  }

  const rules = () => overlaid(docsAt<RecurringRule>('rules'), rulesOf(memberId));

  function expectedOccurrences() {
    const [account, access] = [cache.getDoc(accountPath), cache.getDoc(accessPath)];
    if (!account || !access) return [];
    const today = localDate(clock.now(), account.timezone);
    return unmadeOccurrences(today, rules(), { ...account, ...access });
  }

  /** The watches that have no answer from the server, each with its state. */
  const lagging = () =>
    [accessPath, accountPath, 'rules', ...LISTS]
      .map((key) => [key, watches.states.getState()[key]])
      .filter(([, state]) => state !== 'live');

  cache.onChange((key) => key === accessPath && queueMicrotask(showTabs));

  return {
    look() {
      looking = true;
      showTabs();
    },
    /** The emulator runs every listener's query again on each write, so few can be left open. */
    lookAway() {
      looking = false;
      leaveAll();
      sync.watches.expire();
    },
    rules,
    lagging,
    areLive: () => lagging().length === 0,
    commitments() {
      const known = [...expectedOccurrences(), ...LISTS.flatMap(docsAt<Commitment>)];
      const unique = [...new Map(known.map((one) => [one.id, one])).values()];
      return overlaid(unique, { from: paths.commitments }).map((one) => asOf(one, clock.now()));
    },
    /** Opens a peer's profile, a group or a thread, each of which the cache keeps. */
    browse(dice: Dice) {
      const viewer = viewerNow();
      if (!viewer) return;
      const [peerId, groupId] = [dice.pick(viewer.access.peerIds), dice.pick(viewer.access.groupIds)];
      const post = dice.pick(docsAt<Commitment>('feed'));
      const list = dice.pick([
        peerId && peerOutcomesList(viewer, peerId),
        groupId && groupFeedList(viewer, groupId),
        post && commentsList(viewer, post),
      ]);
      if (list) watch(list);
    },
  };
}
