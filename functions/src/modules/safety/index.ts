import { unsharded } from '../../platform/jobs';
import type { ServerModule } from '../../platform/module';
import { block, unblock } from './blocking';
import { mailWaitingReports } from './mailReport';
import { report } from './report';
import { removeCommentsBy } from './theirComments';

export const safetyModule = {
  commands: { block, unblock, removeCommentsBy, report },
  hourlySteps: { mailWaitingReports: unsharded(mailWaitingReports) },
} satisfies ServerModule;
