import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import type { GlobalOptions } from 'firebase-functions/options';

import { paths } from '@/domain/store/paths';

import { unsharded } from '../../platform/jobs';
import type { ServerModule } from '../../platform/module';
import { addShard, addShards } from './addShards';

/** While apps of release 1 are served, they and their functions go on writing documents with no shard. */
export function migrationTriggers(
  options: Pick<GlobalOptions, 'maxInstances' | 'omit'>,
  shardCount: { value(): number },
) {
  const shardOnWrite = (document: string) =>
    onDocumentWritten({ ...options, document, retry: true }, async ({ data }) => {
      const written = data?.after as QueryDocumentSnapshot | undefined;
      if (written?.exists && written.get('shard') === undefined) await addShard(written, shardCount.value());
    });
  return {
    shardCommitment: shardOnWrite(paths.commitments.doc('{id}')),
    shardAccount: shardOnWrite(paths.accounts.doc('{id}')),
    shardStreak: shardOnWrite(paths.streaks.doc('{id}')),
    shardNotice: shardOnWrite(paths.inbox('{memberId}').doc('{id}')),
  };
}

export const migrationModule = { minuteSteps: { addShards: unsharded(addShards) } } satisfies ServerModule;
