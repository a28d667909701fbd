import { isAwayAt } from '@/domain/accounts/absence';
import { asOf } from '@/domain/commitments/commitment';
import { Refusal } from '@/domain/input/refusals';
import { canSee, hasBlocked } from '@/domain/social/access';
import { hasThoughtLately } from '@/domain/social/people';
import { paths } from '@/domain/store/paths';

import type { Handler, ServerModule } from '../../platform/module';
import { type Reader, transact } from '../../platform/store';
import { readPair } from '../peers/pair';

// Each notice is written with the mark that it was sent, so that asking again can never send a second.

async function requireNudgeable(read: Reader, personId: string, now: number) {
  const [settings, absence] = await read.getAll(paths.settings.doc(personId), paths.absences.doc(personId));
  if (!settings?.nudgesOn) throw new Refusal('nudges-off');
  if (isAwayAt(absence, now)) throw new Refusal('person-away');
}

const nudge: Handler<'nudge'> = ({ db, uid, now }, { commitmentId }) =>
  transact(db, async (tx) => {
    const path = paths.commitments.doc(commitmentId);
    const [mine, commitment] = await tx.getAll(paths.access.doc(uid), path);
    if (!mine || !commitment || !canSee(mine, commitment)) throw new Refusal('commitment-gone');
    const { ownerId, title: subject, nudgerIds } = commitment;
    if (ownerId === uid) throw new Refusal('not-allowed', "You can't nudge yourself.");

    const theirs = await tx.get(paths.access.doc(ownerId));
    if (!theirs?.active || hasBlocked(mine, ownerId)) throw new Refusal('person-gone');
    if (nudgerIds.includes(uid)) return;
    if (asOf(commitment, now).state !== 'open') throw new Refusal('nudge-too-late');
    await requireNudgeable(tx, ownerId, now);

    tx.update(path, { nudgerIds: [...nudgerIds, uid] });
    // To a blocked group mate it looks like any other nudge. The owner's screens leave it out.
    if (hasBlocked(theirs, uid)) return;
    const id = `nudge_${commitmentId}_${uid}`;
    tx.set(paths.inbox(ownerId).doc(id), {
      id,
      kind: 'nudge',
      actorId: uid,
      commitmentId,
      subject,
      createdAt: now,
    });
  });

const thinkOf: Handler<'thinkOf'> = ({ db, uid, now }, { personId }) =>
  transact(db, async (tx) => {
    const { link } = await readPair(tx, uid, personId);
    if (link?.status !== 'accepted') throw new Refusal('not-allowed');
    if (hasThoughtLately(link, uid, now)) return;
    await requireNudgeable(tx, personId, now);

    tx.update(paths.peerLinks.doc(link.id), { thoughtAt: { ...link.thoughtAt, [uid]: now } });
    const id = `thinkingOfYou_${uid}`;
    tx.set(paths.inbox(personId).doc(id), { id, kind: 'thinkingOfYou', actorId: uid, createdAt: now });
  });

export const nudgesModule = { commands: { nudge, thinkOf } } satisfies ServerModule;
