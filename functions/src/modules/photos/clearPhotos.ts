import { withdrawPhoto } from '@/domain/actions/effects';
import type { Doc } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

import { forEachDue } from '../../platform/jobs';
import type { JobStep } from '../../platform/module';
import { transact } from '../../platform/store';
import { removePhoto } from './loosePhotos';
import { abandonedPhotos, expiredUploads } from './queries';

function clearing<T extends Doc>(
  due: (now: number) => QuerySpec<T>,
  dueAt: (doc: T) => number | null,
): JobStep {
  return (ctx) => {
    const query = due(ctx.now);
    return forEachDue(ctx, query, async ({ id: key }) => {
      // Read again: by now it may be attached, uploaded anew, or in the hands of another run.
      const withdrawn = await transact(ctx.db, async (tx) => {
        const latest = await tx.get(query.from.doc(key));
        if (!latest || (dueAt(latest) ?? Infinity) > ctx.now) return false;
        withdrawPhoto(tx, key, ctx.now);
        return true;
      });
      if (withdrawn) await removePhoto(ctx, key);
    });
  };
}

export const clearExpiredUploads = clearing(expiredUploads, ({ expiresAt }) => expiresAt);

export const clearAbandonedPhotos = clearing(abandonedPhotos, ({ abandonedAt }) => abandonedAt);
