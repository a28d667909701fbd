import { dependenciesOf, subjectOf } from '@/domain/actions';
import type { Commitment } from '@/domain/commitments/commitment';
import type { RefusalCode } from '@/domain/input/refusals';
import { parseOccurrenceId } from '@/domain/recurrence/occurrences';
import { DAY, HOUR, localDate, MINUTE, SECOND } from '@/domain/time';

import type { Records } from './records';
import { enteredIn, itemOf, wordsIn } from './words';
import type { Deed, World } from './world';

/** A device knows the server's time only to within a reply's journey. */
export const PRECISION = 3 * SECOND;

/** The moves put the whole commitment in an action, as the screen had it. */
const shownIn = ({ payload }: Deed) => (payload.commitment ?? payload.post) as Commitment | undefined;

const hasLost = ({ removals }: World, memberId: string, id: string | null) =>
  removals.some(([loserId, lostId]) => loserId === memberId && lostId === id);

/** Whether somebody did something that takes away the commitment which a deed is about. */
export function wasWithdrawn(world: World, deed: Deed) {
  const shown = shownIn(deed);
  if (shown && hasLost(world, shown.ownerId, shown.groupId)) return true;
  return world.deeds.some((other) => {
    const [item, stands] = [itemOf(other), !world.notSent.has(other.id)];
    if (item === itemOf(deed)) return other.kind === (stands ? 'delete' : 'create');
    if (!item || item !== shown?.recurringId) return false;
    return stands && (other.kind === 'endRoutine' || enteredIn(other).active === false);
  });
}

/** Whether a pause left a week so few days that those kept before this occurrence met its number. */
export function wasMetByPause(world: World, { id, recurringId, week }: Commitment) {
  if (!week) return false;
  return world.deeds.some((deed) => {
    if (itemOf(deed) !== recurringId || enteredIn(deed).active !== false || world.notSent.has(deed.id))
      return false;
    const pausedOn = localDate(deed.madeAt, deed.device.member.timezone);
    const days = week.days.filter((day) => day <= pausedOn).length;
    return Math.round((deed.payload.terms.timesAWeek * days) / 7) < Number(parseOccurrenceId(id)!.turn);
  });
}

/** Whether a refusal is borne out by what members did and by the true time. A wrong clock is no cause. */
export function hadCause(world: World, records: Records, deed: Deed, code: RefusalCode) {
  const { kind, payload, madeAt, device } = deed;
  const me = device.member.id;
  const item = itemOf(deed);
  const shown = shownIn(deed);
  const stored = records.commitments.get(`${item}`);
  const commitment = stored ?? shown;
  const answeredAt = world.answeredAt.get(deed.id) ?? madeAt;
  const judgedAt = PRECISION + (answeredAt + PRECISION - madeAt > DAY ? answeredAt : madeAt);
  const related = [item, shown?.recurringId].filter(Boolean);
  const others = world.deeds.filter((other) => other !== deed && related.includes(itemOf(other)));
  const wasSet = (name: string, value: unknown) => others.some((other) => enteredIn(other)[name] === value);

  switch (code) {
    case 'deadline-passed': {
      if (!commitment) return judgedAt - madeAt > DAY;
      const mustArriveInTime = kind === 'delete' || 'deadline' in enteredIn(deed);
      // Of one that has since been deleted, the deadline that stood is the one which a refused edit would have moved.
      const unmoved = others.find(
        (other) =>
          other.kind === 'edit' &&
          world.notSent.has(other.id) &&
          enteredIn(other).deadline === shown?.deadline,
      );
      const { deadline } = !stored && unmoved ? shownIn(unmoved)! : commitment;
      return deadline <= (mustArriveInTime ? answeredAt + PRECISION : judgedAt);
    }
    case 'edit-window-closed':
      return judgedAt - commitment!.createdAt > HOUR;
    case 'already-done':
      return others.some(
        (other) => other.kind === 'complete' && other.payload.completionId === stored?.completion?.id,
      );
    case 'day-counted':
      return records.people
        .get(me)!
        .commitments.some(
          ({ recurringId, completion }) =>
            recurringId === shown?.recurringId && Math.abs((completion?.completedAt ?? 0) - judgedAt) < DAY,
        );
    case 'commitment-deleted':
    case 'commitment-gone': {
      // A week's next occurrence exists only if the completion before it stands.
      const reliedOnRefused = world.deeds.some(
        (other) =>
          other.kind === 'complete' &&
          other.device === device &&
          other.madeAt <= madeAt &&
          world.notSent.has(other.id) &&
          dependenciesOf(deed, me).slice(1).includes(subjectOf(other, me)),
      );
      if (reliedOnRefused || wasWithdrawn(world, deed)) return true;
      const { ownerId, groupId } = shown!;
      return ownerId !== me && (wasSet('visibility', 'private') || hasLost(world, me, groupId ?? ownerId));
    }
    case 'thread-closed':
      return hasLost(world, commitment!.ownerId, commitment!.groupId);
    case 'no-longer-private':
      return wasSet('visibility', 'peers');
    case 'changed-elsewhere':
      return others
        .flatMap((other) => wordsIn(enteredIn(other)))
        .some((words) => !wordsIn(payload).includes(words));
    case 'proof-missing':
      return (
        wasSet('requiresProof', true) &&
        others.some((other) => other.kind === 'edit' && 'requiresProof' in other.payload.changes)
      );
    case 'session-unfit': {
      const { id, startedAt } = records.sessions.get(payload.session.id) ?? payload.session;
      return records.people
        .get(me)!
        .sessions.some(
          (other) =>
            other.id !== id && other.usedAsProof && Math.abs(other.startedAt - startedAt) < 5 * MINUTE,
        );
    }
    case 'rule-gone':
      return others.some((other) => other.kind === 'endRoutine');
    default:
      return false;
  }
}
