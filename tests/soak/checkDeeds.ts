import { isDeepStrictEqual } from 'node:util';

import { photoOf } from '@/domain/actions';
import { payloadsOf } from '@/domain/actions/payloadsOf';
import { groupBy } from '@/functions/src/platform/groupBy';

import { hadCause, PRECISION, wasMetByPause, wasWithdrawn } from './hadCause';
import type { Compare, Records } from './records';
import { describe, enteredIn, itemOf, shownAudience, wordsIn } from './words';
import type { Deed, World } from './world';

/** The document whose fields a deed sets, if it is still there. */
function targetOf(deed: Deed, { people, commitments, routines, reactionsTo, mutesOf }: Records) {
  const { id, profile, settings } = people.get(deed.device.member.id)!;
  const item = `${itemOf(deed)}`;
  const commitment = commitments.get(item);
  const targets: Partial<Record<Deed['kind'], Record<string, unknown>>> = {
    rename: profile,
    prefer: settings,
    create: commitment,
    edit: commitment,
    saveRoutine: routines.get(item)?.versions.at(-1),
    mute: commitment && { muted: mutesOf(item).some(({ userId }) => userId === id) },
    react: commitment && (reactionsTo(item).find(({ userId }) => userId === id) ?? { emoji: null }),
  };
  return targets[deed.kind];
}

const isFirstOfItem = ({ kind, payload }: Deed) =>
  kind === 'create' || (kind === 'saveRoutine' && !payload.shown);

/**
 * Each device's actions keep their order, and an edit changes only what the member changed in it. So what
 * stands in each field is the last word of one of the member's devices.
 */
function checkLastWords(world: World, accepted: Deed[], records: Records, compare: Compare) {
  const shownAsPrivate = new Set(world.deeds.filter((deed) => shownAudience(deed) === 'private').map(itemOf));
  const writes = accepted.flatMap((deed) => {
    const target = targetOf(deed, records);
    return Object.entries(target ? enteredIn(deed) : {}).map(([name, value]) => ({
      place: `${name} of ${itemOf(deed) ?? 'the account'} by ${deed.device.member.id}`,
      stored: target?.[name],
      name,
      value,
      deed,
    }));
  });
  for (const [place, toPlace] of groupBy(writes, (write) => write.place)) {
    const [{ name, stored, deed: first }] = toPlace;
    // The narrower audience holds whichever came last, and a deadline can move with the clock that it was set by.
    if (name === 'visibility' && stored === 'private' && shownAsPrivate.has(itemOf(first))) continue;
    if (name === 'deadline' && toPlace.some(({ deed }) => deed.device.clockWasSet)) continue;
    // A withdrawn occurrence takes its thread along. A late completion brings its id back, as does resuming a
    // weekly target that a pause had left met.
    const isCleared = (name === 'emoji' || name === 'muted') && !stored;
    const post = records.commitments.get(itemOf(first)!);
    const mayHaveReturned = post && (post.recurringId === null || wasMetByPause(world, post));
    if (isCleared && mayHaveReturned && wasWithdrawn(world, first)) continue;

    const changes = toPlace.length > 1 ? toPlace.filter(({ deed }) => !isFirstOfItem(deed)) : toPlace;
    const lastWords = [...new Map(changes.map(({ deed, value }) => [deed.device, value])).values()];
    if (!lastWords.some((value) => isDeepStrictEqual(value, stored)))
      compare(`The last ${place}`, stored, lastWords);
  }
}

/** A refused action had a cause, and its device still has its words and its photo. */
function checkNotSent(world: World, records: Records, deed: Deed, compare: Compare) {
  const kept = world.notSent.get(deed.id);
  if (!kept) return;
  const { code, message } = kept.verdict;
  const subject = describe(deed);
  compare(`Cause for "${code}" on ${subject}`, message !== '' && hadCause(world, records, deed, code), true);
  compare(`The words kept of ${subject}`, wordsIn(enteredIn(kept)), wordsIn(enteredIn(deed)));
  const photo = photoOf(deed);
  if (photo)
    compare(`The photo kept of ${subject}`, deed.device.photoKeys.has(photo.key) && photoOf(kept), photo);
}

