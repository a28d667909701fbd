import type { Subject } from '../subject';

export const recurringSubject = { commands: {}, steps: {} } satisfies Subject;
