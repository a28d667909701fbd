import type { ServerModule } from '../../platform/module';
import { queueActivityMail } from './activityMail';
import { sendOutbox } from './sendOutbox';

export const mailModule = { mailSteps: { queueActivityMail, sendOutbox } } satisfies ServerModule;
