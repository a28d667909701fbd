import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { create } from 'zustand';

import type { Intent } from '@/domain/actions';
import { SECOND } from '@/domain/time';
import { clock } from '@/shared/services/clock/clock';
import { leftForOwnDialog } from '@/shared/services/device/ownDialogs';
import { accountStorage } from '@/shared/services/storage';

import { openTimer, type Timer } from './openTimer';

type ActiveTimer = ReturnType<Timer['store']['getState']> & { timer: Timer };

/** The signed-in member's timer. Null until it has read the disk. */
export const useActiveTimer = create<ActiveTimer | null>(() => null);

/** Runs the member's timer on this device's clock, storage and app state, until the result is called. */
export function runTimer(memberId: string, enqueue: (intent: Intent) => Promise<boolean>) {
  const timer = openTimer({
    storage: accountStorage(AsyncStorage, memberId, 'focus'),
    now: clock.now,
    steady: clock.steady,
    present: AppState.currentState !== 'background',
    enqueue: (session) => enqueue({ kind: 'focus', payload: { session } }),
  });
  const stopShowing = timer.store.subscribe(
    (state) => state.restored && useActiveTimer.setState({ ...state, timer }, true),
  );
  const ticks = setInterval(() => timer.needsTicks() && timer.tick(), SECOND);
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') void timer.arrive();
    if (state === 'background') void timer.leave({ forOwnDialog: leftForOwnDialog() });
  });
  void timer.tick();

  return () => {
    clearInterval(ticks);
    appState.remove();
    stopShowing();
    timer.close();
    useActiveTimer.setState(null, true);
  };
}
