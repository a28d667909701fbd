import type { Subject } from '../subject';
import { checkHandle, onboard } from './onboarding';
import { checkIn, setReminders } from './reminderChoices';

export const accountsSubject = {
  commands: { checkHandle, onboard, checkIn, setReminders },
  steps: {},
} satisfies Subject;
