import { signInSubject } from './signIn';
import { accountsSubject } from './accounts';
import { peersSubject } from './peers';
import { safetySubject } from './safety';
import { nudgesSubject } from './nudges';
import { outcomesSubject } from './outcomes';
import { streaksSubject } from './streaks';
import { photosSubject } from './photos';
import { groupsSubject } from './groups';
import { recurringSubject } from './recurring';
import { remindersSubject } from './reminders';
import { deletionSubject } from './deletion';
import { exportsSubject } from './exports';
import type { Handlers, JobStep } from './subject';

export const handlers: Handlers = {
  ...signInSubject.commands,
  ...accountsSubject.commands,
  ...peersSubject.commands,
  ...safetySubject.commands,
  ...nudgesSubject.commands,
  ...outcomesSubject.commands,
  ...streaksSubject.commands,
  ...photosSubject.commands,
  ...groupsSubject.commands,
  ...recurringSubject.commands,
  ...remindersSubject.commands,
  ...deletionSubject.commands,
  ...exportsSubject.commands,
};

export const jobSteps: Record<string, JobStep> = {
  ...signInSubject.steps,
  ...accountsSubject.steps,
  ...peersSubject.steps,
  ...safetySubject.steps,
  ...nudgesSubject.steps,
  ...outcomesSubject.steps,
  ...streaksSubject.steps,
  ...photosSubject.steps,
  ...groupsSubject.steps,
  ...recurringSubject.steps,
  ...remindersSubject.steps,
  ...deletionSubject.steps,
  ...exportsSubject.steps,
};

export const chores: Record<string, JobStep> = {
  ...signInSubject.chores,
  ...photosSubject.chores,
  ...recurringSubject.chores,
  ...remindersSubject.chores,
};
