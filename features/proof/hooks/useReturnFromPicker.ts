import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Href, router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { useSync } from '@/shared/hooks/useMember';
import { ownDialogIsOpen } from '@/shared/services/device/ownDialogs';
import { reportUnexpected } from '@/shared/services/registry';
import { accountStorage } from '@/shared/services/storage';

const storageOf = (memberId: string) => accountStorage<string>(AsyncStorage, memberId, 'picker');

/** The screen that was returned to, for as long as it stays open. */
let returnedTo: string | undefined;

/** A photo that was picked for one screen must never turn up on another, such as the avatar's. */
export const isBackFromPicker = () => returnedTo !== undefined;

async function goBackToPickersScreen(memberId: string) {
  returnedTo = await storageOf(memberId).get('path');
  if (returnedTo === undefined) return;
  router.navigate(returnedTo as Href);
  await storageOf(memberId).remove('path');
}

/** Android may end the app while its picker is open. This reopens the screen, which then collects the photo. */
export function useReturnFromPicker() {
  const { memberId } = useSync();
  const path = usePathname();

  useEffect(() => {
    if (Platform.OS === 'android') goBackToPickersScreen(memberId).catch(reportUnexpected);
  }, [memberId]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const storage = storageOf(memberId);
    const appState = AppState.addEventListener('change', (state) => {
      const isBehindPicker = state === 'background' && ownDialogIsOpen();
      (isBehindPicker ? storage.put('path', path) : storage.remove('path')).catch(reportUnexpected);
    });
    return () => {
      appState.remove();
      if (returnedTo === path) returnedTo = undefined;
    };
  }, [memberId, path]);
}
