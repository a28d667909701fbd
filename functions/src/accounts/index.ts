import type { Subject } from '../subject';

export const accountsSubject = { commands: {}, steps: {} } satisfies Subject;
