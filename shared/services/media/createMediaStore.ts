import { fetch } from 'expo/fetch';

import { loadClient } from '../firebase/callServer';
import { type MediaStore, reportUnexpected, services } from '../registry';
import { photoCopies } from './photoCopies';
import { type Bytes, readBytes } from './photoFolder';
import { queuedPhotos } from './queuedPhotos';
import { sendFile } from './sendFile';
import { type Fetch, transferPhoto } from './transferPhoto';

/** The app's side of the media function. */
export function createMediaStore(functionName = 'media'): MediaStore {
  const copies = photoCopies();
  const underWay = new Map<string, Promise<string>>();

  const endpoint = (send: Fetch) => ({
    fetch: send,
    loadClient,
    url: `${services().backend.functionsUrl}/${functionName}`,
  });

  async function bytesOf(key: string) {
    const queued = await queuedPhotos.find(key);
    return queued ? readBytes(queued) : transferPhoto(endpoint(fetch), key);
  }

  async function locate(key: string) {
    if (!(await copies.uriOf(key))) await copies.keep(key, bytesOf(key));
    const uri = await copies.uriOf(key);
    if (!uri) throw new Error('The photo was forgotten while it loaded.');
    return uri;
  }

  return {
    async upload(localUri, key) {
      const sent = readBytes(localUri).then((bytes) =>
        transferPhoto(endpoint(sendFile(localUri)), key, bytes).then(() => bytes),
      );
      // The copy only saves a download, so a full disk does not fail the upload.
      await Promise.all([sent, copies.keep(key, sent).catch(reportUnexpected)]);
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
