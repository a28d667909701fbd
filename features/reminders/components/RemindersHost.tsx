import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { openPlace } from '@/features/activity';
import { useClock } from '@/shared/hooks/useClock';
import { useAccount, useMember, useSync } from '@/shared/hooks/useMember';
import { useOwnCommitments } from '@/shared/hooks/useOwnCommitments';
import { useHasQueued } from '@/shared/hooks/useQueue';
import { useRules } from '@/shared/hooks/useRules';
import { onReturnToApp } from '@/shared/services/device/onReturnToApp';
import { services } from '@/shared/services/registry';
import { accountStorage } from '@/shared/services/storage';
import { isWaiting } from '@/shared/sync/queue/queuedAction';

import { askPermission, checkPermission, usePushPermission } from '../services/permission';
import { scheduleReminders } from '../services/scheduleReminders';
import { systemClockLead } from '../services/systemClockLead';

/** Android would let the app ask a second time, which is left to the member in Settings. */
async function askOnce(memberId: string) {
  const notes = accountStorage<boolean>(AsyncStorage, memberId, 'reminders');
  if (await notes.get('asked')) return;
  await Promise.all([notes.put('asked', true), askPermission()]);
}

/** Asks for permission after the first commitment on this device, when there is something to remind of. */
function usePermissionPrompt() {
  const { memberId } = useSync();
  const permission = usePushPermission();
  // Completing counts too, for a member whose commitments all come from groups.
  const committed = useHasQueued('create', 'saveRoutine', 'complete');

  useEffect(() => {
    void checkPermission();
    return onReturnToApp(checkPermission);
  }, []);

  useEffect(() => {
    if (committed && permission === 'undetermined') askOnce(memberId).catch(services().crashes.report);
  }, [committed, permission, memberId]);
}

const TIME_TO_PAINT = 100;

/** Plans again once each change is on screen, and on each return to the app. */
function useReminderSchedule() {
  const sync = useSync();
  const { access } = useMember();
  const account = useAccount();
  const { all: commitments, status } = useOwnCommitments();
  const rules = useRules().docs;
  const permission = usePushPermission();
  const clockLead = useClock(systemClockLead);
  const unsent = useStore(
    sync.queue.store,
    useShallow(({ actions }) => actions.filter(isWaiting)),
  );

  useEffect(() => {
    const { push, crashes } = services();
    // Left in place, they would ring for finished items once the member allows them again.
    if (permission === 'denied') push.schedule([]).catch(crashes.report);
  }, [permission]);

  useEffect(() => {
    if (permission !== 'granted' || status !== 'ready') return;
    const situation = { member: { ...account, ...access }, commitments, rules };
    let timer: ReturnType<typeof setTimeout> | undefined;
    function plan() {
      clearTimeout(timer);
      timer = undefined;
      scheduleReminders(sync, situation).catch(services().crashes.report);
    }
    // An app out of sight has nothing to paint, and its timers may not run.
    if (AppState.currentState === 'active') timer = setTimeout(plan, TIME_TO_PAINT);
    else plan();
    const subscription = AppState.addEventListener(
      'change',
      (state) => (state === 'active' || timer) && plan(),
    );
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [permission, status, sync, account, access, commitments, rules, clockLead, unsent]);
}

export function RemindersHost() {
  usePermissionPrompt();
  useReminderSchedule();
  useEffect(() => services().push.onOpen(openPlace), []);
  return null;
}
