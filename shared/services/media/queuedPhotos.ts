import { photoOwner } from '@/domain/commitments/photo';
import { Refusal } from '@/domain/input/refusals';

import { photoFolder, readBytes } from './photoFolder';

const folder = photoFolder('queued-photos', { lasting: true });

/** The photos of queued actions, refused ones too. A photo is kept here before its action is queued. */
export const queuedPhotos = {
  keep: async (localUri: string, key: string) => folder.put(key, await readBytes(localUri)),
  find: folder.uriOf,
  async uriOf(key: string) {
    const uri = await folder.uriOf(key);
    if (!uri) throw new Refusal('photo-missing', 'The photo is no longer on this device.');
    return uri;
  },
  release: (key: string) => folder.remove([key]),
  async releaseAllOf(memberId: string) {
    const keys = (await folder.list()).map(({ key }) => key);
    await folder.remove(keys.filter((key) => photoOwner(key) === memberId));
  },
};
