import { errors, jwtVerify, SignJWT } from 'jose';

import { Refusal } from '@/domain/input/refusals';
import { MINUTE } from '@/domain/time';

import type { ServerContext } from '../../platform/context';
import { keyedHash } from '../../platform/keyedHash';

const LIFETIME = 10 * MINUTE;

/** Signs a value for its trip through the browser, so that the server need store nothing. */
export function sealed<Value>(purpose: string) {
  const keyOf = (ctx: ServerContext) => Buffer.from(keyedHash(ctx, purpose), 'hex');
  return {
    seal: (ctx: ServerContext, value: Value) =>
      new SignJWT({ value })
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(new Date(ctx.now + LIFETIME))
        .sign(keyOf(ctx)),
    async open(ctx: ServerContext, token: string) {
      try {
        const options = { algorithms: ['HS256'], currentDate: new Date(ctx.now) };
        return (await jwtVerify<{ value: Value }>(token, keyOf(ctx), options)).payload.value;
      } catch (error) {
        throw error instanceof errors.JOSEError ? new Refusal('sign-in-failed') : error;
      }
    },
  };
}
