import type { Subject } from '../subject';
import { block, unblock } from './blocking';
import { mailWaitingReports } from './mailReport';
import { report } from './report';

export const safetySubject = {
  commands: { block, unblock, report },
  steps: { mailWaitingReports },
} satisfies Subject;
