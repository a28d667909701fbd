import { act, fireEvent, render, screen, within } from '@testing-library/react-native';

import { type Account, DEFAULT_PREFERENCES } from '@/domain/account';
import { type Commitment, failedFields } from '@/domain/commitment';
import { NO_STREAK } from '@/domain/streak';
import type { Reaction } from '@/domain/thread';
import * as reactions from '@/features/thread/reactions';
import { OwnCommitmentsProvider } from '@/shared/data/OwnCommitmentsProvider';
import { MemberProvider } from '@/shared/session/MemberProvider';
import type { MemberDocs } from '@/shared/session/sessionStore';
import { openSync, type Sync } from '@/shared/sync/openSync';
import type { Observer, Remote } from '@/shared/sync/remote';
import { sampleCommitment } from '@/tests/support/domainSamples';
import { memoryStorage } from '@/tests/support/memoryStorage';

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

const Cards = () =>
  useFeed().outcomes.map((outcome) => <OutcomeCard key={outcome.id} commitment={outcome} />);

let sync: Sync;
let newReactions: Observer<Reaction>;
afterEach(() => sync.close());

/** Bo's saved feed, on a device whose server never answers. */
async function showFeed(docs: Commitment[]) {
  const silence = () => new Promise<never>(() => {});
  const listen: Remote['listen'] = (target, observer) => {
    if (JSON.stringify(target).includes('/reactions')) newReactions = observer;
    return () => {};
  };
  sync = await openSync({
    memberId: 'bo',
    storage: memoryStorage(),
    remote: { listen, read: silence, write: silence, command: silence, reconnect: silence },
    now: Date.now,
    newId: () => crypto.randomUUID(),
    uploadPhoto: silence,
    releasePhoto: jest.fn(),
    onRefusal: jest.fn(),
    onStorageFault: jest.fn(),
  });
  sync.cache.put('feed', { docs, hasMore: false });
  render(
    <MemberProvider sync={sync} docs={BO}>
      <OwnCommitmentsProvider>
        <Cards />
      </OwnCommitmentsProvider>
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
    ['🔥', '❤️', null].map((emoji) => ({ commitmentId: 'Run', ownerId: 'ann', emoji })),
  );
});

test('a reaction redraws its own card and no other', async () => {
  await showFeed([missed('Run'), missed('Swim'), missed('Read')]);
  await tap('Run', 'Fire');
  const drawn = jest.spyOn(reactions, 'reactorsSeenBy');
  await tap('Swim', 'Love');
  expect(drawn.mock.calls.map(([, shown]) => shown)).toEqual([{ bo: '❤️' }]);
});

test('friends’ reactions to one’s own posts show ahead of their tally', async () => {
  await showFeed([
    missed('Run', { ownerId: 'bo', reactions: { ann: '🔥' } }),
    missed('Swim', { ownerId: 'bo' }),
  ]);
  await tap('Run', 'Ouch');
  await act(async () =>
    newReactions.onDocs([
      { id: 'ann', userId: 'ann', emoji: '❤️', commitmentId: 'Run', sentAt: 3 },
      { id: 'ann', userId: 'ann', emoji: '👏', commitmentId: 'Swim', sentAt: 2 },
      { id: 'bo', userId: 'bo', emoji: '💪', commitmentId: 'Run', sentAt: 1 },
    ]),
  );

  await screen.findByRole('checkbox', { name: 'Love, 1' });
  expect(pill('Run', 'Fire')).toBeOnTheScreen();
  expect(pill('Run', 'Ouch, 1')).toBeChecked();
  expect(pill('Swim', 'Applause, 1')).toBeOnTheScreen();
});

test('only other people’s posts can be reported', async () => {
  await showFeed([missed('Run'), missed('Swim', { ownerId: 'bo' })]);
  const menuOf = (title: string) =>
    within(screen.getByLabelText(title)).queryByLabelText('Options for this post');
  expect(menuOf('Run')).toBeOnTheScreen();
  expect(menuOf('Swim')).toBeNull();
});
