import { dayStart } from '@/domain/time';
import { formatDeadline } from '@/shared/utils/format/dates';

import { useMember } from './useMember';

/** Words an instant as "Today, 6:30 PM" in the member's zone. The caller redraws at midnight, not each second. */
export function useDayAndTime() {
  const { today, zone } = useMember();
  return (instant: number) => formatDeadline(instant, dayStart(today, zone), zone);
}
