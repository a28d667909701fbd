import type { Subject } from '../subject';

export const outcomesSubject = { commands: {}, steps: {} } satisfies Subject;
