import { randomUUID } from 'node:crypto';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { DEFAULT_PREFERENCES } from '@/domain/accounts/account';
import { newAccess } from '@/domain/social/access';
import type { Milestone } from '@/domain/streaks/milestones';
import { addDays, localDate, MINUTE, SECOND } from '@/domain/time';
import { MemberProvider } from '@/shared/hooks/useMember';
import { clock } from '@/shared/services/clock/clock';
import type { MemberDocs } from '@/shared/session/sessionStore';
import type { Sync } from '@/shared/sync/openSync';
import { sampleCommitment } from '@/tests/support/domainSamples';
import { openSilentSync } from '@/tests/support/silentSync';

import { MilestoneHost } from './MilestoneHost';
import * as mockMotion from './motion';

jest.mock('expo-haptics');
// Loaded ahead, so that no test waits for Reanimated to compile.
jest.mock('./useMotion', () => ({ useMotion: () => mockMotion }));
jest.useFakeTimers();

const today = localDate(clock.now(), 'UTC');
const seventh = { milestone: 7, date: today };

const pass = (time: number) => act(() => jest.advanceTimersByTimeAsync(time));
const celebration = () => screen.queryByText('day streak');
/** The system says that the modal is on screen. */
const appear = () => act(async () => fireEvent(screen.getByText('day streak'), 'show'));

let sync: Sync;
afterEach(() => sync.close());

const annThrough = (to: string, celebrated: Milestone | null) =>
  ({
    access: newAccess('ann'),
    account: {
      timezone: 'UTC',
      formerZones: [],
      createdAt: 0,
      streak: { runs: [{ from: addDays(today, -6), to }], best: 7 },
    },
    preferences: { ...DEFAULT_PREFERENCES, celebrated },
  }) as MemberDocs;

/** Ann's phone, whose cache holds a streak of 6 through yesterday. */
async function openPhone() {
  const sixDays = annThrough(addDays(today, -1), null);
  sync = await openSilentSync(sixDays);
  const app = (docs: MemberDocs) => (
    <MemberProvider sync={sync} docs={docs}>
      <MilestoneHost />
    </MemberProvider>
  );
  render(app(sixDays));

  function complete() {
    const commitment = sampleCommitment({ id: randomUUID(), createdAt: 0, deadline: clock.now() + MINUTE });
    const payload = {
      commitment,
      completionId: randomUUID(),
      caption: '',
      context: '',
      photo: null,
      session: null,
    };
    return act(() => sync.queue.add({ kind: 'complete', payload }));
  }

  return {
    queued: () => sync.queue.store.getState().actions.map(({ kind, payload }) => ({ kind, payload })),
    complete,
    hearOfSeventhDay: () => screen.rerender(app(annThrough(today, null))),
    hearOfCelebration(celebrated: Milestone | null) {
      screen.rerender(app(annThrough(today, celebrated)));
      act(() => sync.watches.states.setState({ 'settings/ann': 'live' }));
    },
  };
}

test('a milestone earned offline plays at once, with one haptic, and is recorded before it is closed', async () => {
  const phone = await openPhone();
  await phone.complete();
  await pass(SECOND);
  await appear();
  expect(screen.getByText('7')).toBeOnTheScreen();
  expect(phone.queued()[1]).toEqual({ kind: 'prefer', payload: { changes: { celebrated: seventh } } });

  fireEvent.press(screen.getByRole('button', { name: 'Keep going' }));
  await phone.complete();
  await pass(MINUTE);
  expect(celebration()).toBeNull();
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

test('a celebration that the system drops is not counted as played, and is tried until it appears', async () => {
  const phone = await openPhone();
  await phone.complete();
  await pass(SECOND);
  const dropped = celebration();
  await pass(5 * SECOND);
  expect(phone.queued()).toHaveLength(1);
  expect(dropped).not.toBeOnTheScreen();

  await appear();
  const shown = celebration();
  await pass(MINUTE);
  expect(shown).toBeOnTheScreen();
  expect(phone.queued().slice(1)).toEqual([
    { kind: 'prefer', payload: { changes: { celebrated: seventh } } },
  ]);
});

test('a second device that hears of the streak before the celebration does not play it again', async () => {
  const phone = await openPhone();
  phone.hearOfSeventhDay();
  await pass(MINUTE);
  phone.hearOfCelebration(null);
  await pass(3 * SECOND);
  phone.hearOfCelebration(seventh);
  await pass(MINUTE);
  expect(celebration()).toBeNull();
  expect(phone.queued()).toEqual([]);
});

test('a milestone that no device has shown still plays', async () => {
  (await openPhone()).hearOfCelebration(null);
  await pass(MINUTE);
  expect(celebration()).toBeOnTheScreen();
});
