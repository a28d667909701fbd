import type { Subject } from '../subject';
import { closeAccount } from './closeAccount';
import { resumePurges } from './purge';

export const deletionSubject = {
  commands: { deleteAccount: closeAccount },
  steps: { resumePurges },
} satisfies Subject;
