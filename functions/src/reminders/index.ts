import type { Subject } from '../subject';

export const remindersSubject = { commands: {}, steps: {} } satisfies Subject;
