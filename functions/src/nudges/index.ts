import type { Subject } from '../subject';

export const nudgesSubject = { commands: {}, steps: {} } satisfies Subject;
