import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { accountShelf } from '@/shared/device/shelf';
import { useHasQueued } from '@/shared/queue/useQueue';
import { services } from '@/shared/services/current';
import { useSync } from '@/shared/session/MemberProvider';

import { askPermission, checkPermission, usePushPermission } from '../services/permission';

/** Android would let the app ask a second time, which is left to the member in Settings. */
async function askOnce(memberId: string) {
  const notes = accountShelf<boolean>(AsyncStorage, memberId, 'reminders');
  if (await notes.get('asked')) return;
  await Promise.all([notes.put('asked', true), askPermission()]);
}

/** Asks for permission after the first commitment on this device, when there is something to remind of. */
export function usePermissionPrompt() {
  const { memberId } = useSync();
  const permission = usePushPermission();
  // Completing counts too, for a member whose commitments all come from groups.
  const committed = useHasQueued('create', 'saveRoutine', 'complete');

  useEffect(() => {
    void checkPermission();
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && checkPermission(),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (committed && permission === 'undetermined') askOnce(memberId).catch(services().crashes.report);
  }, [committed, permission, memberId]);
}
