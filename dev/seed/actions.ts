import { randomBytes, randomUUID } from 'node:crypto';

import type { Action, Intent } from '@/domain/actions';
import type { CommandInput, CommandName, CommandResult } from '@/domain/api/commands';
import { type Commitment, type Completion, openCommitment } from '@/domain/commitments/commitment';
import { Refusal } from '@/domain/input/refusals';
import { occurrenceOn, parseOccurrenceId } from '@/domain/recurrence/occurrences';
import type { Emoji } from '@/domain/social/thread';
import { type Collection, type DocPath, paths } from '@/domain/store/paths';
import { rulesWithIds } from '@/domain/store/queries';
import { HOUR } from '@/domain/time';
import type { ServerContext } from '@/functions/src/platform/context';
import { activeCaller } from '@/functions/src/platform/members';
import { withShard } from '@/functions/src/platform/shards';
import { dataOf, reader } from '@/functions/src/platform/store';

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

type CompletionFields = Pick<Completion, 'caption' | 'context' | 'completedAt' | 'focusSessionId'> & {
  completionId: string;
  photoKey: string | null;
  /** Where the device showed something other than what the server has. */
  shown: Partial<Commitment>;
};

const USUAL_TERMS = { title: 'Run 5 km', note: '', visibility: 'peers', requiresProof: false } as const;

/** What members do, for the seed and the tests. Only `addCommitment`, `set` and `update` go past the server. */
export function actionsOn(link: ServerLink) {
  const { db, auth, now, command } = link;
  const read = reader(db);

  /** Sends actions in one batch, and gives each one's result. They were made just now unless they say otherwise. */
  function send(member: Identified, ...intents: (Intent & Partial<Pick<Action, 'id' | 'madeAt'>>)[]) {
    const actions = intents.map((intent) => ({ id: randomUUID(), madeAt: now(), ...intent }));
    return command(member, 'sendActions', { actions, deviceTime: now() });
  }

  /** Sends one action, and rejects unless it is applied. */
  async function act(member: Identified, intent: Intent, madeAt = now()) {
    const [result] = await send(member, { ...intent, madeAt });
    if (result?.status === 'refused') throw new Refusal(result.code, result.message);
    if (result?.status === 'needsPhoto') throw new Refusal('photo-missing');
    if (result?.status !== 'applied') throw new Error(`The action came back ${result?.status}.`);
  }

  async function asShown(id: string, ownerId: string): Promise<Commitment> {
    const stored = await read.get(paths.commitments.doc(id));
    if (stored) return stored;
    const { ruleId, date } = parseOccurrenceId(id) ?? {};
    const [rule] = ruleId ? await read.list(rulesWithIds([ruleId])) : [];
    const unmade = rule && date && occurrenceOn(date, rule, await activeCaller(read, ownerId), Infinity);
    if (unmade) return { ...unmade, id };
    return openCommitment({ ...USUAL_TERMS, id, ownerId, createdAt: now(), deadline: now() + HOUR });
  }

  async function set<T extends object>(path: DocPath<T>, data: NoInfer<T>) {
    await db.doc(path).set(withShard(db, path, data));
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
    get: read.get,
    set,
    update: <T>(path: DocPath<T>, fields: Partial<NoInfer<T>>) => db.doc(path).update(fields as object),
    all: async <T>({ path }: Collection<T>) => (await db.collection(path).get()).docs.map(dataOf<T>),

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
      const open = openCommitment({ ...USUAL_TERMS, id, ownerId: owner.id, createdAt, deadline });
      return set(paths.commitments.doc(id), { ...open, ...fields });
    },

    send,
    act,

    /** It was shown the commitment as stored or, if that is an occurrence yet to be made, as its rule gives it. */
    async complete(
      { id, ownerId }: Pick<Commitment, 'id' | 'ownerId'>,
      fields: Partial<CompletionFields> = {},
    ) {
      const { completedAt, photoKey, focusSessionId, shown, ...words } = fields;
      const payload = {
        commitment: { ...(await asShown(id, ownerId)), ...shown },
        completionId: randomUUID(),
        caption: '',
        context: '',
        photo: photoKey ? { key: photoKey, width: 1, height: 1 } : null,
        session: focusSessionId ? ((await read.get(paths.focusSessions.doc(focusSessionId))) ?? null) : null,
        ...words,
      };
      await act({ id: ownerId }, { kind: 'complete', payload }, completedAt);
    },

    react: async (author: Identified, { id }: Identified, emoji: Emoji | null) =>
      act(author, { kind: 'react', payload: { post: await asShown(id, author.id), emoji } }),

    async comment(author: Identified, { id }: Identified, body: string) {
      const commentId = randomUUID();
      await act(author, {
        kind: 'comment',
        payload: { post: await asShown(id, author.id), commentId, body },
      });
      return (await read.get(paths.comments(id).doc(commentId)))!;
    },
  };
}
