import { asOf } from '@/domain/commitments/commitment';
import { Refusal } from '@/domain/input/refusals';
import { canSee } from '@/domain/social/access';
import { paths } from '@/domain/store/paths';

import type { Handler, ServerModule } from '../../platform/module';
import { transact } from '../../platform/store';
import { canReach } from '../peers/pair';

const nudge: Handler<'nudge'> = async ({ db, services, uid, now }, { commitmentId }) => {
  const path = paths.commitments.doc(commitmentId);
  const { ownerId, title } = await transact(db, async (tx) => {
    const [mine, commitment] = await tx.getAll(paths.access.doc(uid), path);
    if (!mine || !commitment || !canSee(mine, commitment)) throw new Refusal('commitment-gone');
    if (commitment.ownerId === uid) throw new Refusal('not-allowed', "You can't nudge yourself.");

    const [theirs, settings] = await tx.getAll(
      paths.access.doc(commitment.ownerId),
      paths.settings.doc(commitment.ownerId),
    );
    if (!canReach(mine, theirs)) throw new Refusal('person-gone');
    if (commitment.nudgerIds.includes(uid)) return commitment;
    if (asOf(commitment, now).state !== 'open') throw new Refusal('nudge-too-late');
    if (!settings?.nudgesOn) throw new Refusal('nudges-off');

    tx.update(path, { nudgerIds: [...commitment.nudgerIds, uid] });
    return commitment;
  });
  await services.push.send(ownerId, {
    id: `nudge_${commitmentId}_${uid}`,
    kind: 'nudge',
    actorId: uid,
    commitmentId,
    subject: title,
    createdAt: now,
  });
};

export const nudgesModule = { commands: { nudge } } satisfies ServerModule;
