import type { Week } from '@/domain/commitments/commitment';
import { sundayOf } from '@/domain/recurrence/occurrences';
import type { LocalDate } from '@/domain/time';

/** "2 of 3 this week". */
export const describeWeek = ({ keptOn, target, days }: Week, today: LocalDate) =>
  `${keptOn.length} of ${target} ${sundayOf(days[0]!) < today ? 'that' : 'this'} week`;
