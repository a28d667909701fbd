import type { Subject } from '../subject';
import { exportPage } from './exportPage';

export const exportsSubject = { commands: { exportPage } } satisfies Subject;
