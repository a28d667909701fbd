import type { Subject } from '../subject';
import { clearOldNotices } from './clearOldNotices';
import { deadlineWarnings, inactivityReminders, morningReminders } from './steps';

export const remindersSubject = {
  steps: { morningReminders, deadlineWarnings, inactivityReminders },
  chores: { clearOldNotices },
} satisfies Subject;
