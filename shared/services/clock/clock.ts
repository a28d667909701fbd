import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { SECOND } from '@/domain/time';

import { createClock, jumpBetween, timeOf } from './createClock';

const SAVE_EVERY = 10 * SECOND;
const JUMP = 5 * SECOND;

/** The app reads the time here, and never from `Date`. */
export const clock = createClock(AsyncStorage);

export const useTick = create(() => clock.now());

/** `onJump` is told when the wall clock has been set, or the device has slept. */
export async function startClock(onJump: () => void) {
  await clock.restore();
  let savedAt = 0;
  let last = clock.read();

  function tick(saveEvery: number) {
    const before = last;
    last = clock.read();
    if (jumpBetween(before, last) > JUMP) onJump();

    const now = timeOf(last);
    useTick.setState(now);
    if (Math.abs(now - savedAt) < saveEvery) return;
    savedAt = now;
    // The queue and the cache tell the member when storage is full.
    clock.save().catch(() => undefined);
  }

  tick(0);
  setInterval(() => tick(SAVE_EVERY), SECOND);
  AppState.addEventListener('change', () => tick(0));
  // Until the first one is saved, nothing on the device can show that its clock is wrong.
  clock.onServerTime(() => last.floor === 0 && tick(0));
}
