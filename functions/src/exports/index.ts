import type { Subject } from '../subject';

export const exportsSubject = { commands: {}, steps: {} } satisfies Subject;
