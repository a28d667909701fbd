import { QueryClient } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { createStore } from 'zustand/vanilla';

import { DEFAULT_PREFERENCES } from '@/domain/account';
import type { Action } from '@/domain/actions';
import type { Milestone } from '@/domain/milestones';
import { addDays, localDate, MINUTE, SECOND } from '@/domain/time';
import { clock } from '@/shared/clock/clock';
import { MemberProvider } from '@/shared/session/MemberProvider';
import type { MemberDocs } from '@/shared/session/sessionStore';
import type { Sync } from '@/shared/sync/openSync';

import { MilestoneHost } from './MilestoneHost';
import * as mockMotion from './motion';

jest.mock('expo-haptics');
// Loaded ahead, so that no test waits for Reanimated to compile.
jest.mock('../hooks/useMotion', () => ({ useMotion: () => mockMotion }));
jest.useFakeTimers();

const today = localDate(clock.now(), 'UTC');
const seventh = { milestone: 7, date: today };

const pass = (time: number) => act(() => jest.advanceTimersByTimeAsync(time));
const celebration = () => screen.queryByText('day streak');
/** The system says that the modal is on screen. */
const appear = () => act(async () => fireEvent(screen.getByText('day streak'), 'show'));

/** Ann's phone, whose cache holds a streak of 6 through yesterday. */
function openPhone() {
  const store = createStore(() => ({ actions: [] as Action[] }));
  const states = createStore(() => ({}));
  const add = async (action: Action) => store.setState(({ actions }) => ({ actions: [...actions, action] }));
  const sync = {
    memberId: 'ann',
    queue: { store, add },
    watches: { states },
    cache: { queryClient: new QueryClient() },
  };

  function app(to: string, celebrated: Milestone | null) {
    const account = { timezone: 'UTC', streak: { runs: [{ from: addDays(today, -6), to }], best: 7 } };
    const docs = { account, preferences: { ...DEFAULT_PREFERENCES, celebrated } };
    return (
      <MemberProvider sync={sync as unknown as Sync} docs={docs as MemberDocs}>
        <MilestoneHost />
      </MemberProvider>
    );
  }
  render(app(addDays(today, -1), null));

  return {
    queued: () => store.getState().actions,
    complete: () => act(() => add({ kind: 'complete', payload: { completion: { date: today } } } as Action)),
    hearOfSeventhDay: () => screen.rerender(app(today, null)),
    hearOfCelebration(celebrated: Milestone | null) {
      screen.rerender(app(today, celebrated));
      act(() => states.setState({ 'settings/ann': 'live' }));
    },
  };
}

test('a milestone earned offline plays at once, with one haptic, and is recorded before it is closed', async () => {
  const phone = openPhone();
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
  const phone = openPhone();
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
  const phone = openPhone();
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
  openPhone().hearOfCelebration(null);
  await pass(MINUTE);
  expect(celebration()).toBeOnTheScreen();
});
