import type { Group } from '@/domain/groups/group';
import type { GroupChange } from '@/domain/social/notices';
import { paths } from '@/domain/store/paths';

import type { ServerContext } from '../../platform/context';

type Change = { change: GroupChange; actorId: string; rule?: { id: string; title: string } };

/**
 * Tells a group's other members, or only those named. The same change made again replaces its earlier
 * notice, so that going back and forth can't fill an inbox.
 */
export async function announceChange(
  { db, services, now }: ServerContext,
  group: Group,
  { change, actorId, rule }: Change,
  readerIds = group.memberIds,
) {
  const id = `${change}_${group.id}_${rule?.id ?? actorId}`;
  const about = { groupId: group.id, subject: group.name, ...(rule && { ruleTitle: rule.title }) };

  async function tell(readerId: string) {
    await db.doc(paths.inbox(readerId).doc(id)).delete();
    await services.push.send(readerId, {
      id,
      createdAt: now,
      kind: 'groupChange',
      change,
      actorId,
      ...about,
    });
  }
  await Promise.all(readerIds.filter((readerId) => readerId !== actorId).map(tell));
}
