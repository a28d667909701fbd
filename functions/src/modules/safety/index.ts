import type { ServerModule } from '../../platform/module';
import { block, unblock } from './blocking';
import { mailWaitingReports } from './mailReport';
import { report } from './report';

export const safetyModule = {
  commands: { block, unblock, report },
  minuteSteps: { mailWaitingReports },
} satisfies ServerModule;
