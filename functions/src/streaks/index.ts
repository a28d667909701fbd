import type { Subject } from '../subject';

export const streaksSubject = { commands: {}, steps: {} } satisfies Subject;
