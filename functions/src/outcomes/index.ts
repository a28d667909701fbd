import { forEachDue } from '../job/forEachDue';
import type { Subject } from '../subject';
import { failOverdue } from './failOverdue';
import { dueThreadSweeps } from './queries';
import { sweepThread } from './sweepThread';

export const outcomesSubject = {
  steps: {
    deadlines: failOverdue,
    threadSweeps: (ctx) => forEachDue(ctx, dueThreadSweeps(ctx.now), (sweep) => sweepThread(ctx, sweep)),
  },
} satisfies Subject;
