import { logger } from 'firebase-functions/logger';

import { Refusal } from '@/domain/input/refusals';
import { paths } from '@/domain/store/paths';

import { removeAuthUser } from '../../platform/authUsers';
import type { Handler } from '../../platform/module';
import { reader } from '../../platform/store';
import { endAccess } from './endAccess';
import { purge } from './purge';

/** Few enough that the member isn't kept waiting. */
const DOCUMENTS_BEFORE_REPLY = 200;

export const closeAccount: Handler<'deleteAccount'> = async (ctx, { handle }) => {
  const profile = await reader(ctx.db).get(paths.profiles.doc(ctx.uid));
  if (profile?.handle !== handle) throw new Refusal(profile ? 'handle-mismatch' : 'no-account');
  await endAccess(ctx, ctx.uid);
  await removeAuthUser(ctx.auth, ctx.uid);
  await purge(ctx, ctx.uid, DOCUMENTS_BEFORE_REPLY).catch((error: unknown) =>
    logger.error('A purge stopped early, and the minute job will resume it', error),
  );
};
