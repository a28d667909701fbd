import { membersOf, peersOf } from '@/domain/access';
import { asOf, type Commitment } from '@/domain/commitment';
import { type Doc, paths } from '@/domain/paths';
import { rulesHeldBy } from '@/domain/queries';
import { collectionName, type QuerySpec } from '@/domain/query';
import type { RecurringRule } from '@/domain/recurring';
import { localDate } from '@/domain/time';
import { unmadeOccurrences } from '@/domain/unmadeOccurrences';
import { outcomesOfGroups } from '@/features/feed/queries';
import { dueSoonSources, feedSources } from '@/features/feed/sources';
import { occurrencesOfDaysAfter } from '@/features/groups/queries';
import { peerOutcomes } from '@/features/peers/queries';
import { latestComments } from '@/features/thread/queries';
import type { Retention } from '@/shared/cache/entry';
import type { Source } from '@/shared/cache/watchEntry';
import type { Clock } from '@/shared/clock/createClock';
import { ownOpenCommitments } from '@/shared/data/queries';
import { laidOver } from '@/shared/sync/openOverlay';
import type { Sync } from '@/shared/sync/openSync';

import type { Dice } from './dice';

const LISTS = ['feed/due', 'groups:today', 'own/open', 'feed'];

/** What the app's hooks listen to and show, without React. */
export function openScreens(sync: Sync, clock: Clock, start: number) {
  const { memberId, cache, watches, overlay } = sync;
  const accessPath = paths.access.doc(memberId);
  const accountPath = paths.accounts.doc(memberId);
  const docsAt = <T extends Doc>(key: string) => cache.get<T>(key)?.docs ?? [];
  const overlaid = <T extends Doc>(docs: T[], source: Pick<QuerySpec<T>, 'from' | 'everywhere'>) =>
    laidOver(docs, overlay.getState().expected[collectionName(source.from)], source);
  const leaves: (() => void)[] = [];
  const watch = (key: string, specs: unknown[], retention: Retention = { keep: 'always' }) =>
    leaves.push(watches.watch({ key, specs, ...retention } as Source));
  const leaveAll = () => leaves.splice(0).forEach((leave) => leave());
  let looking = false;

  function showTabs() {
    const access = cache.getDoc(accessPath);
    if (!access || !looking) return;
    const { groupIds } = access;
    leaveAll();
    watch('own/open', [ownOpenCommitments(memberId)]);
    watch('rules', [rulesHeldBy(memberId, groupIds)]);
    watch('feed', feedSources(access));
    watch('feed/due', dueSoonSources(access), {});
    watch('groups:today', groupIds.length > 0 ? [occurrencesOfDaysAfter(groupIds, start)] : []);
  }

  const rules = () => overlaid(docsAt<RecurringRule>('rules'), rulesHeldBy(memberId));

  function expectedOccurrences() {
    const [account, access] = [cache.getDoc(accountPath), cache.getDoc(accessPath)];
    if (!account || !access) return [];
    const today = localDate(clock.now(), account.timezone);
    return unmadeOccurrences(today, rules(), { ...account, ...access });
  }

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
      sync.expireListeners();
    },
    rules,
    areLive: () =>
      [accessPath, accountPath, 'rules', ...LISTS].every((key) => watches.states.getState()[key] === 'live'),
    commitments() {
      const known = [...expectedOccurrences(), ...LISTS.flatMap(docsAt<Commitment>)];
      const unique = [...new Map(known.map((one) => [one.id, one])).values()];
      return overlaid(unique, { from: paths.commitments }).map((one) => asOf(one, clock.now()));
    },
    /** Opens a peer's profile, a group or a thread, each of which the cache keeps. */
    browse(dice: Dice) {
      const { peerIds = [], groupIds = [] } = cache.getDoc(accessPath) ?? {};
      const [peerId, groupId] = [dice.pick(peerIds), dice.pick(groupIds)];
      const post = dice.pick(docsAt<Commitment>('feed'));
      const page = dice.pick([
        peerId && { spec: peerOutcomes(peerId), key: `peers/${peerId}`, audience: peersOf(peerId) },
        groupId && { spec: outcomesOfGroups([groupId], 20), key: groupId, audience: membersOf(groupId) },
        post && {
          spec: latestComments(post.id),
          key: paths.comments(post.id).path,
          audience: { ownerId: post.ownerId, visibility: post.visibility, groupId: post.groupId },
        },
      ]);
      if (page) watch(page.key, [page.spec], { keep: 'recent', audience: page.audience });
    },
  };
}
