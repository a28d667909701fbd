import type { Subject } from '../subject';

export const photosSubject = { commands: {}, steps: {} } satisfies Subject;
