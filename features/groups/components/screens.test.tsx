import { Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { create } from 'zustand';

import { type Account, DEFAULT_PREFERENCES } from '@/domain/accounts/account';
import { failedFields } from '@/domain/commitments/commitment';
import { NO_STREAK } from '@/domain/streaks/streak';
import { DAY, MINUTE } from '@/domain/time';
import { GroupsProvider } from '@/shared/hooks/useGroups';
import { MemberProvider } from '@/shared/hooks/useMember';
import { OwnCommitmentsProvider } from '@/shared/hooks/useOwnCommitments';
import { useOnline } from '@/shared/services/device/online';
import type { MemberDocs } from '@/shared/session/sessionStore';
import type { Sync } from '@/shared/sync/openSync';
import { PEOPLE_KEY } from '@/shared/sync/peopleLoader';
import { sampleCommitment } from '@/tests/support/domainSamples';
import { openSilentSync } from '@/tests/support/silentSync';

import { GroupScreen } from './GroupScreen';
import { NewGroupScreen } from './NewGroupScreen';

const PEERS = ['Bo', 'Cy', 'Dee', 'Eli', 'Flo'];
const profileOf = (id: string) => ({ id, handle: id, displayName: id, avatarKey: null });

const useAnn = create<MemberDocs>(() => ({
  access: { id: 'Ann', active: true, peerIds: PEERS, groupIds: ['club'], joinedAt: {}, blockedIds: ['Rex'] },
  account: { timezone: 'UTC', streak: NO_STREAK, dayDueAt: null } as Account,
  profile: profileOf('Ann'),
  preferences: DEFAULT_PREFERENCES,
}));

const memberIds = ['Ann', 'Bo', 'Rex'];
const club = { id: 'club', name: 'Book club', creatorId: 'Ann', createdAt: 0, memberIds, seatIds: memberIds };

const overdue = (ownerId: string) =>
  sampleCommitment({
    id: ownerId,
    ownerId,
    title: `${ownerId} reads`,
    groupId: 'club',
    visibility: 'group',
    deadline: Date.now() - 10 * MINUTE,
    dayEndsAt: Date.now() + DAY,
  });

let sync: Sync;
afterEach(() => sync.close());

/** Ann's phone, which has her group saved and hears nothing from the server. */
async function open(index: () => React.JSX.Element) {
  sync = await openSilentSync(useAnn.getState());
  const saved = {
    groups: [club],
    'groups:today': [overdue('Bo')],
    'group:club:feed': ['Bo', 'Rex'].map(overdue).map((miss) => ({ ...miss, ...failedFields(miss) })),
    [PEOPLE_KEY]: [...PEERS, 'Rex'].map((id) => ({ id, profile: profileOf(id) })),
  };
  for (const [key, docs] of Object.entries(saved)) sync.cache.put(key, { docs, hasMore: false });
  useAnn.setState(useAnn.getInitialState());
  useOnline.setState(true);

  const Frame = () => (
    <MemberProvider sync={sync} docs={useAnn()}>
      <GroupsProvider>
        <OwnCommitmentsProvider>
          <Stack />
        </OwnCommitmentsProvider>
      </GroupsProvider>
    </MemberProvider>
  );
  renderRouter({ _layout: Frame, index });
}

test("another member's passed deadline is a miss only while the phone can hear otherwise", async () => {
  await open(() => <GroupScreen id="club" />);
  expect(within(screen.getByLabelText('Bo')).getByText('Failed')).toBeTruthy();
  act(() => useOnline.setState(false));
  expect(within(screen.getByLabelText('Bo')).getByText('Time is up')).toBeTruthy();
});

test("the group's feed leaves out a blocked member's posts", async () => {
  await open(() => <GroupScreen id="club" />);
  fireEvent.press(screen.getByRole('radio', { name: 'Feed' }));
  expect(await screen.findByText('Bo reads')).toBeTruthy();
  expect(screen.queryByText('Rex reads')).toBeNull();
});

test('a group closes as soon as access to it ends, before its own listener has heard', async () => {
  await open(() => <GroupScreen id="club" />);
  expect(screen.getByText('Book club')).toBeTruthy();
  act(() => useAnn.setState(({ access }) => ({ access: { ...access, groupIds: [] } })));
  expect(screen.getByText('This group is no longer available')).toBeTruthy();
  expect(screen.queryByText(/Book club|Bo reads/)).toBeNull();
});

test('a sixth seat is refused while the group is still being made', async () => {
  await open(NewGroupScreen);
  fireEvent.press(screen.getByRole('button', { name: 'Invite peers' }));
  for (const name of PEERS) await act(async () => fireEvent.press(screen.getByLabelText(`Invite ${name}`)));
  expect(await screen.findByText('Group is full.')).toBeTruthy();
  expect(screen.getAllByText('Has a seat')).toHaveLength(4);
});

test('a run from over 30 days ago does not stand beside "No outcomes yet"', async () => {
  await open(() => <GroupScreen id="club" />);
  const standings = [{ id: 'Rex', outcomes: {}, carried: 1 }];
  act(() => sync.cache.put('group:club:standings', { docs: standings, hasMore: false }));
  fireEvent.press(screen.getByRole('radio', { name: 'Leaderboard' }));

  const place = await screen.findByLabelText(/: No outcomes in the last 30 days$/);
  expect(within(place).getByText('1 in a row')).toBeTruthy();
  expect(screen.getByLabelText('Ann (you): No outcomes yet')).toBeTruthy();
});
