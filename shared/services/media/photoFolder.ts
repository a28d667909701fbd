import { Directory, File, Paths } from 'expo-file-system';

export type Bytes = Uint8Array<ArrayBuffer>;

export type SavedPhoto = { key: string; size: number; savedAt: number };

/** Photos by key. The system may empty a folder that is not `lasting`. */
export function photoFolder(name: string, { lasting }: { lasting: boolean }) {
  // The app's own path changes with each update on iOS, so only keys are ever stored.
  const folder = () => new Directory(lasting ? Paths.document : Paths.cache, name);
  const fileOf = (key: string) => new File(folder(), `${key}.jpg`);

  return {
    async put(key: string, bytes: Bytes) {
      folder().create({ idempotent: true });
      // A write that is cut short must not leave half a photo under the key.
      const arriving = fileOf('arriving');
      arriving.write(bytes);
      arriving.moveSync(fileOf(key), { overwrite: true });
    },
    uriOf: async (key: string) => (fileOf(key).exists ? fileOf(key).uri : null),
    list: async (): Promise<SavedPhoto[]> =>
      (folder().exists ? folder().list() : [])
        .filter((entry) => entry instanceof File)
        .map((file) => ({
          key: file.name.replace(/\.jpg$/, ''),
          size: file.size,
          savedAt: file.lastModified ?? 0,
        })),
    async remove(keys: string[]) {
      for (const file of keys.map(fileOf)) if (file.exists) file.delete();
    },
  };
}

export const readBytes = (localUri: string) => new File(localUri).bytes();

/** Deletes a working copy that the camera, the picker or the encoder made, and never anything else. */
export function dropWorkingCopy(localUri: string) {
  if (!localUri.startsWith(Paths.cache.uri)) return;
  const file = new File(localUri);
  if (file.exists) file.delete();
}
