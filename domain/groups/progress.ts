import type { Commitment } from '../commitments/commitment';
import type { Group } from './group';
import { rankMembers, type Standing, withOutcomes } from './leaderboard';

type Roster = Pick<Group, 'id' | 'memberIds'>;

/** Each member's occurrences on the day that it now is for them, soonest first. */
export const todayIn = ({ id, memberIds }: Roster, occurrences: Commitment[], now: number) =>
  occurrences
    .filter(({ groupId, ownerId }) => groupId === id && memberIds.includes(ownerId))
    .filter(({ dayEndsAt }) => dayEndsAt !== null && dayEndsAt > now)
    .sort((a, b) => a.deadline - b.deadline || a.id.localeCompare(b.id));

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
