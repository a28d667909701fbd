import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useClock } from '@/shared/clock/clock';
import { useOwnCommitments } from '@/shared/data/OwnCommitmentsProvider';
import { useRules } from '@/shared/data/useRules';
import { services } from '@/shared/services/current';
import { useMember, useSync } from '@/shared/session/MemberProvider';

import { usePushPermission } from '../services/permission';
import { scheduleReminders } from '../services/scheduleReminders';
import { systemClockLead } from '../services/systemClockLead';

/** Plans again on every change, and on each return to the app. */
export function useReminderSchedule() {
  const sync = useSync();
  const { account, access } = useMember();
  const { all: commitments, status } = useOwnCommitments();
  const rules = useRules().docs;
  const permission = usePushPermission();
  const clockLead = useClock(systemClockLead);

  useEffect(() => {
    const { push, crashes } = services();
    // Left in place, they would ring for finished items once the member allows them again.
    if (permission === 'denied') push.schedule([]).catch(crashes.report);
  }, [permission]);

  useEffect(() => {
    if (permission !== 'granted' || status !== 'ready') return;
    const situation = { member: { ...account, ...access }, commitments, rules };
    const plan = () => void scheduleReminders(sync, situation).catch(services().crashes.report);
    plan();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && plan());
    return () => subscription.remove();
  }, [permission, status, sync, account, access, commitments, rules, clockLead]);
}
