import type { ActionKind, Intent } from '@/domain/actions';
import type { Commitment } from '@/domain/commitments/commitment';
import { sessionEnd } from '@/domain/commitments/focus';
import { abandoned, bestProof } from '@/domain/commitments/focusTimer';
import { latestTerms } from '@/domain/recurrence/rule';
import { EMOJI } from '@/domain/social/thread';
import { DAY, HOUR, MINUTE } from '@/domain/time';

import type { Dice } from '../soak/dice';
import { sampleTerms } from '../support/domainSamples';
import * as intents from '../support/intents';
import type { Device } from './device';
import { ANN } from './memoryServer';

const WEIGHTS: Record<ActionKind, number> = {
  create: 5,
  edit: 9,
  delete: 1,
  complete: 5,
  react: 1,
  comment: 4,
  uncomment: 2,
  mute: 0.5,
  removePhoto: 1,
  focus: 3,
  sessionPhoto: 1,
  saveRoutine: 3,
  endRoutine: 0.5,
  rename: 0.3,
  prefer: 0.3,
};

/** Makes random taps on what a device shows. No two texts are alike, so each can be traced. */
export function tapper({ pick, chance, weighted }: Dice) {
  let count = 0;
  const newId = () => `00000000-0000-4000-8000-${String(++count).padStart(12, '0')}`;
  const text = () => `text${++count}`;
  const audience = () => pick(['peers', 'private'] as const);
  const other = (visibility: string) => (visibility === 'private' ? 'peers' : 'private');
  const someOf = <Terms extends object>(terms: Terms) =>
    Object.fromEntries([pick(Object.entries(terms)), ...Object.entries(terms).filter(() => chance(0.2))]);

  /** Undefined if the device shows nothing that the chosen tap could be made on. */
  return (device: Device): Intent | undefined => {
    const now = device.clock.now();
    const deadline = () => now + pick([15 * MINUTE, HOUR, 5 * HOUR, DAY, 3 * DAY]);
    const dueTime = () => pick(['08:00', '15:00', '23:00']);
    const commitments = device.commitments();
    const open = commitments.filter(({ state }) => state === 'open');
    const oneOffs = open.filter(({ recurringId }) => !recurringId);
    const posts = chance(0.7) ? open : commitments;
    const routines = device.rules().filter(({ endedAt }) => endedAt === null);
    const on = <Item>(items: Item[], make: (item: Item) => Intent | undefined) =>
      items.length > 0 ? make(pick(items)) : undefined;

    const newTerms = (shown: Pick<Commitment, 'visibility' | 'requiresProof'>) => ({
      title: text(),
      note: text(),
      visibility: other(shown.visibility),
      requiresProof: !shown.requiresProof,
    });
    const firstTerms = () => ({
      title: text(),
      note: text(),
      visibility: audience(),
      requiresProof: chance(0.3),
    });

    const taps: Record<ActionKind, () => Intent | undefined> = {
      create: () =>
        intents.create(intents.unsent(ANN, now, { id: newId(), ...firstTerms(), deadline: deadline() })),
      edit: () =>
        on(oneOffs, (shown) => intents.edit(shown, someOf({ ...newTerms(shown), deadline: deadline() }))),
      delete: () => on(oneOffs, intents.remove),
      complete: () =>
        on(open, (shown) =>
          intents.complete(shown, {
            completionId: newId(),
            caption: text(),
            context: text(),
            photo: chance(0.5) ? device.takePhoto(newId()) : null,
            session: bestProof(device.sessions(), shown),
          }),
        ),
      react: () => on(posts, (post) => intents.react(post, pick([...EMOJI, null]))),
      comment: () => on(posts, (post) => intents.comment(post, text(), newId())),
      uncomment: () =>
        on(posts, (post) => on(Object.keys(post.commentAuthors ?? {}), (id) => intents.uncomment(post, id))),
      mute: () => on(posts, (post) => intents.mute(post, chance(0.5))),
      removePhoto: () =>
        on(
          commitments.filter(({ completion }) => completion?.photo),
          (post) => intents.removePhoto(post, post.completion!.photo!.key),
        ),
      focus() {
        const running = device.sessions().find(({ state }) => state === 'running');
        if (!running) {
          const plan = {
            id: newId(),
            ownerId: ANN.id,
            commitmentId: pick(open)?.id ?? null,
            plannedMinutes: 5,
          };
          return intents.focus({ ...plan, startedAt: now, endedAt: null, state: 'running' });
        }
        const endedAt = sessionEnd(running);
        return intents.focus(
          now < endedAt ? abandoned(running, now) : { ...running, state: 'finished', endedAt },
        );
      },
      sessionPhoto: () =>
        on(device.sessions(), ({ id }) => intents.sessionPhoto(id, device.takePhoto(newId()).key)),
      saveRoutine() {
        const rule = routines.length < 2 && chance(0.3) ? undefined : pick(routines);
        const shown = rule ? latestTerms(rule) : null;
        const cadence = pick(['daily', 'target'] as const);
        const terms = shown
          ? {
              ...shown,
              ...someOf({ ...newTerms(shown), dueTime: dueTime(), cadence, active: !shown.active }),
            }
          : sampleTerms({ ...firstTerms(), dueTime: dueTime(), cadence, timesAWeek: pick([2, 5]) });
        return {
          kind: 'saveRoutine',
          payload: { ruleId: rule?.id ?? newId(), versionId: newId(), shown, terms },
        };
      },
      endRoutine: () => on(routines, ({ id }) => ({ kind: 'endRoutine', payload: { ruleId: id } })),
      rename: () => intents.rename(pick(['Ann', 'Anna', 'Annie'])),
      prefer: () => ({ kind: 'prefer', payload: { changes: { haptics: chance(0.5) } } }),
    };
    return taps[weighted(WEIGHTS)]();
  };
}
