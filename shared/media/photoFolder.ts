import { Directory, File, Paths } from 'expo-file-system';

/** Photos by key. The system may empty a folder that is not `lasting`. */
export function photoFolder(name: string, { lasting }: { lasting: boolean }) {
  // The app's own path changes with each update on iOS, so only keys are ever stored.
  const folder = () => new Directory(lasting ? Paths.document : Paths.cache, name);
  const fileOf = (key: string) => new File(folder(), `${key}.jpg`);

  return {
    async put(key: string, bytes: Uint8Array<ArrayBuffer>) {
      folder().create({ idempotent: true });
      fileOf(key).write(bytes);
    },
    uriOf: async (key: string) => (fileOf(key).exists ? fileOf(key).uri : null),
    keys: async () => (folder().exists ? folder().list() : []).map((file) => file.name.replace(/\.jpg$/, '')),
    async remove(keys: string[]) {
      for (const file of keys.map(fileOf)) if (file.exists) file.delete();
    },
  };
}

export const readBytes = (localUri: string) => new File(localUri).bytes();
