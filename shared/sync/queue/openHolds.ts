import type { Intent } from '@/domain/actions';
import { parseAction } from '@/domain/actions/batch';
import { HOUR, SECOND } from '@/domain/time';

import type { Journal } from './openJournal';
import { isHeld, type QueuedAction } from './queuedAction';

const RENEW_EVERY = 2 * SECOND;
const LEASE = 3 * RENEW_EVERY;

/** A form that is left open must not use up the day within which a completion has to arrive. */
const LONGEST_HOLD = HOUR;

/** Keeps actions back while the member may still undo or add to them. No tab sends a held action. */
export function openHolds(journal: Journal, now: () => number, onReleased: () => void) {
  const heldHere = new Set<string>();
  const actions = () => journal.store.getState().actions;

  function released({ heldUntil, ...action }: QueuedAction): QueuedAction {
    heldHere.delete(action.id);
    return { ...action, releasedAt: now() };
  }

  async function changeHeld(change: (action: QueuedAction) => QueuedAction) {
    if (!actions().some(isHeld)) return;
    await journal.update((action) => (isHeld(action) ? change(action) : action));
    onReleased();
  }

  function renewOrRelease(action: QueuedAction) {
    if (heldHere.has(action.id)) {
      return now() - action.madeAt < LONGEST_HOLD
        ? { ...action, heldUntil: now() + LEASE }
        : released(action);
    }
    // A lease that ends far ahead was written on a clock that has since been set back.
    const left = action.heldUntil! - now();
    return left > 0 && left < 2 * LEASE ? action : released(action);
  }

  const renewals = setInterval(() => void changeHeld(renewOrRelease), RENEW_EVERY);

  return {
    hold(action: QueuedAction): QueuedAction {
      heldHere.add(action.id);
      return { ...action, heldUntil: now() + LEASE };
    },
    isHeldHere: (action: QueuedAction) => isHeld(action) && heldHere.has(action.id),
    release: (exceptId?: string) =>
      changeHeld((action) => (action.id === exceptId ? action : released(action))),
    /** Changes a held action and lets it go, with the time that it had. False if it had gone already. */
    async amend(id: string, intent: Intent) {
      let found = false;
      await changeHeld((action) => {
        if (action.id !== id) return action;
        const amended = { ...action, ...parseAction({ ...action, ...intent }) };
        found = true;
        return released(amended);
      });
      return found;
    },
    /** Takes a held action out. False if it had gone already, which another tab may have seen to. */
    async undo(id: string) {
      await journal.catchUp();
      if (!actions().some((action) => action.id === id && isHeld(action))) return false;
      await journal.remove([id]);
      heldHere.delete(id);
      return true;
    },
    close: () => clearInterval(renewals),
  };
}
