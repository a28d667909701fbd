import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { type AppStateStatus, Platform } from 'react-native';

import { MINUTE, SECOND } from '@/domain/time';
import { startClock } from '@/shared/services/clock/clock';
import { withOwnDialog } from '@/shared/services/device/ownDialogs';
import { at } from '@/tests/support/domainSamples';
import { controlAppState } from '@/tests/support/jest/appState';

import { useActiveTimer } from '../services/activeTimer';
import { FocusHost } from './FocusHost';

const mockEnqueue = jest.fn(async () => true);
const mockHaptics = { success: jest.fn() };
const mockPlayer = { play: jest.fn(), seekTo: jest.fn() };
let mockAwake = false;

jest.mock('@/shared/hooks/useMember', () => ({ useSync: () => ({ memberId: 'ann' }) }));
jest.mock('@/shared/hooks/useQueue', () => ({ useEnqueue: () => mockEnqueue }));
jest.mock('../hooks/useRecentSessions', () => ({ useSaveDeliveredSessions() {} }));
jest.mock('@/shared/hooks/useList', () => ({ useDocument: () => ({}) }));
jest.mock('@/shared/hooks/useOwnCommitments', () => ({ useOwnCommitments: () => ({ all: [] }) }));
jest.mock('@/shared/hooks/useHaptics', () => ({ useHaptics: () => mockHaptics }));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), createAudioPlayer: () => mockPlayer }));
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockAwake = true;
      return () => (mockAwake = false);
    }, []),
}));
jest.mock('expo-router', () => ({ usePathname: () => '/feed' }));

const setAppState = controlAppState();
const become = (state: AppStateStatus) => act(async () => setAppState(state));
const pass = (time: number) => act(() => jest.advanceTimersByTimeAsync(time));
const bar = () => screen.getByRole('button');

/** Time passes with no timer ticking, as it does for a suspended app. */
async function spend(time: number, state: AppStateStatus) {
  await become(state);
  jest.setSystemTime(Date.now() + time);
  await become('active');
}

// Each test begins five minutes into a 25-minute session.
beforeEach(async () => {
  jest.clearAllMocks().useFakeTimers({ now: at('2027-02-10T10:00Z') });
  await AsyncStorage.clear();
  await startClock(jest.fn());
  render(<FocusHost />);
  await pass(0);
  const plan = { id: 'focus', ownerId: 'ann', commitmentId: null, plannedMinutes: 25 };
  await act(() => useActiveTimer.getState()!.timer.start(plan));
  await pass(5 * MINUTE);
});

test.each([
  [50, /running.*19:10/],
  [60, /running.*19:00/],
  [61, /interrupted/],
])('after %i seconds in the background the bar reads %s', async (seconds, words) => {
  await spend(seconds * SECOND, 'background');
  expect(bar()).toHaveTextContent(words);
});

test('being inactive is neither leaving nor coming back', async () => {
  await spend(2 * MINUTE, 'inactive');
  expect(bar()).toHaveTextContent(/running/);

  await become('background');
  await pass(40 * SECOND);
  await spend(40 * SECOND, 'inactive');
  expect(bar()).toHaveTextContent(/interrupted/);
});

test('the background behind the app’s own picker is excused on Android, where a picker causes it', async () => {
  await withOwnDialog(() => spend(3 * MINUTE, 'background'));
  expect(bar()).toHaveTextContent(Platform.OS === 'android' ? /running.*17:00/ : /interrupted/);
});

test('the screen stays awake until the session finishes, which is felt and queued once', async () => {
  expect(mockAwake).toBe(true);
  await pass(21 * MINUTE);

  expect(bar()).toHaveTextContent(/finished/);
  expect(mockAwake).toBe(false);
  expect(mockHaptics.success).toHaveBeenCalledTimes(1);
  expect(mockEnqueue.mock.calls).toMatchObject([
    [{ payload: { session: { state: 'running', startedAt: at('2027-02-10T10:00Z') } } }],
    [{ payload: { session: { state: 'finished', endedAt: at('2027-02-10T10:25Z') } } }],
  ]);
});

test('the end chimes unless the phone is silenced, and so does that of a break, which leaving does not spoil', async () => {
  await pass(20 * MINUTE);
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: false }));
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);

  await act(() => useActiveTimer.getState()!.timer.takeBreak());
  await spend(4 * MINUTE, 'background');
  expect(bar()).toHaveTextContent(/On a break.*01:00/);
  await pass(2 * MINUTE);
  expect(bar()).toHaveTextContent(/Your break is over/);
  expect(mockPlayer.play).toHaveBeenCalledTimes(2);
  expect(mockHaptics.success).toHaveBeenCalledTimes(2);
});
