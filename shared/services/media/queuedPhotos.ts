import { photoOwner } from '@/domain/commitments/photo';
import { Refusal } from '@/domain/input/refusals';

import { photoFolder, readBytes, type SavedPhoto } from './photoFolder';

/** Photos that exist nowhere else yet, in a folder that the system leaves alone. */
function unsentPhotos(name: string) {
  const folder = photoFolder(name, { lasting: true });
  const releaseWhere = async (unwanted: (photo: SavedPhoto) => boolean) =>
    folder.remove((await folder.list()).filter(unwanted).map(({ key }) => key));

  return {
    keep: async (localUri: string, key: string) => folder.put(key, await readBytes(localUri)),
    find: folder.uriOf,
    async uriOf(key: string) {
      const uri = await folder.uriOf(key);
      if (!uri) throw new Refusal('photo-missing', 'The photo is no longer on this device.');
      return uri;
    },
    release: (key: string) => folder.remove([key]),
    releaseAllOf: (memberId: string) => releaseWhere(({ key }) => photoOwner(key) === memberId),
    releaseOlderThan: (age: number) => releaseWhere(({ savedAt }) => Date.now() - savedAt > age),
  };
}

/** The photos of queued actions, refused ones too. A photo is kept here before its action is queued. */
export const queuedPhotos = unsentPhotos('queued-photos');

/** The photos in forms that have not been sent. */
export const draftPhotos = unsentPhotos('draft-photos');
