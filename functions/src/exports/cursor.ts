import { Refusal } from '@/domain/refusals';

import { isSameHash, keyedHash } from '../signIn/keyedHash';
import type { MemberContext } from '../subject';
import type { PartName } from './parts';

/** A part of the export, and the path of the last document already sent from it. */
type Place = { part: PartName; after: string | null };

const signed = (ctx: MemberContext, text: string) => `${text}.${keyedHash(ctx, 'export', ctx.uid, text)}`;

/** Signed for the caller, so the only cursors that work are those that they were given. */
export const cursorAt = (ctx: MemberContext, place: Place) =>
  signed(ctx, Buffer.from(JSON.stringify(place)).toString('base64url'));

export function placeOf(ctx: MemberContext, cursor: string): Place {
  const [text = ''] = cursor.split('.');
  if (!isSameHash(cursor, signed(ctx, text))) {
    throw new Refusal('invalid-input', 'The export lost its place. Start it again.');
  }
  return JSON.parse(Buffer.from(text, 'base64url').toString());
}
