import { randomUUID } from 'node:crypto';

import type { Intent } from '@/domain/actions';
import { payloadsOf } from '@/domain/actions/payloadsOf';
import {
  type Commitment,
  type CommitmentTerms,
  inEditWindow,
  openCommitment,
} from '@/domain/commitments/commitment';
import type { FocusSession } from '@/domain/commitments/focus';
import { photoKey } from '@/domain/commitments/photo';
import { latestTerms, type RuleTerms } from '@/domain/recurrence/rule';
import { ruleTermsSchema } from '@/domain/recurrence/schemas';
import { EMOJI } from '@/domain/social/thread';
import { HOUR, MINUTE, SECOND } from '@/domain/time';
import { type ClockReading, timeOf } from '@/shared/services/clock/createClock';

import { sampleTerms } from '../support/domainSamples';
import * as intents from '../support/intents';
import { greyJpeg } from '../support/jpeg';
import type { App } from './app';
import type { Dice } from './dice';
import { itemOf, newWords } from './words';
import type { World } from './world';

const WEIGHTS = {
  create: 14,
  keptEarlier: 4,
  hideEarlier: 2,
  edit: 12,
  staleEdit: 8,
  remove: 4,
  complete: 11,
  react: 7,
  comment: 8,
  uncomment: 4,
  mute: 1,
  removePhoto: 2,
  focus: 3,
  saveRoutine: 6,
  endRoutine: 1,
  rename: 5,
  prefer: 5,
};

export type Move = keyof typeof WEIGHTS;

/** `reading` is what the device's clock said, and `madeAt` the true time. */
export type Tap = { intent: Intent; reading: ClockReading; madeAt: number };

const otherAudience = ({ visibility }: Pick<Commitment, 'visibility'>) =>
  ({ visibility: visibility === 'private' ? 'peers' : 'private' }) as const;

