import { askPermission, systemClockLead, usePushPermission } from '@/features/reminders/lazy';
import { type Alarm, reportUnexpected, services } from '@/shared/services/registry';

import type { Timer } from './openTimer';

const setAlarm = (alarm: Alarm | null) => services().push.setAlarm(alarm).catch(reportUnexpected);

export const cancelBreakAlarm = () => setAlarm(null);

/** A phone stops the app while it is away, so the system is asked to ring in its place. */
export async function takeBreak(timer: Timer) {
  await timer.takeBreak();
  if (usePushPermission.getState() === 'undetermined') await askPermission();
  const { rest } = timer.store.getState();
  if (!rest || usePushPermission.getState() !== 'granted') return;
  const at = rest.endsAt + systemClockLead();
  await setAlarm({ at, title: 'Your break is over', body: 'Ready for the next session?', path: '/focus' });
}

export const endBreak = (timer: Timer) => Promise.all([timer.endBreak(), cancelBreakAlarm()]);
