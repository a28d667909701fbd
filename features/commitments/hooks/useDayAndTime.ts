import { dayStart } from '@/domain/time';
import { formatDeadline } from '@/shared/format/dates';
import { useMember } from '@/shared/session/MemberProvider';

/** Words an instant as "Today, 6:30 PM" in the member's zone. The caller redraws at midnight, not each second. */
export function useDayAndTime() {
  const { today, zone } = useMember();
  return (instant: number) => formatDeadline(instant, dayStart(today, zone), zone);
}
