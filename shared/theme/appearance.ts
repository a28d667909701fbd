import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { Scheme } from './tokens';

export type AppearanceChoice = Scheme | 'system';

const STORAGE_KEY = 'appearance';

/** Belongs to the device and not to an account, so it also holds on the sign-in screen. */
export const useAppearanceChoice = create<AppearanceChoice>(() => 'system');

export async function chooseAppearance(choice: AppearanceChoice) {
  useAppearanceChoice.setState(choice);
  await AsyncStorage.setItem(STORAGE_KEY, choice);
}

export async function restoreAppearance() {
  const stored = await AsyncStorage.getItem(STORAGE_KEY);
  if (stored === 'light' || stored === 'dark') useAppearanceChoice.setState(stored);
}
