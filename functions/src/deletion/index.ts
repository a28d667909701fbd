import type { Subject } from '../subject';

export const deletionSubject = { commands: {}, steps: {} } satisfies Subject;
