import type { Profile } from '@/domain/social/people';
import { type Collection, type Doc, paths } from '@/domain/store/paths';
import { groupLinksBy, groupsSeating } from '@/domain/store/queries';
import type { QuerySpec } from '@/domain/store/query';

import type { MemberContext } from '../../platform/module';
import { dataOf, reader, toQuery } from '../../platform/store';
import * as own from '../accounts/queries';
import { decisionsAbout } from '../safety/queries';

/** `last` is the path to go on from, or null at the end of the part. */
type Part<T = Doc> = (
  ctx: MemberContext,
  after: string | null,
) => Promise<{ docs: T[]; last: string | null }>;

const single =
  <T extends Doc>(collection: Collection<T>): Part<T> =>
  async ({ db, uid }) => {
    const doc = await reader(db).get(collection.doc(uid));
    return { docs: doc ? [doc] : [], last: null };
  };

/** `parentField` is for documents that don't say what they belong to. It gets their parent's id. */
const paged =
  <T extends Doc>(specFor: (uid: string) => QuerySpec<T>, parentField?: string): Part<T> =>
  async ({ db, uid }, after) => {
    const spec = specFor(uid);
    const query = toQuery(db, spec);
    // The order is by path, so the place holds even if that document has been deleted since.
    const { docs } = await (after ? query.startAfter(await db.doc(after).get()) : query).get();
    return {
      docs: docs.map((doc) => ({
        ...dataOf<T>(doc),
        ...(parentField ? { [parentField]: doc.ref.parent.parent?.id } : {}),
      })),
      last: docs[spec.limit - 1]?.ref.path ?? null,
    };
  };

const withoutPicture = ({ smallAvatar: _picture, ...person }: Profile) => person;

const profile: Part = async (ctx) => {
  const [{ docs }, { email }] = await Promise.all([
    single(paths.profiles)(ctx, null),
    ctx.auth.getUser(ctx.uid),
  ]);
  return { docs: docs.map((doc) => ({ ...withoutPicture(doc), email })), last: null };
};

const peers: Part = async (ctx, after) => {
  const { docs, last } = await paged(own.linksOf)(ctx, after);
  const people = await reader(ctx.db).getAll(
    ...docs.map(({ requesterId, addresseeId }) =>
      paths.profiles.doc(requesterId === ctx.uid ? addresseeId : requesterId),
    ),
  );
  return {
    docs: docs.map((link, index) => ({
      ...link,
      person: people[index] ? withoutPicture(people[index]) : null,
    })),
    last,
  };
};

/** The member's own place in each, and nobody else's. */
const challenges: Part = async (ctx, after) => {
  const { docs, last } = await paged(own.resultsOf, 'groupId')(ctx, after);
  return {
    docs: docs.map(({ places, memberIds, ...challenge }) => ({
      ...challenge,
      place: places.find(({ id }) => id === ctx.uid),
      placeCount: memberIds.length,
    })),
    last,
  };
};

/** What the member was told by mail. A dismissal would give away that someone had reported them. */
const decisions: Part = async (ctx, after) => {
  const { docs, last } = await paged(decisionsAbout)(ctx, after);
  const told = docs.filter(({ act }) => act !== 'dismiss');
  return {
    docs: told.map(({ id, act, parts, reason, createdAt }) => ({ id, act, parts, reason, createdAt })),
    last,
  };
};

/** In the order in which they are sent. */
export const parts = {
  profile,
  account: single(paths.accounts),
  settings: single(paths.settings),
  access: single(paths.access),
  commitments: paged(own.commitmentsOf),
  comments: paged(own.commentsOf),
  reactions: paged(own.reactionsOf, 'commitmentId'),
  mutes: paged(own.mutesOf, 'commitmentId'),
  focusSessions: paged(own.focusSessionsOf),
  streakDays: paged(own.streakDaysOf),
  ledger: paged(own.ledgerOf),
  routines: paged(own.routinesOf),
  trackRecords: paged(own.trackRecordsOf),
  absence: single(paths.absences),
  peers,
  groups: paged(groupsSeating),
  standings: paged(own.standingsOf, 'groupId'),
  groupLinks: paged(groupLinksBy),
  challenges,
  inbox: paged(own.inboxOf),
  decisions,
  photos: paged(own.photosOf),
};

export type PartName = keyof typeof parts;