/** A member's next few actions, chosen from what their screens show. */
export function nextMove(world: World, { device, clock, screens }: App, dice: Dice): Tap[] {
  const me = device.member.id;
  const reading = clock.read();
  const [now, trueNow] = [timeOf(reading), Date.now()];
  const shown = screens.commitments();
  const post = dice.pick(shown);
  const open = shown.filter(({ ownerId, state }) => ownerId === me && state === 'open');
  const oneOffs = open.filter(({ recurringId }) => !recurringId);
  const oneOff = dice.pick(oneOffs);
  const routines = screens.rules().filter(({ groupId, endedAt }) => !groupId && !endedAt);

  /** One that is dated back was made offline, and has waited since. */
  function tap(intent: Intent, ago = 0): Tap {
    const { wall, steady, floor } = reading;
    return {
      intent,
      reading: { ...reading, wall: wall - ago, steady: steady - ago, floor: floor && floor - ago },
      madeAt: trueNow - ago,
    };
  }

  /** A change of mind is what shows an action that arrives out of turn. */
  const onceOrTwice = (make: () => Intent) => Array.from({ length: dice.between(1, 2) }, () => tap(make()));

  function takePhoto() {
    const photo = { key: photoKey(me, randomUUID()), width: 40, height: 30 };
    world.photosTaken.set(photo.key, greyJpeg(photo.width, photo.height, 1000));
    device.photoKeys.add(photo.key);
    return photo;
  }

  function create(ago: number, chosen: Partial<CommitmentTerms> & { deadline: number }) {
    const id = randomUUID();
    const terms: CommitmentTerms = {
      title: newWords(),
      note: '',
      visibility: dice.chance(0.25) ? 'private' : 'peers',
      requiresProof: dice.chance(0.15),
      ...chosen,
    };
    return {
      made: tap({ kind: 'create', payload: { commitmentId: id, terms } }, ago),
      commitment: openCommitment({ ...terms, id, ownerId: me, createdAt: now - ago }),
    };
  }

  function edit(commitment: Commitment) {
    const anyTerm = dice.pick<Partial<CommitmentTerms>>([
      { note: newWords() },
      otherAudience(commitment),
      { requiresProof: !commitment.requiresProof },
      { deadline: now + dice.between(HOUR, 9 * HOUR) },
    ]);
    const changes = inEditWindow(commitment, now) ? anyTerm : { note: newWords() };
    const afterthought = intents.edit({ ...commitment, ...changes }, { note: newWords() });
    return [tap(intents.edit(commitment, changes)), ...(dice.chance(0.5) ? [tap(afterthought)] : [])];
  }

  function saveRoutine(ruleId: string, before: RuleTerms | null, terms: RuleTerms) {
    return [tap({ kind: 'saveRoutine', payload: { ruleId, versionId: randomUUID(), shown: before, terms } })];
  }

  function editRoutine(routine: (typeof routines)[number]) {
    const before = ruleTermsSchema.parse(latestTerms(routine));
    const changes = dice.pick<Partial<RuleTerms>>([
      { title: newWords() },
      { note: newWords() },
      { active: !before.active },
      otherAudience(before),
    ]);
    return saveRoutine(routine.id, before, { ...before, ...changes });
  }

  function focus(commitmentId: string | null, state: FocusSession['state'], ago = 0) {
    const plan = { id: randomUUID(), ownerId: me, commitmentId, plannedMinutes: 5 };
    const session = { ...plan, startedAt: now - ago - 5 * MINUTE, endedAt: now - ago, state };
    const start = intents.focus({ ...session, endedAt: null, state: 'running' });
    return { session, taps: [tap(start, ago + 5 * MINUTE), tap(intents.focus(session), ago)] };
  }

  function complete(commitment: Commitment, ago = 0) {
    // A fast clock makes no time for a session.
    const hadTime = Math.min(now, trueNow) - ago - commitment.createdAt > 6 * MINUTE;
    const { session = null, taps = [] } =
      hadTime && dice.chance(0.1) ? focus(commitment.id, 'finished', ago) : {};
    const photo = (commitment.requiresProof && !session) || dice.chance(0.2) ? takePhoto() : null;
    return [...taps, tap(intents.complete(commitment, { caption: newWords(), photo, session }), ago)];
  }

  const moves: Record<Move, () => Tap[] | undefined> = {
    // Dated back, so that a deadline can pass within the run.
    create() {
      const deadline = now + dice.pick([2 * SECOND, 20 * SECOND, MINUTE, HOUR, 9 * HOUR]);
      return [create(11 * MINUTE, { deadline }).made];
    },
    keptEarlier() {
      // The second is made just within the day for which a device's time is believed, and may arrive outside it.
      const ago = dice.pick([dice.between(2 * HOUR, 23 * HOUR), 24 * HOUR - SECOND]);
      const { made, commitment } = create(ago, { deadline: now - ago + 90 * MINUTE });
      return [made, ...complete(commitment, ago - dice.pick([SECOND, HOUR]))];
    },
    /** The switch to Private is made in the first hour, and arrives after it. */
    hideEarlier() {
      const { made, commitment } = create(2 * HOUR, { deadline: now + HOUR, visibility: 'peers' });
      const hidden = { ...commitment, visibility: 'private' as const };
      const note = newWords();
      return [
        made,
        tap(intents.edit(commitment, { visibility: 'private' }), 90 * MINUTE),
        tap(intents.edit(hidden, { note })),
        ...complete({ ...hidden, note }),
      ];
    },
    edit: () => oneOff && edit(oneOff),
    /** Edits what the member last touched on their other device, whether or not this one has heard of that. */
    staleEdit() {
      const touchedElsewhere = ({ id }: { id: string }) =>
        world.deeds.findLast((deed) => deed.device.member.id === me && itemOf(deed) === id)?.device !==
        device;
      const item = dice.pick([...oneOffs, ...routines].filter(touchedElsewhere));
      if (!item) return [];
      world.note('edit after one on the other device');
      return 'versions' in item ? editRoutine(item) : edit(item);
    },
    remove: () => oneOff && [tap({ kind: 'delete', payload: { commitment: oneOff } })],
    complete: () => (open.length > 0 ? complete(dice.pick(open)) : []),
    react: () => post && onceOrTwice(() => intents.react(post, dice.pick([...EMOJI, null, null]))),
    comment: () => post && [tap(intents.comment(post, newWords()))],
    uncomment() {
      // A comment from the member's other device shows once it has arrived.
      const own = world.deeds.filter(
        (deed) => deed.device.member.id === me && (deed.device === device || world.answeredAt.has(deed.id)),
      );
      const comment = dice.pick(payloadsOf(own, 'comment').slice(-3));
      return (
        comment && [tap({ kind: 'uncomment', payload: { post: comment.post, commentId: comment.commentId } })]
      );
    },
    mute: () => post && onceOrTwice(() => intents.mute(post, dice.chance(0.5))),
    removePhoto() {
      const own = dice.pick(shown.filter(({ ownerId, completion }) => ownerId === me && completion?.photo));
      return own && [tap(intents.removePhoto(own, own.completion!.photo!.key))];
    },
    focus() {
      const { session, taps } = focus(
        null,
        dice.pick(['finished', 'finished', 'interrupted', 'abandoned'] as const),
      );
      if (session.state !== 'finished') return taps;
      return [...taps, tap({ kind: 'sessionPhoto', payload: { sessionId: session.id, photo: takePhoto() } })];
    },
    saveRoutine() {
      if (routines.length > dice.between(0, 1)) return editRoutine(dice.pick(routines));
      const visibility = dice.pick(['peers', 'peers', 'private'] as const);
      const dueTime = dice.pick(['12:00', '23:59']);
      const cadence = dice.pick(['daily', 'target'] as const);
      return saveRoutine(
        randomUUID(),
        null,
        sampleTerms({ title: newWords(), visibility, dueTime, cadence, timesAWeek: 6 }),
      );
    },
    endRoutine: () =>
      routines.slice(0, 1).map(({ id }) => tap({ kind: 'endRoutine', payload: { ruleId: id } })),
    rename: () => onceOrTwice(() => intents.rename(newWords())),
    prefer: () =>
      onceOrTwice(() => ({
        kind: 'prefer',
        payload: { changes: { activitySeenAt: world.start - dice.between(1, 1e9) } },
      })),
  };
  return moves[dice.weighted((world.moves ?? WEIGHTS) as typeof WEIGHTS)]() ?? [];
}
