import { fetch } from 'expo/fetch';

import { RENDITIONS_A_REQUEST } from '@/domain/input/limits';

import { loadClient } from '../firebase/callServer';
import { type MediaStore, reportUnexpected, services } from '../registry';
import { loadImages } from './loadImages';
import { photoCopies } from './photoCopies';
import { type Bytes, readBytes } from './photoFolder';
import { queuedPhotos } from './queuedPhotos';
import { sendFile } from './sendFile';
import { downloadRenditions, type Fetch, transferPhoto } from './transferPhoto';

/** The name of a rendition's copy. */
const small = (key: string) => `${key}.small`;

/** The app's side of the media function. */
export function createMediaStore(functionName = 'media'): MediaStore {
  const copies = photoCopies();
  const underWay = new Map<string, Promise<string>>();
  let gathered: string[] = [];
  let locatingGathered: Promise<Promise<string>[]>;

  const endpoint = (send: Fetch) => ({
    fetch: send,
    loadClient,
    url: `${services().backend.functionsUrl}/${functionName}`,
  });

  async function bytesOf(key: string) {
    const queued = await queuedPhotos.find(key);
    return queued ? readBytes(queued) : transferPhoto(endpoint(fetch), key);
  }

  async function copy(name: string, arriving: Promise<Bytes>) {
    await copies.keep(name, arriving);
    const uri = await copies.uriOf(name);
    if (!uri) throw new Error('The photo was forgotten while it loaded.');
    return uri;
  }

  function once(name: string, locate: () => Promise<string>) {
    const located = underWay.get(name) ?? locate().finally(() => underWay.delete(name));
    underWay.set(name, located);
    return located;
  }

  const locateWhole = (key: string) =>
    once(key, async () => (await copies.uriOf(key)) ?? copy(key, bytesOf(key)));

  async function onDevice(key: string) {
    const copied = (await copies.uriOf(small(key))) ?? (await copies.uriOf(key));
    return copied ?? ((await queuedPhotos.find(key)) && locateWhole(key));
  }

  async function locateSmall(keys: string[]) {
    const found = await Promise.all(keys.map(onDevice));
    const missing = keys.filter((_, index) => !found[index]);
    let arriving: Promise<Bytes[]> | undefined;

    async function renditionOrPhoto(key: string) {
      arriving ??= downloadRenditions(endpoint(fetch), missing);
      const rendition = (await arriving)[missing.indexOf(key)];
      return rendition?.length ? rendition : bytesOf(key);
    }
    return keys.map(async (key, index) => found[index] ?? copy(small(key), renditionOrPhoto(key)));
  }

  /** What is asked for in one go comes in one request. */
  async function gather(key: string) {
    if (gathered.length === RENDITIONS_A_REQUEST) gathered = [];
    const keys = gathered;
    if (keys.push(key) === 1) {
      locatingGathered = Promise.resolve().then(() => {
        if (gathered === keys) gathered = [];
        return locateSmall(keys);
      });
    }
    return (await locatingGathered)[keys.indexOf(key)]!;
  }

  return {
    async upload(localUri, key, kind = 'card') {
      async function send() {
        const bytes = await readBytes(localUri);
        // A photo shows without its rendition too, so this never holds up a completion.
        const rendition = await loadImages()
          .then(({ makeRendition }) => makeRendition(localUri, kind))
          .catch(() => undefined);
        await transferPhoto(endpoint(sendFile), key, bytes, rendition);
        return bytes;
      }
      const sent = send();
      // The copy only saves a download, so a full disk does not fail the upload.
      await Promise.all([sent, copies.keep(key, sent).catch(reportUnexpected)]);
      return key;
    },
    urlFor: (key, detail) => (detail === 'small' ? once(small(key), () => gather(key)) : locateWhole(key)),
    knownUrlFor: (key, detail) =>
      (detail === 'small' && copies.knownUriOf(small(key))) || copies.knownUriOf(key),
    keepRendition: (key, bytes) => once(small(key), () => copy(small(key), Promise.resolve(bytes))),
    download: bytesOf,
    forget: (keys) => copies.forget(keys?.flatMap((key) => [key, small(key)])),
  };
}
