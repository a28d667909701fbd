import { accountsSubject } from './accounts';
import { actionsSubject } from './actions';
import { deletionSubject } from './deletion';
import { exportsSubject } from './exports';
import { groupsSubject } from './groups';
import { nudgesSubject } from './nudges';
import { outcomesSubject } from './outcomes';
import { peersSubject } from './peers';
import { photosSubject } from './photos';
import { recurringSubject } from './recurring';
import { remindersSubject } from './reminders';
import { safetySubject } from './safety';
import { signInSubject } from './signIn';
import { streaksSubject } from './streaks';
import type { Handlers, JobStep } from './subject';

export const handlers: Handlers = {
  ...accountsSubject.commands,
  ...peersSubject.commands,
  ...safetySubject.commands,
  ...nudgesSubject.commands,
  ...actionsSubject.commands,
  ...photosSubject.commands,
  ...groupsSubject.commands,
  ...recurringSubject.commands,
  ...deletionSubject.commands,
  ...exportsSubject.commands,
};

/** The most urgent first. */
export const jobSteps: Record<string, JobStep> = {
  ...outcomesSubject.steps,
  ...streaksSubject.steps,
  ...recurringSubject.steps,
  ...remindersSubject.steps,
  ...safetySubject.steps,
  ...deletionSubject.steps,
};

export const chores: Record<string, JobStep> = {
  ...signInSubject.chores,
  ...photosSubject.chores,
  ...recurringSubject.chores,
  ...remindersSubject.chores,
};
