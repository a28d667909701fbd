import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Haptics from 'expo-haptics';
import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { DEFAULT_PREFERENCES, DEFAULT_REMINDERS } from '@/domain/accounts/account';
import { NO_STREAK } from '@/domain/streaks/streak';
import { HOUR, MINUTE, SECOND } from '@/domain/time';
import { SyncTroubleProvider } from '@/shared/hooks/useSyncTrouble';
import { GroupsProvider } from '@/shared/hooks/useGroups';
import { MemberProvider } from '@/shared/hooks/useMember';
import {
  OwnCommitmentsProvider,
  StillWhileHidden,
  useOwnCommitments,
} from '@/shared/hooks/useOwnCommitments';
import { clock, startClock } from '@/shared/services/clock/clock';
import type { MemberDocs } from '@/shared/session/sessionStore';
import type { Sync } from '@/shared/sync/openSync';
import { at, sampleCommitment } from '@/tests/support/domainSamples';
import { openSilentSync } from '@/tests/support/silentSync';

import { CommitmentRow } from './CommitmentRow';
import { CompleteScreen } from './CompleteScreen';
import { EditCommitmentScreen } from './EditCommitmentScreen';
import { NewCommitmentScreen } from './NewCommitmentScreen';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-haptics');

/** 23:55 on 31 August in Ann's zone. */
const NOW = at('2027-09-01T03:55Z');

const ann: MemberDocs = {
  access: { id: 'ann', active: true, peerIds: [], groupIds: [], joinedAt: {}, blockedIds: [] },
  profile: { id: 'ann', handle: 'ann', displayName: 'Ann', avatarKey: null },
  preferences: DEFAULT_PREFERENCES,
  account: {
    ...DEFAULT_REMINDERS,
    id: 'ann',
    timezone: 'America/New_York',
    formerZones: [],
    streak: NO_STREAK,
    createdAt: 0,
    lastSeenAt: 0,
    dayDueAt: null,
    morningDueAt: 0,
    inactivityDueAt: null,
  },
};

const run = sampleCommitment({ createdAt: NOW - 59 * MINUTE, deadline: NOW + 3 * MINUTE });

const swim = sampleCommitment({ id: 'swim', title: 'Swim', createdAt: NOW, deadline: NOW + 9 * HOUR });
const onSwimDrawn = jest.fn();

const onFeedDrawn = jest.fn();

function Feed() {
  onFeedDrawn(useOwnCommitments().outcomesToday.length);
  return null;
}

let sync: Sync;
afterEach(() => sync.close());

const shown = () => Object.values(sync.overlay.getState().expected.commitments ?? {});

/** Opens a screen on Ann's phone, which holds her run and hears nothing from the server. Gives what she queues. */
async function open(initialUrl: string) {
  jest.useFakeTimers({ now: NOW });
  sync = await openSilentSync(ann);
  sync.cache.put('own/open', { docs: [run], hasMore: false });
  await AsyncStorage.clear();
  await startClock(jest.fn());

  renderRouter(
    {
      _layout: () => (
        <MemberProvider sync={sync} docs={ann}>
          <GroupsProvider>
            <SyncTroubleProvider>
              <OwnCommitmentsProvider>
                <Stack />
              </OwnCommitmentsProvider>
            </SyncTroubleProvider>
          </GroupsProvider>
        </MemberProvider>
      ),
      index: () => (
        <>
          <CommitmentRow commitment={run} />
          <Profiler id="swim" onRender={onSwimDrawn}>
            <CommitmentRow commitment={swim} />
          </Profiler>
        </>
      ),
      feed: () => (
        <StillWhileHidden>
          <Feed />
        </StillWhileHidden>
      ),
      new: () => <NewCommitmentScreen fromId={undefined} />,
      edit: () => <EditCommitmentScreen id={run.id} />,
      complete: () => <CompleteScreen id={run.id} />,
    },
    { initialUrl },
  );
  // renderRouter installs its own fake timers, which ends the clock's ticking.
  await act(() => startClock(jest.fn()));
  await pass(SECOND);
  return () => sync.queue.store.getState().actions.map(({ payload }) => payload);
}

const pass = (time: number) => act(() => jest.advanceTimersByTimeAsync(time));
const button = (name: string) => screen.getByRole('button', { name });
const press = (name: string) => act(async () => fireEvent.press(button(name)));
const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

test('a double tap on Complete queues one completion, dated in the member’s zone, with one success haptic', async () => {
  const queued = await open('/complete');
  await type('Caption', ' Made it ');
  const complete = button('Complete');
  await act(async () => {
    fireEvent.press(complete);
    fireEvent.press(complete);
  });

  expect(queued()).toHaveLength(1);
  expect(shown()).toMatchObject([{ completion: { caption: 'Made it', date: '2027-08-31' } }]);
  expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([
    [Haptics.NotificationFeedbackType.Success],
  ]);
});

test('a row’s check completes at once, with a haptic, and redraws no other row', async () => {
  await open('/');
  jest.clearAllMocks();
  await press(`Complete ${run.title}`);

  expect(shown()).toMatchObject([{ state: 'done', completion: { completedAt: clock.now() } }]);
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  expect(onSwimDrawn).not.toHaveBeenCalled();
});

test('a tick reaches a hidden feed only when that is shown again', async () => {
  await open('/feed');
  act(() => router.push('/'));
  await pass(SECOND);
  onFeedDrawn.mockClear();
  await press(`Complete ${run.title}`);
  expect(onFeedDrawn).not.toHaveBeenCalled();
  act(() => router.back());
  expect(onFeedDrawn).toHaveBeenLastCalledWith(1);
});

test('a row says that it is not synced only once the wait is longer than ordinary', async () => {
  await open('/edit');
  await type('Note', 'Slowly');
  await press('Save');
  await pass(8 * SECOND);
  expect(screen.getByText('2 min left')).toBeOnTheScreen();
  expect(screen.queryByText('Not synced yet')).toBeNull();
  await pass(10 * SECOND);
  expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
});

test('an editor that is open as the first hour ends queues the note alone', async () => {
  const queued = await open('/edit');
  await type('Title', 'Run 1 km');
  await type('Note', 'Slowly');
  await pass(MINUTE);
  expect(screen.getByText('After the first hour only the note can change.')).toBeOnTheScreen();
  await press('Save');
  expect(queued()).toEqual([
    { commitment: expect.objectContaining({ id: run.id }), changes: { note: 'Slowly' } },
  ]);
});

test('just before midnight a title is enough, and the hour counts from the save', async () => {
  await open('/new');
  await type('Title', 'Floss');
  await pass(2 * MINUTE);
  await press('Save');
  expect(shown()).toMatchObject([{ createdAt: clock.now(), deadline: clock.now() + HOUR }]);
});

test('Tomorrow, chosen before midnight and saved after it, does not slip a day', async () => {
  const queued = await open('/new');
  await type('Title', 'Floss');
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Tomorrow' })));
  await pass(6 * MINUTE);
  expect(screen.getByRole('radio', { name: 'Tonight' })).toBeChecked();
  await press('Save');
  expect(queued()).toMatchObject([{ terms: { deadline: at('2027-09-02T03:59Z') } }]);
});
