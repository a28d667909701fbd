import type { Subject } from '../subject';

export const signInSubject = { commands: {}, steps: {} } satisfies Subject;
