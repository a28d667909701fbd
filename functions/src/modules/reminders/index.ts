import { DAY } from '@/domain/time';

import type { JobStep, ServerModule } from '../../platform/module';
import { pagesOf } from '../../platform/store';
import { noticesSentBy } from './queries';
import { deadlineWarnings, eveningReminders, inactivityReminders, morningReminders } from './steps';

const KEPT_FOR = 30 * DAY;

const clearOldNotices: JobStep = async ({ db, now, shard, hasTime }) => {
  for await (const page of pagesOf(db, noticesSentBy(shard, now - KEPT_FOR))) {
    await page.reduce((batch, { ref }) => batch.delete(ref), db.batch()).commit();
    if (!hasTime()) return;
  }
};

export const remindersModule = {
  minuteSteps: { deadlineWarnings, morningReminders, eveningReminders },
  hourlySteps: { inactivityReminders, clearOldNotices },
} satisfies ServerModule;
