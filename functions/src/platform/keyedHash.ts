import { createHmac, timingSafeEqual } from 'node:crypto';

import type { ServerContext } from './context';

/** Without the server's key, a copy of the database can't be searched for a code or an address. */
export const keyedHash = ({ services }: ServerContext, purpose: string, ...values: string[]) =>
  createHmac('sha256', services.hashKey)
    .update(JSON.stringify([purpose, ...values]))
    .digest('hex');

export function isSameHash(one: string, other: string): boolean {
  const [left, right] = [Buffer.from(one), Buffer.from(other)];
  return left.length === right.length && timingSafeEqual(left, right);
}
