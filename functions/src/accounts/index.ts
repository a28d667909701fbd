import type { Subject } from '../subject';
import { checkHandle, onboard } from './onboarding';
import { checkIn, setReminders } from './reminderChoices';
import { setTimezone } from './setTimezone';

export const accountsSubject = {
  commands: { checkHandle, onboard, checkIn, setReminders, setTimezone },
} satisfies Subject;
