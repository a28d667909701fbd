import type { Action } from '@/domain/actions';
import type { Verdict } from '@/domain/actions/batch';
import type { ClockReading } from '@/shared/services/clock/createClock';

/** An action as the device stores it. */
export type QueuedAction = Action & {
  /** Its place in the queue. The time can't serve for that, as a clock can go back. */
  position: number;
  /** What its time rests on, until that has had to be corrected. */
  reading?: ClockReading;
  /** It has left the device, so the server may have it even if no reply came. */
  sent: boolean;
  /** It is kept back, so that it can be undone. The tab that holds it renews this, so a killed one's hold lapses. */
  heldUntil?: number;
  /** When its hold ended. */
  releasedAt?: number;
  /** An applied action stays until the listeners have caught up, and a refused one until it is dismissed. */
  verdict?: Verdict;
};

export type RefusedAction = QueuedAction & { verdict: Extract<Verdict, { status: 'refused' }> };

export const isWaiting = ({ verdict }: QueuedAction) => !verdict;

export const isHeld = ({ heldUntil }: QueuedAction) => heldUntil !== undefined;

export const isApplied = ({ verdict }: QueuedAction) => verdict?.status === 'applied';

export const isRefused = (action: QueuedAction): action is RefusedAction =>
  action.verdict?.status === 'refused';
