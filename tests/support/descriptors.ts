import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';

import { fromRoot } from '@/dev/stack/paths';
import { newAccess } from '@/domain/social/access';
import { NO_STREAK } from '@/domain/streaks/streak';
import type { ListDescriptor, Viewer } from '@/shared/sync/queries/descriptor';

import { sampleCommitment } from './domainSamples';

export const DESCRIPTORS_FOLDER = 'shared/sync/queries';

const load = createRequire(__filename);

/** Every list of the app, by the name of the function that describes it. */
export const descriptors = (): Record<string, (viewer: Viewer, argument: unknown) => ListDescriptor<any>> =>
  Object.assign(
    {},
    ...readdirSync(fromRoot(DESCRIPTORS_FOLDER))
      .filter((file) => !file.includes('.test.'))
      .map((file) => load(fromRoot(DESCRIPTORS_FOLDER, file))),
  );

/** A member whose own id, and that of their one peer and one group, is '1' unless given. */
export const sampleViewer = (id = '1') =>
  ({
    id,
    access: { ...newAccess(id), peerIds: ['1'], groupIds: ['1'] },
    account: { streak: NO_STREAK },
    preferences: { activitySeenAt: 0 },
    zone: 'UTC',
    today: '2027-02-10',
  }) as Viewer;

/** For the lists that take something other than an id. */
const ARGUMENTS: Record<string, (id: string) => unknown> = {
  commentsList: (id) => sampleCommitment({ id, ownerId: id }),
  latestCommentsList: (id) => sampleCommitment({ id, ownerId: id }),
  occurrencesList: (id) => ({ ruleId: id, ownerId: id, groupId: id }),
  standingsList: (id) => ({ id, memberIds: [id] }),
  recentLinksList: (id) => [id],
  spentSessionsList: Number,
};

export const sampleArgument = (list: string, id = '1') => ARGUMENTS[list]?.(id) ?? id;
