import { randomUUID } from 'node:crypto';

import { type Action, payloadsOf } from '@/domain/actions';
import { type Commitment, inEditWindow, openCommitment } from '@/domain/commitment';
import { sessionEnd } from '@/domain/completion';
import type { FocusSession } from '@/domain/focus';
import { photoKey } from '@/domain/photo';
import { EMOJI } from '@/domain/thread';
import { HOUR, localDate, MINUTE, SECOND } from '@/domain/time';

import { sampleTerms } from '../support/domainSamples';
import type { App } from './app';
import type { Dice } from './dice';
import type { World } from './world';

const WEIGHTS = {
  create: 14,
  keptEarlier: 4,
  edit: 16,
  remove: 4,
  complete: 11,
  react: 7,
  comment: 8,
  uncomment: 4,
  focus: 3,
  saveRoutine: 3,
  endRoutine: 1,
  rename: 9,
  prefer: 9,
};

/** A member's next few actions, chosen from what their screens show. */
export function nextMove(world: World, { device, clock, screens }: App, dice: Dice): Action[] {
  const { id: me, timezone } = device.member;
  const now = clock.now();
  const shown = screens.commitments();
  const open = shown.filter(({ ownerId, state }) => ownerId === me && state === 'open');
  const oneOff = dice.pick(open.filter(({ recurringId }) => !recurringId));
  const routines = screens.rules().filter(({ groupId, endedAt }) => !groupId && !endedAt);
  const words = () => randomUUID().slice(0, 18);
  const newPhoto = () => ({ key: photoKey(me, randomUUID()), width: 40, height: 30 });
  /** A change of mind is what shows an action that arrives out of turn. */
  const onceOrTwice = (make: () => Action) => Array.from({ length: dice.between(1, 2) }, make);

  function create(createdAt: number, deadline: number): Action<'create'> {
    const commitment = openCommitment({
      id: randomUUID(),
      ownerId: me,
      title: words(),
      note: '',
      visibility: dice.chance(0.25) ? 'private' : 'peers',
      requiresProof: dice.chance(0.15),
      createdAt,
      deadline,
    });
    return { kind: 'create', payload: { commitment } };
  }

  function focus(commitmentId: string | null, state: FocusSession['state'], endedAt: number) {
    const plan = { id: randomUUID(), ownerId: me, commitmentId, plannedMinutes: 5 };
    const running = { ...plan, startedAt: endedAt - 5 * MINUTE, endedAt: null, state: 'running' as const };
    const sessions = [running, { ...running, state, endedAt: sessionEnd(running) }];
    return sessions.map((session): Action<'focus'> => ({ kind: 'focus', payload: { session } }));
  }

  function complete(commitment: Commitment, completedAt: number): Action[] {
    const focused = completedAt - commitment.createdAt > 5 * MINUTE && dice.chance(0.1);
    const steps = focused ? focus(commitment.id, 'finished', completedAt) : [];
    const session = steps[0]?.payload.session;
    const completion = {
      id: randomUUID(),
      caption: words(),
      context: '',
      photo: (commitment.requiresProof && !focused) || dice.chance(0.1) ? newPhoto() : null,
      focusSessionId: session?.id ?? null,
      focusMinutes: session?.plannedMinutes ?? null,
      completedAt,
      date: localDate(completedAt, timezone),
      syncedLate: false,
    };
    return [...steps, { kind: 'complete', payload: { commitment, completion } }];
  }

  const moves: Record<keyof typeof WEIGHTS, () => Action[] | undefined> = {
    // Dated back, as if made offline, so that a deadline can pass within the run.
    create: () => [
      create(now - 11 * MINUTE, now + dice.pick([2 * SECOND, 20 * SECOND, MINUTE, HOUR, 9 * HOUR])),
    ],
    keptEarlier() {
      const completedAt = now - dice.between(HOUR, 26 * HOUR);
      const made = create(completedAt - HOUR, completedAt + 30 * MINUTE);
      return [made, ...complete(made.payload.commitment, completedAt)];
    },
    edit: () =>
      oneOff &&
      onceOrTwice(() => {
        const anyTerm = dice.pick([
          { note: words() },
          { visibility: dice.pick(['peers', 'private'] as const) },
          { deadline: now + dice.between(HOUR, 9 * HOUR) },
        ]);
        const changes = inEditWindow(oneOff, now) ? anyTerm : { note: words() };
        return { kind: 'edit', payload: { commitment: oneOff, changes } };
      }),
    remove: () => oneOff && [{ kind: 'delete', payload: { commitment: oneOff } }],
    complete: () => (open.length > 0 ? complete(dice.pick(open), now) : []),
    react() {
      const { id: commitmentId, ownerId } = dice.pick(shown) ?? {};
      const emoji = () => dice.pick([...EMOJI, null, null]);
      return commitmentId
        ? onceOrTwice(() => ({ kind: 'react', payload: { commitmentId, ownerId, emoji: emoji() } }))
        : [];
    },
    comment() {
      const { id: commitmentId, commentCount } = dice.pick(shown) ?? {};
      const comment = { id: randomUUID(), commitmentId, userId: me, body: words(), createdAt: now };
      return commitmentId
        ? [{ kind: 'comment', payload: { commitmentId, comment, countAfter: commentCount + 1 } }]
        : [];
    },
    uncomment() {
      // A comment from the member's other device shows once it has arrived, whether or not that device knows.
      const own = world.deeds.filter(
        (deed) =>
          deed.kind === 'comment' &&
          deed.device.member.id === me &&
          (deed.device === device || world.written.has(deed.payload.comment.id)),
      );
      const written = payloadsOf(own, 'comment');
      const { commitmentId, comment } = dice.pick(written.slice(-3)) ?? {};
      return (
        comment && [{ kind: 'uncomment', payload: { commitmentId, commentId: comment.id, countAfter: 0 } }]
      );
    },
    focus() {
      const state = dice.pick(['finished', 'finished', 'interrupted', 'abandoned'] as const);
      const steps = focus(null, state, now);
      const payload = { sessionId: steps[0].payload.session.id, photo: newPhoto() };
      return state === 'finished' ? [...steps, { kind: 'sessionPhoto', payload }] : steps;
    },
    saveRoutine() {
      const changed = routines.length > 1 ? dice.pick(routines) : undefined;
      const terms = sampleTerms({ title: words(), dueTime: dice.pick(['12:00', '23:59']) });
      const version = { ...terms, id: randomUUID(), savedAt: now };
      return [{ kind: 'saveRoutine', payload: { ruleId: changed?.id ?? randomUUID(), version } }];
    },
    endRoutine: () => routines.slice(0, 1).map(({ id }) => ({ kind: 'endRoutine', payload: { ruleId: id } })),
    rename: () => onceOrTwice(() => ({ kind: 'rename', payload: { displayName: words() } })),
    prefer: () =>
      onceOrTwice(() => ({ kind: 'prefer', payload: { changes: { activitySeenAt: dice.between(1, 1e9) } } })),
  };
  return moves[dice.weighted(WEIGHTS)]() ?? [];
}
