import type { Subject } from '../subject';

export const safetySubject = { commands: {}, steps: {} } satisfies Subject;
