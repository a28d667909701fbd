import { z } from 'zod/v3';

import { dateAt } from '../accounts/account';
import { type FocusSession, focusSessionSchema, sessionEnd, shiftSession } from '../commitments/focus';
import { CLOCK_TOLERANCE } from '../input/limits';
import { Refusal } from '../input/refusals';
import { paths } from '../store/paths';
import { clamp } from '../time';
import { defineAction } from './defineAction';

/** Starts or ends a session. Its link, start and length never change, and its first end is final. */
export const focus = defineAction({
  schema: z.object({ session: focusSessionSchema }),
  quota: [600, 'starts and ends of focus sessions'],
  subject: ({ session }) => paths.focusSessions.doc(session.id),
  shift: ({ session }, by) => ({ session: shiftSession(session, by) }),

  apply(docs, { session: sent }, { member, judgedAt, arrivedAt }) {
    const path = paths.focusSessions.doc(sent.id);
    const session: FocusSession = docs.get(path) ?? {
      ...sent,
      ownerId: member.id,
      startedAt: clamp(sent.startedAt, member.createdAt, arrivedAt),
      endedAt: null,
      state: 'running',
    };
    if (session.ownerId !== member.id) throw new Refusal('not-allowed');
    if (session.state !== 'running') return;
    if (sent.state === 'running') return docs.set(path, session);

    const plannedEnd = sessionEnd(session);
    if (sent.state !== 'finished') {
      const lasted = (sent.endedAt ?? sent.startedAt) - sent.startedAt;
      const endedAt = clamp(session.startedAt + lasted, session.startedAt, Math.min(plannedEnd, arrivedAt));
      return docs.set(path, { ...session, state: sent.state, endedAt });
    }

    if (plannedEnd > judgedAt + CLOCK_TOLERANCE) throw new Refusal('session-unfinished');
    docs.set(path, { ...session, state: 'finished', endedAt: plannedEnd, tallied: true });
    const date = dateAt(member, plannedEnd);
    docs.addToLedger({ memberId: member.id, date, figure: 'focusMinutes', amount: session.plannedMinutes });
  },
});
