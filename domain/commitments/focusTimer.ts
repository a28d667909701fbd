import { MAX_FOCUS_MINUTES, MIN_FOCUS_MINUTES } from '../input/limits';
import { cleanIdentifier } from '../input/text';
import { MINUTE, SECOND } from '../time';
import type { Commitment } from './commitment';
import {
  focusMinutesField,
  type FocusSession,
  sessionEnd,
  sessionProves,
  sessionsOverlap,
  type StoredFocusSession,
} from './focus';

/** The longest absence that does not interrupt a session. */
export const AWAY_LIMIT = 60 * SECOND;

/** Android can't tell an open picker from a phone put away with one open, so the benefit of the doubt ends. */
export const OWN_DIALOG_LIMIT = 10 * MINUTE;

export const USUAL_MINUTES = 25;

export const BREAK_LENGTH = 5 * MINUTE;

const endedEarly = (session: FocusSession, state: 'interrupted' | 'abandoned', instant: number) => ({
  ...session,
  state,
  endedAt: Math.max(session.startedAt, instant),
});

/** What has become of a session whose owner was last in the app at `presentUntil`. */
export function sessionAsOf(session: FocusSession, presentUntil: number, now: number): FocusSession {
  if (session.state !== 'running') return session;
  const end = sessionEnd(session);
  if (Math.min(now, end) - presentUntil > AWAY_LIMIT) return endedEarly(session, 'interrupted', presentUntil);
  return now >= end ? { ...session, state: 'finished', endedAt: end } : session;
}

export const isUnderWay = (session: FocusSession, now: number) =>
  session.state === 'running' && now < sessionEnd(session);

export const abandoned = (session: FocusSession, now: number): FocusSession =>
  isUnderWay(session, now) ? endedEarly(session, 'abandoned', now) : session;

/**
 * The session of someone who joins a friend's. It ends with the friend's, and so counts from the start of that
 * one's current minute. If too little is left for a session, it has the usual length.
 */
export function joiningPlan(friendsEnd: number, now: number) {
  const left = (friendsEnd - now) / MINUTE;
  if (left < MIN_FOCUS_MINUTES) return { plannedMinutes: USUAL_MINUTES, startedAt: now };
  const plannedMinutes = Math.min(Math.ceil(left), MAX_FOCUS_MINUTES);
  return { plannedMinutes, startedAt: Math.min(now, friendsEnd - plannedMinutes * MINUTE) };
}

/** The longest of the sessions that are proof enough for the commitment, and overlap none used as proof. */
export const bestProof = (sessions: StoredFocusSession[], commitment: Commitment) =>
  sessions
    .filter((session) => sessionProves(session, commitment, commitment.deadline))
    .filter(({ plannedMinutes }) => plannedMinutes >= (commitment.focusMinutes ?? 0))
    .filter((session) => !sessions.some((other) => other.usedAsProof && sessionsOverlap(session, other)))
    .sort((a, b) => b.plannedMinutes - a.plannedMinutes)[0] ?? null;

/** The whole number that was typed, or else 0, which no length may be. */
export function typedMinutes(typed: string) {
  // Arabic and Persian keypads have digits of their own, each in a row of sixteen that starts at zero.
  const digits = cleanIdentifier(typed).replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
  return /^\d+$/.test(digits) ? Number(digits) : 0;
}

/** Reads a typed length. `least` is what the linked commitment asks for. */
export function readLength(typed: string, least: number | null): { minutes: number | null; error?: string } {
  const { data: minutes, error } = focusMinutesField.safeParse(typedMinutes(typed));
  if (error) return { minutes: null, error: error.issues[0]!.message };
  return least !== null && minutes < least
    ? { minutes: null, error: `This commitment needs at least ${least} minutes.` }
    : { minutes };
}

/** The whole minutes that an ended session lasted. */
export const minutesFocused = ({ startedAt, endedAt, plannedMinutes }: FocusSession) =>
  Math.min(plannedMinutes, Math.floor(((endedAt ?? startedAt) - startedAt) / MINUTE));
