import { fetch } from 'expo/fetch';

import { MINUTE } from '@/domain/time';
import { loadClient } from '@/shared/firebase/callServer';
import { withTimeLimit } from '@/shared/firebase/timeLimit';
import { services } from '@/shared/services/current';
import type { MediaStore } from '@/shared/services/types';

import { photoFolder, readBytes } from './photoFolder';

async function request(key: string, body?: Uint8Array<ArrayBuffer>) {
  const token = await (await loadClient()).auth.currentUser?.getIdToken();
  const response = await fetch(`${services().backend.functionsUrl}/media/${key}`, {
    method: body ? 'PUT' : 'GET',
    headers: { Authorization: `Bearer ${token}`, ...(body && { 'Content-Type': 'image/jpeg' }) },
    body,
  });
  if (!response.ok) throw new Error(`The media function answered ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}

/** The app's side of the media function. */
export function createMediaStore(): MediaStore {
  const downloads = photoFolder('photos', { lasting: false });
  return {
    async upload(localUri, key) {
      await withTimeLimit(request(key, await readBytes(localUri)), 2 * MINUTE);
      return key;
    },
    async urlFor(key) {
      if (!(await downloads.uriOf(key))) await downloads.put(key, await withTimeLimit(request(key), MINUTE));
      return (await downloads.uriOf(key)) ?? '';
    },
    forget: async (keys) => downloads.remove(keys ?? (await downloads.keys())),
  };
}
