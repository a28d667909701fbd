import { forEachDue } from '../job/forEachDue';
import type { Subject } from '../subject';
import { complete } from './complete';
import { deleteCommitment } from './deleteCommitment';
import { sweepThread } from './dropCommitment';
import { failOverdue } from './failOverdue';
import { dueThreadSweeps } from './queries';

export const outcomesSubject = {
  commands: { complete, deleteCommitment },
  steps: {
    deadlines: failOverdue,
    threadSweeps: (ctx) => forEachDue(ctx, dueThreadSweeps(ctx.now), (sweep) => sweepThread(ctx, sweep)),
  },
} satisfies Subject;
