import type { Handler } from '../subject';
import { cursorAt, placeOf } from './cursor';
import { type PartName, parts } from './parts';

const PART_NAMES = Object.keys(parts) as PartName[];

export const exportPage: Handler<'exportPage'> = async (ctx, { cursor }) => {
  const { part, after } = cursor === null ? { part: 'profile' as const, after: null } : placeOf(ctx, cursor);
  const { docs, last } = await parts[part](ctx, after);
  const nextPart = last ? part : PART_NAMES[PART_NAMES.indexOf(part) + 1];
  return { part, docs, next: nextPart ? cursorAt(ctx, { part: nextPart, after: last }) : null };
};
