import { act, fireEvent, render, screen, within } from '@testing-library/react-native';

import { type Account, DEFAULT_PREFERENCES } from '@/domain/accounts/account';
import { type Commitment, failedFields } from '@/domain/commitments/commitment';
import { NO_STREAK } from '@/domain/streaks/streak';
import * as reactions from '@/features/thread/services/reactions';
import { noteScroll } from '@/shared/components/ui/fling';
import { GroupsProvider } from '@/shared/hooks/useGroups';
import { MemberProvider } from '@/shared/hooks/useMember';
import { OwnCommitmentsProvider } from '@/shared/hooks/useOwnCommitments';
import type { MemberDocs } from '@/shared/session/sessionStore';
import type { Sync } from '@/shared/sync/openSync';
import { sampleCommitment } from '@/tests/support/domainSamples';
import { openSilentSync } from '@/tests/support/silentSync';

import { useFeed } from '../hooks/useFeed';
import { OutcomeCard } from './OutcomeCard';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const BO: MemberDocs = {
  access: { id: 'bo', active: true, peerIds: ['ann'], groupIds: [], joinedAt: {}, blockedIds: ['rex'] },
  account: { timezone: 'UTC', streak: NO_STREAK, dayDueAt: null } as Account,
  profile: { id: 'bo', handle: 'bo_d', displayName: 'Bo Diaz', avatarKey: null },
  preferences: { ...DEFAULT_PREFERENCES, haptics: false },
};

const missed = (title: string, fields?: Partial<Commitment>) =>
  sampleCommitment({ id: title, title, ...failedFields({ deadline: 1 }), ...fields });

/** By place, as a list recycles them. */
const Cards = () =>
  useFeed().outcomes.map((outcome, place) => <OutcomeCard key={place} commitment={outcome} />);

let sync: Sync;
afterEach(() => sync.close());

/** Bo's saved feed, on a device whose server never answers. */
async function showFeed(docs: Commitment[]) {
  sync = await openSilentSync(BO);
  sync.cache.put('feed', { docs, hasMore: false });
  render(
    <MemberProvider sync={sync} docs={BO}>
      <GroupsProvider>
        <OwnCommitmentsProvider>
          <Cards />
        </OwnCommitmentsProvider>
      </GroupsProvider>
    </MemberProvider>,
  );
}

const pill = (title: string, name: string) =>
  within(screen.getByLabelText(title)).getByRole('checkbox', { name });
const tap = (title: string, name: string) => act(async () => fireEvent.press(pill(title, name)));

test('a tap sets a reaction, another moves it, and a tap on one’s own clears it', async () => {
  await showFeed([missed('Run', { reactions: { cy: '🔥', rex: '🔥' } })]);
  await tap('Run', 'Fire, 1');
  expect(pill('Run', 'Fire, 2')).toBeChecked();
  await tap('Run', 'Love');
  expect(pill('Run', 'Fire, 1')).not.toBeChecked();
  await tap('Run', 'Love, 1');

  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  expect(sync.queue.store.getState().actions.map(({ payload }) => payload)).toEqual(
    ['🔥', '❤️', null].map((emoji) => ({ post: { id: 'Run', ownerId: 'ann', visibility: 'peers' }, emoji })),
  );
});

test('a reaction redraws its own card and no other', async () => {
  await showFeed([missed('Run'), missed('Swim'), missed('Read')]);
  await tap('Run', 'Fire');
  const drawn = jest.spyOn(reactions, 'reactorsSeenBy');
  await tap('Swim', 'Love');
  expect(drawn.mock.calls.map(([, shown]) => shown)).toEqual([{ bo: '❤️' }]);
});

test('a friend’s new reaction shows beside one’s own that is still waiting', async () => {
  await showFeed([missed('Run', { ownerId: 'bo', reactions: { ann: '🔥' } })]);
  await tap('Run', 'Ouch');
  const docs = [missed('Run', { ownerId: 'bo', reactions: { ann: '❤️', bo: '💪' } })];
  act(() => sync.cache.put('feed', { docs, hasMore: false }));

  await screen.findByRole('checkbox', { name: 'Love, 1' });
  expect(pill('Run', 'Fire')).toBeOnTheScreen();
  expect(pill('Run', 'Ouch, 1')).toBeChecked();
});

test('a card that is handed to another post reacts to that one', async () => {
  await showFeed([missed('Run')]);
  act(() => sync.cache.put('feed', { docs: [missed('Swim')], hasMore: false }));
  await screen.findByLabelText('Swim');
  await tap('Swim', 'Fire');
  expect(sync.queue.store.getState().actions).toMatchObject([{ payload: { post: { id: 'Swim' } } }]);
});

test('only other people’s posts can be reported', async () => {
  await showFeed([missed('Run'), missed('Swim', { ownerId: 'bo' })]);
  const menuOf = (title: string) =>
    within(screen.getByLabelText(title)).queryByLabelText('Options for this post');
  expect(menuOf('Run')).toBeOnTheScreen();
  expect(menuOf('Swim')).toBeNull();
});

test.each([
  ['at a reader’s pace asks for its comment at once', 10, true],
  ['in a fling asks for its comment only when that is over', 100, false],
])('a card that arrives %s', async (_, pointsAFrame, asksAtOnce) => {
  jest.useFakeTimers();
  await showFeed([]);
  const watch = jest.spyOn(sync.watches, 'watch');
  const hasAsked = () => watch.mock.calls.some(([{ key }]) => key === 'commitments/Run/latest');

  await act(async () => {
    noteScroll(0, Date.now() + 1000);
    noteScroll(pointsAFrame, Date.now() + 1016);
    sync.cache.put('feed', {
      docs: [missed('Run', { commentCount: 1, commentAuthors: { first: 'ann' } })],
      hasMore: false,
    });
    await jest.advanceTimersByTimeAsync(50);
  });
  expect(screen.getByText('See the comments')).toBeOnTheScreen();
  expect(hasAsked()).toBe(asksAtOnce);

  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(hasAsked()).toBe(true);
  jest.useRealTimers();
});
