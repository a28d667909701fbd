import { randomBytes, randomUUID } from 'node:crypto';

import type { CommandInput, CommandName, CommandResult } from '@/domain/commands';
import { type Commitment, openCommitment } from '@/domain/commitment';
import { type Collection, type DocPath, paths } from '@/domain/paths';
import type { Comment, Emoji } from '@/domain/thread';
import { HOUR } from '@/domain/time';
import type { ServerContext } from '@/functions/src/context';
import { reader } from '@/functions/src/store/reader';

export type Identified = { id: string };

export type Member = Identified & { email: string; handle: string; displayName: string; timezone: string };

/** A way to reach the server: in this process or over HTTP, at the real time or a chosen one. */
type ServerLink = Pick<ServerContext, 'db' | 'auth'> & {
  now(): number;
  command<Name extends CommandName>(
    caller: Identified,
    name: Name,
    input: CommandInput<Name>,
  ): Promise<CommandResult<Name>>;
};

/**
 * What members do, for the seed and the tests. What only the server may write goes through its
 * commands. What a device writes by itself is stored directly, past the rules.
 */
export function actionsOn(link: ServerLink) {
  const { db, auth, now, command } = link;

  async function set<T extends object>(path: DocPath<T>, data: NoInfer<T>) {
    await db.doc(path).set(data);
    return data;
  }

  /** Someone who has signed in, and has no profile yet. */
  async function addNewcomer(fields: Partial<Omit<Member, 'id'>> = {}): Promise<Member> {
    const tag = randomBytes(5).toString('hex');
    const { handle = `m${tag}`, displayName = `Member ${tag}`, timezone = 'UTC' } = fields;
    const { email = `${handle}@upheld.test` } = fields;
    const { uid } = await auth.createUser({ email, emailVerified: true });
    return { id: uid, email, handle, displayName, timezone };
  }

  return {
    ...link,
    get: reader(db).get,
    set,
    update: <T>(path: DocPath<T>, fields: Partial<NoInfer<T>>) => db.doc(path).update(fields as object),
    all: async <T>({ path }: Collection<T>) =>
      (await db.collection(path).get()).docs.map((doc) => doc.data() as T),

    addNewcomer,

    async addMember(fields?: Partial<Omit<Member, 'id'>>) {
      const member = await addNewcomer(fields);
      const { handle, displayName, timezone } = member;
      await command(member, 'onboard', { handle, displayName, timezone });
      return member;
    },

    async makePeers(member: Identified, ...others: Identified[]) {
      for (const other of others) {
        await command(other, 'requestPeer', { personId: member.id });
        await command(member, 'answerRequest', { personId: other.id, accept: true });
      }
    },

    addCommitment(owner: Identified, fields: Partial<Commitment> = {}) {
      const { id = randomUUID(), deadline = now() + HOUR } = fields;
      const { createdAt = Math.min(now(), deadline - HOUR) } = fields;
      const terms = { title: 'Run 5 km', note: '', visibility: 'peers', requiresProof: false } as const;
      const open = openCommitment({ ...terms, id, ownerId: owner.id, createdAt, deadline });
      return set(paths.commitments.doc(id), { ...open, ...fields });
    },

    complete: (
      { id, ownerId }: Pick<Commitment, 'id' | 'ownerId'>,
      fields?: Partial<CommandInput<'complete'>>,
    ) =>
      command({ id: ownerId }, 'complete', {
        commitmentId: id,
        completionId: randomUUID(),
        completedAt: now(),
        caption: '',
        context: '',
        photoKey: null,
        focusSessionId: null,
        ...fields,
      }),

    react: ({ id }: Identified, commitment: Identified, emoji: Emoji) =>
      set(paths.reactions(commitment.id).doc(id), { id, userId: id, emoji }),

    comment(author: Identified, { id: commitmentId }: Identified, body: string) {
      const comment: Comment = { id: randomUUID(), commitmentId, userId: author.id, body, createdAt: now() };
      return set(paths.comments(commitmentId).doc(comment.id), comment);
    },
  };
}
