import { z } from 'zod/v3';

import { UUID_PATTERN } from '../input/fields';

/** The size travels with the key, so a card can hold the photo's place before it loads. */
export type Photo = { key: string; width: number; height: number };

/** A key begins with its owner's id, and nobody uploads under another's. */
export const photoKey = (ownerId: string, uuid: string) => `${ownerId}_${uuid}`;

export const photoOwner = (key: string) => key.slice(0, key.lastIndexOf('_'));

export const photoId = (key: string) => key.slice(key.lastIndexOf('_') + 1);

export const photoKeyField = z.string().regex(new RegExp(`^[A-Za-z0-9][\\w-]{0,127}_${UUID_PATTERN}$`));

export const photoSchema = z.object({ key: photoKeyField, width: z.number(), height: z.number() });

export type PhotoUse = { kind: 'proof'; commitmentId: string } | { kind: 'avatar' } | { kind: 'session' };

/** The server's note of an upload. What the photo is used for decides who may see it. */
export type PhotoRecord = {
  id: string;
  ownerId: string;
  width: number;
  height: number;
  createdAt: number;
  use: PhotoUse | null;
  /** When it is cleared away. Null while it is in use. */
  expiresAt: number | null;
};

/**
 * A small copy of a photo, which its owner's device made. It is written and removed together with the photo's
 * record, and repeats what decides who may see it, so that serving it takes one read.
 */
export type Rendition = Pick<PhotoRecord, 'id' | 'ownerId' | 'use'> & {
  /** That of the commitment that it proves. */
  groupId: string | null;
  bytes: Uint8Array;
};

/**
 * The media store can't join a transaction, yet a photo's record promises that its bytes are there.
 * So bytes on their way in or out are noted here instead, and the hourly job clears what a crash leaves.
 */
export type LoosePhoto = {
  id: string;
  /** The SHA-256 of the bytes that are arriving. Null for bytes on their way out. */
  arriving: string | null;
  abandonedAt: number;
};
