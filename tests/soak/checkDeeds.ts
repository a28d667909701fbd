import { payloadsOf } from '@/domain/actions';
import { DAY, MINUTE } from '@/domain/time';
import { groupBy } from '@/functions/src/outcomes/groupBy';

import type { Compare, Records } from './records';
import type { Deed, World } from './world';

/** Whether there was cause for a refusal. A completion is held to the exact one. */
function hadCause({ kind, payload, madeAt }: Deed, code: string, records: Records, deleted: Set<string>) {
  const isAhead = (instant: number) => instant > madeAt + 5 * MINUTE;
  if (kind === 'create') return isAhead(payload.commitment.createdAt) || deleted.has(payload.commitment.id);
  if (kind === 'focus') return isAhead(payload.session.endedAt ?? payload.session.startedAt);
  if (kind === 'sessionPhoto') return records.sessions.get(payload.sessionId)?.state !== 'finished';
  if (kind === 'saveRoutine') return code === 'rule-gone';
  if (kind !== 'complete') return ['edit', 'delete', 'react', 'comment'].includes(kind);

  const { id, completedAt, focusSessionId } = payload.completion;
  const stored = records.commitments.get(payload.commitment.id);
  if (!stored) return true;
  if (code === 'already-done') return stored.completion !== null && stored.completion.id !== id;
  if (code === 'session-unfit') {
    const { startedAt = 0, endedAt = null } = records.sessions.get(`${focusSessionId}`) ?? {};
    if (endedAt === null || endedAt > madeAt || startedAt < stored.createdAt) return true;
    const others = records.people.get(stored.ownerId)?.sessions ?? [];
    return others.some((other) => other.usedAsProof && Math.abs(other.startedAt - startedAt) < 5 * MINUTE);
  }
  const tooLate =
    Math.max(completedAt, stored.createdAt) >= stored.deadline || completedAt < Date.now() - DAY;
  return code === 'deadline-passed' && tooLate;
}

/** The values that a deed overwrites, each with what is stored in its place now. */
function overwrites({ kind, payload, device: { member } }: Deed, records: Records) {
  const person = records.people.get(member.id);
  const fields = (owner: string, changes: object, stored?: object) =>
    Object.entries(stored ? changes : {}).map(([name, value]) => ({
      place: `${name} of ${owner}`,
      value,
      stored: stored?.[name as never],
    }));
  if (kind === 'rename') return fields(member.id, payload, person?.profile);
  if (kind === 'prefer') return fields(member.id, payload.changes, person?.settings);
  if (kind === 'edit') {
    return fields(payload.commitment.id, payload.changes, records.commitments.get(payload.commitment.id));
  }
  if (kind !== 'react' || !records.commitments.has(payload.commitmentId)) return [];
  const reaction = records.reactionsTo(payload.commitmentId).find(({ id }) => id === member.id);
  return fields(
    `${member.id} on ${payload.commitmentId}`,
    { emoji: payload.emoji },
    reaction ?? { emoji: null },
  );
}

/** Each device's actions keep their order, so what stands is the last word of one of the member's devices. */
function checkLastWords(accepted: Deed[], records: Records, compare: Compare) {
  const writes = accepted.flatMap((deed) => overwrites(deed, records).map((write) => ({ ...write, deed })));
  for (const [place, toPlace] of groupBy(writes, (write) => write.place)) {
    const lastWords = [...new Map(toPlace.map(({ deed, value }) => [deed.device, value])).values()];
    const [{ stored }] = toPlace;
    if (!lastWords.includes(stored)) compare(`The last ${place}`, stored, lastWords);
  }
}

/** Every action has taken effect exactly once, or was refused with a message and left no trace. */
export function checkDeeds({ deeds, refusals }: World, records: Records, compare: Compare) {
  const { commitments, sessions, routines, photos } = records;
  const accepted = deeds.filter(({ queueId }) => !refusals.has(queueId));
  const deleted = new Set([
    ...payloadsOf(accepted, 'delete').map(({ commitment }) => commitment.id),
    ...payloadsOf(accepted, 'uncomment').map(({ commentId }) => commentId),
  ]);
  // Copies are found by their words, which no two actions share, and not by their ids.
  const titled = groupBy([...commitments.values()], ({ title }) => title);

  for (const deed of deeds) {
    const { kind, payload } = deed;
    const refusal = refusals.get(deed.queueId);
    const subject = `${kind} ${JSON.stringify(payload)}`;
    const copies = (found: number | boolean, gone = false) =>
      compare(`Copies of ${subject}`, Number(found), refusal || gone ? 0 : 1);
    if (refusal) {
      const fair = refusal.message !== '' && hadCause(deed, refusal.code, records, deleted);
      compare(`Cause for "${refusal.code}" on ${subject}`, fair, true);
    }

    if (kind === 'create') {
      copies(titled.get(payload.commitment.title)?.length ?? 0, deleted.has(payload.commitment.id));
    } else if (kind === 'comment') {
      const { id, commitmentId, body } = payload.comment;
      const found = records.commentsOn(commitmentId).filter((comment) => comment.body === body);
      copies(found.length, deleted.has(id) || !commitments.has(commitmentId));
    } else if (kind === 'saveRoutine') {
      const versions = routines.get(payload.ruleId)?.versions ?? [];
      copies(versions.filter(({ title }) => title === payload.version.title).length);
    } else if (kind === 'endRoutine') {
      copies(Boolean(routines.get(payload.ruleId)?.endedAt));
    } else if (kind === 'focus' && payload.session.state !== 'running') {
      copies(sessions.get(payload.session.id)?.state === payload.session.state);
    } else if (kind === 'sessionPhoto') {
      copies(sessions.get(payload.sessionId)?.photo?.key === payload.photo.key);
    } else if (kind === 'complete') {
      const commitmentId = payload.commitment.id;
      const { caption, photo, completedAt } = payload.completion;
      copies(records.completionsOf(commitmentId).filter((stored) => stored.caption === caption).length);
      if (refusal) continue;
      const { completion, createdAt = 0 } = commitments.get(commitmentId) ?? {};
      compare(`The post of ${subject}`, [completion?.caption, completion?.photo], [caption, photo]);
      if (photo)
        compare(`The photo of ${subject}`, photos.get(photo.key)?.use, { kind: 'proof', commitmentId });
      const believable = Math.max(createdAt, Date.now() - DAY) <= completedAt && completedAt <= deed.madeAt;
      if (believable) compare(`The moment of ${subject}`, completion?.completedAt, completedAt);
    }
  }
  checkLastWords(accepted, records, compare);
}
