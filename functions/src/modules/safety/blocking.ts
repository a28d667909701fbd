import { FieldValue } from 'firebase-admin/firestore';

import { MAX_BLOCKED } from '@/domain/input/limits';
import { Refusal } from '@/domain/input/refusals';
import { paths } from '@/domain/store/paths';

import type { Handler, MemberContext } from '../../platform/module';
import { transact } from '../../platform/store';
import { lapseInvitations } from '../groups/invitations';
import { endLink, readPair } from '../peers/pair';
import { hasCommentsBy } from './theirComments';

const addBlock = ({ db, uid }: MemberContext, personId: string) =>
  transact(db, async (tx) => {
    const { mine, theirs, link } = await readPair(tx, uid, personId);
    if (mine.blockedIds.includes(personId)) return;
    if (!theirs?.active) throw new Refusal('person-gone');
    if (mine.blockedIds.length >= MAX_BLOCKED) throw new Refusal('too-many-blocked');

    await lapseInvitations(tx, uid, personId);
    endLink(tx, link);
    tx.update(paths.access.doc(uid), { blockedIds: [...mine.blockedIds, personId] });
  });

export const block: Handler<'block'> = async (ctx, { personId }) => {
  await addBlock(ctx, personId);
  return { hasComments: await hasCommentsBy(ctx, personId) };
};

export const unblock: Handler<'unblock'> = async ({ db, uid }, { personId }) => {
  await db.doc(paths.access.doc(uid)).update({ blockedIds: FieldValue.arrayRemove(personId) });
};
