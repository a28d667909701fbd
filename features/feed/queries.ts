import type { Commitment } from '@/domain/commitment';
import { paths } from '@/domain/paths';
import type { Filter, QuerySpec } from '@/domain/query';

type Audience = Filter<Commitment>[];

const sharedBy = (ownerIds: string[]): Audience => [
  ['ownerId', 'in', ownerIds],
  ['visibility', '==', 'peers'],
];

const sharedIn = (groupIds: string[]): Audience => [
  ['groupId', 'in', groupIds],
  ['visibility', '==', 'group'],
];

const latestOutcomes = (audience: Audience, limit: number): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [...audience, ['resolvedAt', '>', 0]],
  orderBy: ['resolvedAt', 'desc'],
  limit,
});

/** It names no time, so one listener serves however long the screen stays open. */
const soonestDue = (audience: Audience, limit: number): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [...audience, ['state', '==', 'open']],
  orderBy: ['deadline', 'asc'],
  limit,
});

export const outcomesOfPeople = (ownerIds: string[], limit: number) =>
  latestOutcomes(sharedBy(ownerIds), limit);

export const outcomesOfGroups = (groupIds: string[], limit: number) =>
  latestOutcomes(sharedIn(groupIds), limit);

export const dueFromPeople = (ownerIds: string[], limit: number) => soonestDue(sharedBy(ownerIds), limit);

export const dueInGroups = (groupIds: string[], limit: number) => soonestDue(sharedIn(groupIds), limit);
