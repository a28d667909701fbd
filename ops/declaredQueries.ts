import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';

import { GROUP_SEATS } from '@/domain/input/limits';
import { newAccess } from '@/domain/social/access';
import type { Doc } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';
import type { ListDescriptor, Viewer } from '@/shared/sync/queries/descriptor';

// Finds every query in the source. The indexes are planned from these, and the smoke test runs them.

type AnyDoc = Doc & Record<string, unknown>;

export type AnyQuery = QuerySpec<AnyDoc>;

const ROOT = dirname(__dirname);
const SOURCE_FOLDERS = ['features', 'shared', 'domain', 'functions/src', 'ops'];

/** Playwright compiles the TypeScript that is required, and not what is imported on demand. */
const load = (file: string) => createRequire(__filename)(join(ROOT, file));

export const sourceFiles = () =>
  SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' })
      .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
      .map((file) => join(folder, file)),
  );

export const buildsQueries = (file: string) => basename(file) === 'queries.ts';

export const describesLists = (file: string) => dirname(file) === 'shared/sync/queries';

/** Every list of the app, by the name of the function that describes it. */
export const descriptors = (): Record<
  string,
  (viewer: Viewer, argument: unknown) => ListDescriptor<AnyDoc>
> => Object.assign({}, ...sourceFiles().filter(describesLists).map(load));

/** The id itself, and then ids that nothing has. */
export const sampleIds = (id: string, length: number) =>
  Array.from({ length }, (_, index) => (index === 0 ? id : `${id}-${index}`));

/** A member whose own id, and that of their one peer and one group, is '1' unless given. */
export const sampleViewer = (id = '1') =>
  ({
    id,
    access: { ...newAccess(id), peerIds: ['1'], groupIds: ['1'] },
    account: {},
    preferences: { activitySeenAt: 0 },
    zone: 'UTC',
    today: '2027-02-10',
  }) as Viewer;

export const samplePost = (id: string) => ({
  id,
  ownerId: id,
  state: 'open',
  visibility: 'peers',
  groupId: null,
});

/** For the lists that take something other than an id. */
const ARGUMENTS: Record<string, (id: string) => unknown> = {
  commentsList: samplePost,
  latestCommentsList: (id) => ({ ...samplePost(id), commentCount: 1 }),
  occurrencesList: (id) => ({ ruleId: id, ownerId: id, groupId: id }),
  standingsList: (id) => ({ id, memberIds: sampleIds(id, GROUP_SEATS) }),
  recentLinksList: (id) => sampleIds(id, 20),
  spentSessionsList: (id) => Number(id) || 1,
};

export const sampleArgument = (list: string, id = '1') => ARGUMENTS[list]?.(id) ?? id;

/** The queries of the app's lists. Wherever one names a peer, a group or a commitment, it has the viewer's id. */
export function listQueries(viewer = sampleViewer()) {
  const queries: Record<string, AnyQuery> = {};
  for (const [name, describe] of Object.entries(descriptors())) {
    describe(viewer, sampleArgument(name, viewer.id)).queries.forEach(
      (query, index) => (queries[`${name} ${index}`] = query),
    );
  }
  return queries;
}

/** A builder only places its arguments in its query, and this passes for an id, a number and a list. */
export const DUMMY = [1];

/** The other queries, by the file and function that build them. */
export function builtQueries() {
  const queries: Record<string, AnyQuery> = {};
  for (const file of sourceFiles().filter(buildsQueries)) {
    for (const [name, build] of Object.entries(load(file))) {
      if (typeof build !== 'function') continue;
      const query = build(...Array(build.length).fill(DUMMY));
      if (!query?.from?.path) throw new Error(`${name} in ${file} must return one query.`);
      queries[`${name} in ${file}`] = query;
    }
  }
  return queries;
}

export const declaredQueries = () => ({ ...builtQueries(), ...listQueries() });
