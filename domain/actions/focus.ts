import { z } from 'zod/v3';

import { dateAt } from '../accounts/account';
import { type FocusSession, focusSessionSchema, sessionEnd, shiftSession } from '../commitments/focus';
import { CLOCK_TOLERANCE } from '../input/limits';
import { Refusal } from '../input/refusals';
import { canSee, hasBlocked } from '../social/access';
import type { ChangeSet } from '../store/changeSet';
import { paths } from '../store/paths';
import { clamp } from '../time';
import { type ActionContext, defineAction } from './defineAction';

/** Friends learn of a session from a commitment that they read anyway, so it never passes that one's audience. */
function show(
  docs: ChangeSet,
  commitmentId: string,
  session: FocusSession,
  { member, arrivedAt }: ActionContext,
) {
  const path = paths.commitments.doc(commitmentId);
  const commitment = docs.get(path);
  if (!commitment || !canSee(member, commitment) || sessionEnd(session) <= arrivedAt) return;
  const { ownerId, visibility, focusUntil, joinerIds = [] } = commitment;

  if (ownerId === member.id) {
    const isShared = commitmentId === session.commitmentId && visibility !== 'private';
    if (isShared) docs.update(path, { focusUntil: sessionEnd(session), joinerIds: [] });
    return;
  }
  const host = docs.get(paths.access.doc(ownerId));
  if ((focusUntil ?? 0) <= arrivedAt || (host && hasBlocked(host, member.id))) return;
  docs.update(path, { joinerIds: [...new Set([...joinerIds, member.id])] });
}

function hide(docs: ChangeSet, commitmentId: string, session: FocusSession) {
  const path = paths.commitments.doc(commitmentId);
  const { ownerId, focusUntil, joinerIds = [] } = docs.get(path) ?? {};
  if (ownerId === session.ownerId && focusUntil === sessionEnd(session)) {
    docs.update(path, { focusUntil: null, joinerIds: [] });
  } else if (joinerIds.includes(session.ownerId)) {
    docs.update(path, { joinerIds: joinerIds.filter((id) => id !== session.ownerId) });
  }
}

/** Starts or ends a session. Its link, start and length never change, and its first end is final. */
export const focus = defineAction({
  schema: z.object({ session: focusSessionSchema }),
  quota: [600, 'starts and ends of focus sessions'],
  subject: ({ session }) => paths.focusSessions.doc(session.id),
  shift: ({ session }, by) => ({ session: shiftSession(session, by) }),

  tooEarlyBy(docs, { session: { id, commitmentId, startedAt, state } }, madeAt) {
    const started = docs.get(paths.focusSessions.doc(id));
    if (started) return state === 'finished' ? sessionEnd(started) - madeAt : 0;
    // An occurrence is dated by the calendar, and a fast clock can show it early.
    const linked = commitmentId && docs.get(paths.commitments.doc(commitmentId));
    return linked && !linked.recurringId && madeAt < linked.createdAt ? linked.createdAt - startedAt : 0;
  },

  apply(docs, { session: { shownOn, ...sent } }, context) {
    const { member, judgedAt, arrivedAt } = context;
    const path = paths.focusSessions.doc(sent.id);
    const stored = docs.get(path);
    const session: FocusSession = stored ?? {
      ...sent,
      ownerId: member.id,
      startedAt: clamp(sent.startedAt, member.createdAt, arrivedAt),
      endedAt: null,
      state: 'running',
    };
    if (session.ownerId !== member.id) throw new Refusal('not-allowed');
    if (session.state !== 'running') return;
    if (sent.state === 'running') {
      if (shownOn && !stored) show(docs, shownOn, session, context);
      return docs.set(path, session);
    }

    const mayShowOn = shownOn ?? session.commitmentId;
    if (mayShowOn && stored) hide(docs, mayShowOn, session);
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
