import { randomUUID } from 'node:crypto';

import type { Identified } from '@/dev/seed/actions';
import { photoKey } from '@/domain/commitments/photo';
import { storeUpload } from '@/functions/src/modules/photos/storeUpload';

import { addresses } from './addresses';
import { greyJpeg } from './jpeg';
import type { Live } from './live';
import type { Sandbox } from './sandbox';

export const newPhotoKey = (owner: Identified) => photoKey(owner.id, randomUUID());

/** Uploads a photo in the sandbox, and gives its key. */
export async function addPhoto(
  sandbox: Sandbox,
  owner: Identified,
  key = newPhotoKey(owner),
  bytes = greyJpeg(),
  rendition?: Buffer,
) {
  await storeUpload({ ...sandbox.context(), uid: owner.id }, key, bytes, rendition);
  return key;
}

export const RENDITION = greyJpeg(8, 6);

export const addPhotoWithRendition = (sandbox: Sandbox, owner: Identified, rendition = RENDITION) =>
  addPhoto(sandbox, owner, newPhotoKey(owner), greyJpeg(), rendition);

/** The media function as a member's device calls it. */
export function mediaAs(live: Live, member: Identified, functionName = 'media') {
  const send = async (method: string, key: string, bytes?: Uint8Array, type = 'image/jpeg') =>
    fetch(`${addresses.functionsUrl}/${functionName}/${key}`, {
      method,
      headers: {
        Authorization: `Bearer ${await live.idTokenOf(member)}`,
        ...(bytes && { 'Content-Type': type }),
      },
      body: bytes && new Uint8Array(bytes),
    });
  return {
    send,
    get: (key: string) => send('GET', key),
    put: (key: string, bytes: Buffer = greyJpeg()) => send('PUT', key, bytes),
  };
}
