import type { TalliedOutcome } from '../commitments/commitment';
import { missCount } from '../commitments/week';
import type { LocalDate } from '../time';
import { parseOccurrenceId } from './occurrences';

export type Mark = 'kept' | 'missed' | 'away';

/** One member's whole history with one rule, at about a number a day, so that its page costs one read. */
export type TrackRecord = {
  id: string;
  ownerId: string;
  groupId: string | null;
  visibility: 'private' | 'group';
  /** By 'YYYY-MM', the days with each mark. A short week's Sunday is listed once for each miss. */
  months: Record<string, Partial<Record<Mark, number[]>>>;
};

export type Keeper = { ruleId: string; ownerId: string; groupId: string | null };

export const trackRecordId = ({ ruleId, ownerId }: Keeper) => `${ruleId}_${ownerId}`;

/** The record with a date marked so many times, whatever it had of that mark before. */
export function withMark(record: TrackRecord, date: LocalDate, mark: Mark, times = 1): TrackRecord {
  const [month, day] = [date.slice(0, 7), Number(date.slice(8))];
  const others = record.months[month]?.[mark]?.filter((other) => other !== day) ?? [];
  const days = [...others, ...Array<number>(times).fill(day)].sort((a, b) => a - b);
  return { ...record, months: { ...record.months, [month]: { ...record.months[month], [mark]: days } } };
}

export function withOutcome(record: TrackRecord, occurrence: TalliedOutcome): TrackRecord {
  const { id, state, week, completion } = occurrence;
  const dueOn = parseOccurrenceId(id)?.date;
  if (!dueOn || state === 'open') return record;
  if (state === 'failed') return withMark(record, dueOn, 'missed', missCount(occurrence));
  const repaired = completion?.syncedLate ? withMark(record, dueOn, 'missed', 0) : record;
  return withMark(repaired, week?.keptOn.at(-1) ?? dueOn, 'kept');
}

/** In the order of their ids, so that a week's miss follows its completions. */
export const withOutcomesOf = (record: TrackRecord, occurrences: TalliedOutcome[]) =>
  [...occurrences].sort((a, b) => (a.id < b.id ? -1 : 1)).reduce(withOutcome, record);

export const emptyTrackRecord = (keeper: Keeper): TrackRecord => ({
  id: trackRecordId(keeper),
  ownerId: keeper.ownerId,
  groupId: keeper.groupId,
  visibility: keeper.groupId ? 'group' : 'private',
  months: {},
});
