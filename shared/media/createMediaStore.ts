import { fetch } from 'expo/fetch';

import { PHOTO_MAX_BYTES } from '@/domain/limits';
import { MINUTE } from '@/domain/time';
import { loadClient } from '@/shared/firebase/callServer';
import { withTimeLimit } from '@/shared/firebase/timeLimit';
import { services } from '@/shared/services/current';
import type { MediaStore } from '@/shared/services/types';

import { photoCopies } from './photoCopies';
import { type Bytes, readBytes } from './photoFolder';
import { queuedPhotos } from './queuedPhotos';

async function request(key: string, signal: AbortSignal, body?: Bytes) {
  const { auth } = await loadClient();
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user) throw new Error('Nobody is signed in.');
  const response = await fetch(`${services().backend.functionsUrl}/media/${key}`, {
    method: body ? 'PUT' : 'GET',
    headers: {
      Authorization: `Bearer ${await user.getIdToken()}`,
      ...(body && { 'Content-Type': 'image/jpeg' }),
    },
    body,
    signal,
  });
  if (!response.ok) throw new Error(`The media function answered ${response.status}.`);
  if (Number(response.headers.get('Content-Length')) > PHOTO_MAX_BYTES) {
    throw new Error('The reply is too large for a photo.');
  }
  return new Uint8Array(await response.arrayBuffer());
}

/** A transfer that runs out of time is stopped, or it would share a slow line with its own retry. */
function transfer(key: string, body?: Bytes) {
  const stopper = new AbortController();
  return withTimeLimit(request(key, stopper.signal, body), 2 * MINUTE).catch((error: unknown) => {
    stopper.abort();
    throw error;
  });
}

async function bytesOf(key: string) {
  const queued = await queuedPhotos.find(key);
  return queued ? readBytes(queued) : transfer(key);
}

/** The app's side of the media function. */
export function createMediaStore(): MediaStore {
  const copies = photoCopies();
  const underWay = new Map<string, Promise<string>>();

  async function locate(key: string) {
    if (!(await copies.uriOf(key))) await copies.keep(key, bytesOf(key));
    const uri = await copies.uriOf(key);
    if (!uri) throw new Error('The photo was forgotten while it loaded.');
    return uri;
  }

  return {
    async upload(localUri, key) {
      const sent = readBytes(localUri).then((bytes) => transfer(key, bytes).then(() => bytes));
      // The copy only saves a download, so a full disk does not fail the upload.
      await Promise.all([sent, copies.keep(key, sent).catch(() => undefined)]);
      return key;
    },
    urlFor(key) {
      const located = underWay.get(key) ?? locate(key).finally(() => underWay.delete(key));
      underWay.set(key, located);
      return located;
    },
    download: bytesOf,
    forget: copies.forget,
  };
}
