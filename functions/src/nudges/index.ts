import type { Subject } from '../subject';
import { nudge } from './nudge';

export const nudgesSubject = { commands: { nudge } } satisfies Subject;