/** Every action has taken effect exactly once, or stands under "Not sent" and has left no trace. */
export function checkDeeds(world: World, records: Records, compare: Compare) {
  const { deeds, notSent, photosTaken } = world;
  const { commitments, sessions, routines, photos, photoFiles } = records;
  const accepted = deeds.filter(({ id }) => !notSent.has(id));
  const deleted = new Set([
    ...payloadsOf(accepted, 'delete').map(({ commitment }) => commitment.id),
    ...payloadsOf(accepted, 'uncomment').map(({ commentId }) => commentId),
  ]);
  const takenDown = new Set(payloadsOf(accepted, 'removePhoto').map(({ photoKey }) => photoKey));
  const completed = new Set(payloadsOf(accepted, 'complete').map(({ commitment }) => commitment.id));
  // Copies are found by their words, and not by their ids.
  const titled = groupBy([...commitments.values()], ({ title }) => title);
  const captioned = groupBy([...commitments.values()], ({ completion }) => completion?.caption);

  for (const deed of deeds) {
    const { kind, payload } = deed;
    const stands = !notSent.has(deed.id);
    const subject = describe(deed);
    const copies = (found: number | boolean, expected = stands) =>
      compare(`Copies of ${subject}`, Number(found), Number(expected));
    checkNotSent(world, records, deed, compare);

    const photo = photoOf(deed);
    const isTakenDown = photo !== null && takenDown.has(photo.key);
    if (isTakenDown && stands) {
      compare(
        `What is left of the photo of ${subject}`,
        [photoFiles.get(photo.key), photos.has(photo.key)],
        [null, false],
      );
    } else if (photo && stands) {
      const isWhole = photoFiles.get(photo.key)?.equals(photosTaken.get(photo.key)!);
      compare(
        `The photo of ${subject} is stored for good`,
        [isWhole, photos.get(photo.key)?.expiresAt],
        [true, null],
      );
    }

    if (kind === 'create') {
      const id = payload.commitmentId;
      // A completion makes its commitment if the create was refused.
      copies(titled.get(payload.terms.title)?.length ?? 0, (stands || completed.has(id)) && !deleted.has(id));
    } else if (kind === 'comment') {
      const found = records.commentsOn(payload.post.id).filter(({ body }) => body === payload.body).length;
      const wentWithItsPost = stands && found <= 1 && wasWithdrawn(world, deed);
      if (!wentWithItsPost) copies(found, stands && !deleted.has(payload.commentId));
    } else if (kind === 'saveRoutine' && !payload.shown) {
      copies(routines.has(payload.ruleId));
    } else if (kind === 'endRoutine') {
      copies(Boolean(routines.get(payload.ruleId)?.endedAt));
    } else if (kind === 'focus' && payload.session.state !== 'running') {
      copies(sessions.get(payload.session.id)?.state === payload.session.state);
    } else if (kind === 'sessionPhoto') {
      copies(sessions.get(payload.sessionId)?.photo?.key === payload.photo.key);
    } else if (kind === 'complete') {
      const posts = captioned.get(payload.caption) ?? [];
      copies(posts.length);
      for (const { completion, createdAt } of posts) {
        compare(`The photo on the post of ${subject}`, completion!.photo, isTakenDown ? null : photo);
        const isOnTime = Math.abs(completion!.completedAt - Math.max(deed.madeAt, createdAt)) <= PRECISION;
        if (!isOnTime && !deed.device.clockWasSet)
          compare(`The moment of ${subject}`, completion!.completedAt, deed.madeAt);
      }
    }
  }
  checkLastWords(world, accepted, records, compare);
}
