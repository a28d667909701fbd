import { byDeadline, type Commitment } from '../commitments/commitment';
import { isKeptOn, mustBeKeptOn } from '../commitments/week';
import { parseOccurrenceId } from '../recurrence/occurrences';
import { addDays, DAY, type LocalDate } from '../time';
import type { Group } from './group';
import { rankMembers, type Standing, withOutcomes } from './leaderboard';

type Roster = Pick<Group, 'id' | 'memberIds'>;

const lastDate = ({ id }: Commitment) => parseOccurrenceId(id)?.date ?? '';
const firstDate = (occurrence: Commitment) => occurrence.week?.days[0] ?? lastDate(occurrence);

const onDate = (occurrences: Commitment[], date: LocalDate = '') =>
  occurrences.filter((occurrence) => firstDate(occurrence) <= date && date <= lastDate(occurrence));

/** After a zone switch two of a member's dates are under way. Where theirs is not known, the later stands. */
function ofOneDate(occurrences: Commitment[], today?: LocalDate) {
  const todays = today ? onDate(occurrences, today) : [];
  return todays.length > 0 ? todays : onDate(occurrences, occurrences.map(firstDate).sort().at(-1));
}

/** The date that it now is for a weekly occurrence's owner, counted back from the end of their Sunday. */
const ownersDate = (open: Commitment, now: number) =>
  addDays(lastDate(open), 1 - Math.ceil((open.dayEndsAt! - now) / DAY));

const isOpenWeek = ({ week, state }: Commitment) => week !== undefined && state === 'open';

/** Without the weekly targets that have a day to spare. */
export const countedToday = (occurrences: Commitment[], now: number) =>
  occurrences.filter((one) => !isOpenWeek(one) || mustBeKeptOn(one, ownersDate(one, now), now));

/** Each member's occurrences on the day that it now is for them, soonest first. */
export function todayIn(
  { id, memberIds }: Roster,
  occurrences: Commitment[],
  now: number,
  viewer?: { id: string; today: LocalDate },
) {
  const underWay = occurrences.filter(({ groupId, dayEndsAt }) => groupId === id && (dayEndsAt ?? 0) > now);
  return memberIds
    .flatMap((memberId) =>
      ofOneDate(
        underWay.filter(({ ownerId }) => ownerId === memberId),
        memberId === viewer?.id ? viewer.today : undefined,
      ),
    )
    .filter((one) => !isOpenWeek(one) || !isKeptOn(one, ownersDate(one, now)))
    .sort(byDeadline);
}

export const countDone = (occurrences: Commitment[]) =>
  occurrences.filter(({ state }) => state === 'done').length;

/** Each member's standing, with outcomes that the server has yet to record. A miss never replaces what it has. */
export function standingsWith(group: Roster, standings: Standing[], occurrences: Commitment[], now: number) {
  return group.memberIds.map((memberId) => {
    const standing = standings.find(({ id }) => id === memberId);
    const outcomes = occurrences
      .filter(({ groupId, ownerId }) => groupId === group.id && ownerId === memberId)
      .filter(({ id, state }) => state === 'done' || (state === 'failed' && !standing?.outcomes[id]));
    return withOutcomes(memberId, standing, outcomes, now);
  });
}

export const leaderboardWith = (
  group: Roster,
  standings: Standing[],
  occurrences: Commitment[],
  now: number,
) => rankMembers(group.memberIds, standingsWith(group, standings, occurrences, now), now);
