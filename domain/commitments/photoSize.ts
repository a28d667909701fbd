import { PHOTO_LONG_EDGE, type RENDITION_MAX_BYTES } from '../input/limits';

const AVATAR_EDGE = 512;
const WIDEST_FRAME = 2;

export type Size = { width: number; height: number };

/** The size at which a picture is stored. It keeps its shape, and is never enlarged. */
export function storedSize({ width, height }: Size, longEdge = PHOTO_LONG_EDGE): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** The part of a picture that becomes an avatar, and the size at which that is stored. */
export function avatarCut({ width, height }: Size) {
  const side = Math.min(width, height);
  const margin = (edge: number) => Math.floor((edge - side) / 2);
  const crop = { originX: margin(width), originY: margin(height), width: side, height: side };
  return { crop, size: storedSize(crop, AVATAR_EDGE) };
}

/** The shape of a photo's place in a card. A very tall or wide one shows whole only when it is opened. */
export const frameRatio = ({ width, height }: Size) =>
  Math.min(WIDEST_FRAME, Math.max(4 / 5, width / height));

export type RenditionKind = keyof typeof RENDITION_MAX_BYTES;

/** Over two pixels to the point in a phone's card, and nearly three in a list's avatar. */
const RENDITION_WIDTHS = { card: 720, avatar: 128 };

/** The first that fits the limit is used. */
export const RENDITION_QUALITIES = [0.6, 0.3];

/** Just enough to cover the picture's frame. */
export function renditionSize({ width, height }: Size, kind: RenditionKind) {
  const scale = RENDITION_WIDTHS[kind] / Math.min(width, WIDEST_FRAME * height);
  return storedSize({ width, height }, scale * Math.max(width, height));
}
