import { useEffect } from 'react';

import { openPlace } from '@/features/activity/services/openPlace';
import { services } from '@/shared/services/current';

import { usePermissionPrompt } from '../hooks/usePermissionPrompt';
import { useReminderSchedule } from '../hooks/useReminderSchedule';

export function RemindersHost() {
  usePermissionPrompt();
  useReminderSchedule();
  useEffect(() => services().push.onOpen(openPlace), []);
  return null;
}
