import type { Completion } from '@/domain/commitments/commitment';
import type { Comment, Mute, Reaction } from '@/domain/social/thread';
import { type Collection, type Doc, paths } from '@/domain/store/paths';
import { groupBy } from '@/functions/src/platform/groupBy';

import type { World } from './world';

/** All that the server holds for the run's members. Other tests may share the database. */
export async function readRecords({ db, server, members, photosTaken }: World) {
  const whose = async <T>({ path }: Collection<T>, field: string, id: string) =>
    (await db.collection(path).where(field, '==', id).get()).docs.map((doc) => doc.data() as T);

  async function byCommitment<T>(name: string) {
    const found = groupBy((await db.collectionGroup(name).get()).docs, ({ ref }) => ref.parent.parent?.id);
    return (commitmentId: string) => (found.get(commitmentId) ?? []).map((doc) => doc.data() as T);
  }

  const people = await Promise.all(
    members.map(async ({ id, timezone }) => ({
      id,
      timezone,
      access: await server.get(paths.access.doc(id)),
      account: await server.get(paths.accounts.doc(id)),
      profile: await server.get(paths.profiles.doc(id)),
      settings: await server.get(paths.settings.doc(id)),
      streak: await server.get(paths.streaks.doc(id)),
      inbox: await server.all(paths.inbox(id)),
      ledger: await server.all(paths.ledger(id)),
      routines: await server.all(paths.recurring({ holderId: id, groupId: null })),
      streakDays: await whose(paths.streakDays, 'userId', id),
      commitments: await whose(paths.commitments, 'ownerId', id),
      trackRecords: await whose(paths.trackRecords, 'ownerId', id),
      sessions: await whose(paths.focusSessions, 'ownerId', id),
      photos: await whose(paths.photos, 'ownerId', id),
    })),
  );
  const byId = <T extends Doc>(docs: T[]) => new Map(docs.map((doc) => [doc.id, doc]));
  const photoFiles = new Map<string, Buffer | null>();
  for (const key of photosTaken.keys()) photoFiles.set(key, await server.services.media.get(key));

  return {
    photoFiles,
    people: byId(people),
    commitments: byId(people.flatMap(({ commitments }) => commitments)),
    routines: byId(people.flatMap(({ routines }) => routines)),
    sessions: byId(people.flatMap(({ sessions }) => sessions)),
    photos: byId(people.flatMap(({ photos }) => photos)),
    completionsOf: await byCommitment<Completion>('completions'),
    commentsOn: await byCommitment<Comment>('comments'),
    mutesOf: await byCommitment<Mute>('mutes'),
    reactionsTo: await byCommitment<Reaction>('reactions'),
  };
}

export type Records = Awaited<ReturnType<typeof readRecords>>;

/** Notes a problem unless the two are equal. */
export type Compare = (subject: string, found: unknown, expected: unknown) => void;
