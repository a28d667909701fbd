import type { Draft } from '../draft';
import type { DocPath } from '../paths';
import { Refusal } from '../refusals';
import { clamp, DAY, type LocalDate, localDate } from '../time';
import type { ActionContext, ActionDefinition } from './defineAction';

/** How many actions of each kind a member made on each of the last few days. */
type Usage = { id: string; days: Record<LocalDate, Record<string, number>> };

/** Anything older counts toward the oldest day. */
const DAYS_REMEMBERED = 7;

export const usagePath = (memberId: string): DocPath<Usage> => `accounts/${memberId}/rates/actions`;

/** Counts an action toward the day on which it was made, so that a week offline is not one busy day. */
export function spendQuota(
  docs: Draft,
  kind: string,
  [perDay, noun]: ActionDefinition<unknown>['quota'],
  { member: { id, timezone }, madeAt, arrivedAt }: ActionContext,
) {
  const oldest = arrivedAt - DAYS_REMEMBERED * DAY;
  const date = localDate(clamp(madeAt, oldest, arrivedAt), timezone);
  const { days = {} } = docs.get(usagePath(id)) ?? {};
  const used = days[date]?.[kind] ?? 0;
  if (used >= perDay) {
    throw new Refusal('quota-reached', `The limit is ${perDay} ${noun} a day. Try again tomorrow.`);
  }

  const counted = Object.entries({ ...days, [date]: { ...days[date], [kind]: used + 1 } });
  const newest = counted.sort(([a], [b]) => (a < b ? -1 : 1)).slice(-(DAYS_REMEMBERED + 2));
  docs.set(usagePath(id), { id: 'actions', days: Object.fromEntries(newest) });
}
