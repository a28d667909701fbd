import type { Subject } from '../subject';

export const groupsSubject = { commands: {}, steps: {} } satisfies Subject;
