import { Refusal } from '@/domain/input/refusals';

import { isSameHash, keyedHash } from '../../platform/keyedHash';
import type { Handler, MemberContext, ServerModule } from '../../platform/module';
import { type PartName, parts } from './parts';

/** A part of the export, and the path of the last document already sent from it. */
type Place = { part: PartName; after: string | null };

const signed = (ctx: MemberContext, text: string) => `${text}.${keyedHash(ctx, 'export', ctx.uid, text)}`;

/** Signed for the caller, so the only cursors that work are those that they were given. */
const encodeCursor = (ctx: MemberContext, place: Place) =>
  signed(ctx, Buffer.from(JSON.stringify(place)).toString('base64url'));

function decodeCursor(ctx: MemberContext, cursor: string): Place {
  const [text = ''] = cursor.split('.');
  if (!isSameHash(cursor, signed(ctx, text))) {
    throw new Refusal('invalid-input', 'The export lost its place. Start it again.');
  }
  return JSON.parse(Buffer.from(text, 'base64url').toString());
}

const PART_NAMES = Object.keys(parts) as PartName[];

const exportPage: Handler<'exportPage'> = async (ctx, { cursor }) => {
  const { part, after } =
    cursor === null ? { part: 'profile' as const, after: null } : decodeCursor(ctx, cursor);
  const { docs, last } = await parts[part](ctx, after);
  const nextPart = last ? part : PART_NAMES[PART_NAMES.indexOf(part) + 1];
  return { part, docs, next: nextPart ? encodeCursor(ctx, { part: nextPart, after: last }) : null };
};

export const exportsModule = { commands: { exportPage } } satisfies ServerModule;
