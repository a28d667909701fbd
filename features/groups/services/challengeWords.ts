import {
  type ChallengePlace,
  type ChallengeResult,
  type ChallengeTerms,
  lengthOf,
} from '@/domain/groups/challenge';
import { isolate } from '@/domain/input/text';
import { daysBetween, type LocalDate } from '@/domain/time';
import { formatDayOfMonth } from '@/shared/utils/format/dates';
import { listNames } from '@/shared/utils/format/words';

export const ordinal = (rank: number) => `${rank}${['st', 'nd', 'rd'][rank - 1] ?? 'th'}`;

/** Under 1 before it begins. */
export const dayNumber = ({ firstDate }: ChallengeTerms, today: LocalDate) =>
  daysBetween(firstDate, today) + 1;

/** "Day 12 of 30". */
export function describeProgress(challenge: ChallengeTerms, today: LocalDate) {
  const day = dayNumber(challenge, today);
  if (day < 1) return day === 0 ? 'Starts tomorrow' : `Starts in ${1 - day} days`;
  return today > challenge.lastDate ? 'Provisional result' : `Day ${day} of ${lengthOf(challenge)}`;
}

/** "11 Jan – 9 Feb", with the year if that is over. */
export function describeDates({ firstDate, lastDate }: ChallengeTerms, today: LocalDate) {
  const year = lastDate.slice(0, 4);
  return `${formatDayOfMonth(firstDate)} – ${formatDayOfMonth(lastDate)}${year < today.slice(0, 4) ? ` ${year}` : ''}`;
}

export const describeStake = ({ stake }: ChallengeTerms) =>
  stake ? `At stake: ${isolate(stake)}` : 'Only pride is at stake';

export const describeRecord = ({ done, failed }: ChallengePlace) =>
  done + failed > 0 ? `${done} of ${done + failed} kept` : 'No outcomes yet';

/** "You’re joint 2nd, with 5 kept". Null until someone has kept something. */
export function describeOwnPlace(places: ChallengePlace[], memberId: string) {
  const own = places.find(({ id }) => id === memberId);
  if (!own || !places[0]?.done) return null;
  const shared = places.some(({ id, rank }) => id !== memberId && rank === own.rank);
  return `You’re ${shared ? 'joint ' : ''}${ordinal(own.rank)}, with ${own.done} kept`;
}

export function describeWinners(
  { places }: ChallengeResult,
  memberId: string,
  nameOf: (id: string) => string,
) {
  const [best] = places;
  if (best && best.rank > 1) return 'A former member won';
  if (!best?.done) return 'Nobody won';
  const ids = places.filter(({ rank }) => rank === 1).map(({ id }) => id);
  const others = ids.filter((id) => id !== memberId).map(nameOf);
  return `${listNames(ids.includes(memberId) ? ['You', ...others] : others, ids.length)} won`;
}
