import AsyncStorage from '@react-native-async-storage/async-storage';

import { HOUR, MINUTE } from '@/domain/time';
import { clock } from '@/shared/services/clock/clock';
import { scopedStorage } from '@/shared/services/storage';

const notes = scopedStorage<{ text: string; expiresAt: number }>(AsyncStorage, 'signIn');

/** Signing in works without its notes, so a device that can't store them is no fault. */
const doWithout = () => undefined;

/** Outlasts a reload: a phone may close the app while its owner looks for the code in their mail. */
const note = (key: string, lifetime: number) => ({
  write: (text: string) => notes.put(key, { text, expiresAt: clock.now() + lifetime }).catch(doWithout),
  erase: () => notes.remove(key).catch(doWithout),
  async read() {
    const stored = await notes.get(key).catch(doWithout);
    return stored && clock.now() < stored.expiresAt ? stored.text : undefined;
  },
});

/** The address that a code is on its way to. */
export const mailedAddress = note('address', 10 * MINUTE);

/** What this device's tries at that code go by. */
export const codeAttempt = note('attempt', 10 * MINUTE);

/** The link that was opened before signing in, such as an invitation. */
export const openedLink = note('link', HOUR);
