import type { Subject } from '../subject';
import { deleteAccount } from './deleteAccount';
import { resumePurges } from './purge';

export const deletionSubject = { commands: { deleteAccount }, steps: { resumePurges } } satisfies Subject;
