import { DAY } from '@/domain/time';

import type { JobStep, ServerModule } from '../../platform/module';
import { pagesOf } from '../../platform/store';
import { noticesSentBy } from './queries';
import { deadlineWarnings, eveningReminders, inactivityReminders, morningReminders } from './steps';

const KEPT_FOR = 30 * DAY;

const clearOldNotices: JobStep = async ({ db, now }) => {
  for await (const page of pagesOf(db, noticesSentBy(now - KEPT_FOR))) {
    await page.reduce((batch, { ref }) => batch.delete(ref), db.batch()).commit();
  }
};

export const remindersModule = {
  minuteSteps: { morningReminders, deadlineWarnings, eveningReminders },
  hourlySteps: { inactivityReminders, clearOldNotices },
} satisfies ServerModule;
