import { DAY } from '@/domain/time';

import { pagesOf } from '../store/pages';
import type { JobStep } from '../subject';
import { noticesSentBy } from './queries';

const KEPT_FOR = 30 * DAY;

export const clearOldNotices: JobStep = async ({ db, now }) => {
  for await (const page of pagesOf(db, noticesSentBy(now - KEPT_FOR))) {
    await page.reduce((batch, { ref }) => batch.delete(ref), db.batch()).commit();
  }
};
