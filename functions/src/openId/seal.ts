import { Refusal } from '@/domain/refusals';
import { MINUTE } from '@/domain/time';

import type { ServerContext } from '../context';
import { isSameHash, keyedHash } from '../signIn/keyedHash';

const LIFETIME = 10 * MINUTE;

/** Signs a value for its trip through the browser, so that the server need store nothing. */
export function sealed<Value>(purpose: string) {
  return {
    seal(ctx: ServerContext, value: Value) {
      const body = Buffer.from(JSON.stringify({ value, expiresAt: ctx.now + LIFETIME })).toString(
        'base64url',
      );
      return `${body}.${keyedHash(ctx, purpose, body)}`;
    },
    open(ctx: ServerContext, text: string): Value {
      const [body = '', signature = ''] = text.split('.');
      if (!isSameHash(signature, keyedHash(ctx, purpose, body))) throw new Refusal('sign-in-failed');
      const { value, expiresAt } = JSON.parse(Buffer.from(body, 'base64url').toString());
      if (ctx.now >= expiresAt) throw new Refusal('sign-in-failed');
      return value;
    },
  };
}
