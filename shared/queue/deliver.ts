import { type Action, photoOf } from '@/domain/actions';
import {
  changedTerms,
  type Commitment,
  type CommitmentTerms,
  editedFields,
  editRefusal,
} from '@/domain/commitment';
import { CLOCK_TOLERANCE } from '@/domain/limits';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusals';
import type { Remote } from '@/shared/sync/remote';

type Sender = { memberId: string; remote: Remote; now(): number; uploadPhoto(key: string): Promise<unknown> };

const ifMissing =
  <T>(doc: T) =>
  (stored: unknown) =>
    stored ? null : { set: doc };

function editOf(stored: Commitment, terms: Partial<CommitmentTerms>, now: number) {
  const changes = changedTerms(stored, terms);
  if (Object.keys(changes).length === 0) return null;
  // The rules would refuse it too, but could not say why.
  const refusal = editRefusal(stored, changes, now);
  if (refusal) throw new Refusal(refusal);
  return { update: editedFields(changes) };
}

/** A write of its own, so that it stands even when the rest of the edit comes too late. */
async function keepPrivate(shown: Commitment, remote: Remote) {
  if (shown.visibility !== 'private') return;
  await remote.write(paths.commitments.doc(shown.id), (stored) =>
    stored?.visibility === 'peers' ? { update: { visibility: 'private' } } : null,
  );
}

async function send({ kind, payload }: Action, { memberId, remote, now }: Sender): Promise<void> {
  switch (kind) {
    case 'create': {
      const { commitment, folded = {} } = payload;
      if (folded.visibility) await keepPrivate(commitment, remote);
      return remote.write(paths.commitments.doc(commitment.id), (stored) => {
        if (stored) return editOf(stored, folded, now());
        if (commitment.createdAt > now() + CLOCK_TOLERANCE) throw new Refusal('clock-ahead');
        return { set: commitment };
      });
    }
    case 'edit':
      await keepPrivate({ ...payload.commitment, ...payload.changes }, remote);
      return remote.write(paths.commitments.doc(payload.commitment.id), (stored) => {
        if (!stored) throw new Refusal('commitment-gone');
        return editOf(stored, payload.changes, now());
      });
    case 'delete':
      return remote.command('deleteCommitment', { commitmentId: payload.commitment.id });
    case 'complete': {
      const { id, caption, context, completedAt, photo, focusSessionId } = payload.completion;
      return remote.command('complete', {
        commitmentId: payload.commitment.id,
        completionId: id,
        audience: payload.commitment.visibility,
        photoKey: photo?.key ?? null,
        caption,
        context,
        completedAt,
        focusSessionId,
      });
    }
    case 'react': {
      const { commitmentId, ownerId, emoji } = payload;
      const address = ownerId && { commitmentId, ownerId, sentAt: now() };
      return remote.write(paths.reactions(commitmentId).doc(memberId), (stored) => {
        if (!emoji) return 'delete';
        return stored?.emoji === emoji
          ? null
          : { set: { id: memberId, userId: memberId, emoji, ...address } };
      });
    }
    case 'comment':
      return remote.write(
        paths.comments(payload.commitmentId).doc(payload.comment.id),
        ifMissing(payload.comment),
      );
    case 'uncomment': {
      const id = payload.commentId;
      // Another of the member's devices may have lost the reply to the comment, and will send it again.
      await remote.write(paths.tombstones(memberId).doc(id), ifMissing({ id }));
      return remote.write(paths.comments(payload.commitmentId).doc(id), (stored) =>
        stored ? 'delete' : null,
      );
    }
    case 'focus': {
      const { id, state, endedAt } = payload.session;
      return remote.write(paths.focusSessions.doc(id), (stored) => {
        if (!stored) return { set: payload.session };
        return stored.state === 'running' && state !== 'running' ? { update: { state, endedAt } } : null;
      });
    }
    case 'sessionPhoto':
      return remote.command('attachSessionPhoto', {
        sessionId: payload.sessionId,
        photoKey: payload.photo.key,
      });
    case 'saveRoutine': {
      const { id, savedAt, ...terms } = payload.version;
      return remote.command('saveRule', {
        ruleId: payload.ruleId,
        groupId: null,
        versionId: id,
        savedAt,
        terms,
      });
    }
    case 'endRoutine':
      return remote.command('endRule', { ruleId: payload.ruleId, groupId: null });
    case 'rename':
      return remote.write(paths.profiles.doc(memberId), () => ({ update: payload }));
    case 'prefer':
      return remote.write(paths.settings.doc(memberId), () => ({ update: payload.changes }));
  }
}

/** Takes one action to the server, its photo first. */
export function deliverer(sender: Sender) {
  let uploadedKey: string | undefined;

  return async (action: Action, isDue: () => Promise<boolean>) => {
    const photo = photoOf(action);
    if (photo && photo.key !== uploadedKey) {
      // A refused photo must not undo its completion, which may still be sent without it.
      await sender
        .uploadPhoto(photo.key)
        .catch((cause: unknown) => Promise.reject(new Error('The photo was not uploaded.', { cause })));
      uploadedKey = photo.key;
    }
    // What is read after the action's turn may be the work of a later one, which it must not undo.
    const write: Remote['write'] = (path, decide) =>
      sender.remote.write(path, async (stored) => ((await isDue()) ? decide(stored) : null));
    await send(action, { ...sender, remote: { ...sender.remote, write } });
  };
}
