import { randomInt } from 'node:crypto';

import removeAccents from 'remove-accents';

import { handleField } from '@/domain/social/people';

import type { Handler } from '../../platform/module';
import { reader } from '../../platform/store';
import { handleClaimId, handleClaims } from './handles';

/** Best first. A name in another script gives no letters to build on. */
function candidatesFor(displayName: string) {
  const letters = removeAccents(displayName.normalize('NFKC')).toLowerCase().replace(/['’]/g, '');
  const words = letters.match(/[a-z0-9]+/g) ?? [];
  const stem = (words[0] ?? 'friend').slice(0, 12);
  const numbered = [2, 3, 4, 6, 8].map((digits) => stem + randomInt(10 ** (digits - 1), 10 ** digits));
  return [...words.slice(0, 1), words.join('_'), ...numbered].filter(
    (handle) => handleField.safeParse(handle).success,
  );
}

export const suggestHandle: Handler<'suggestHandle'> = async (ctx, { displayName }) => {
  const candidates = candidatesFor(displayName);
  const claims = await reader(ctx.db).getAll(...candidates.map(handleClaimId).map(handleClaims.doc));
  const handle = candidates.find((_, index) => !claims[index]);
  return handle ? { handle } : suggestHandle(ctx, { displayName });
};
