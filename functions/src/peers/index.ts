import type { Subject } from '../subject';

export const peersSubject = { commands: {}, steps: {} } satisfies Subject;
