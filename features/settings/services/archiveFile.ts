import { Directory, File, Paths } from 'expo-file-system';

import { saveFile } from '@/shared/services/device/saveFile';

const folder = () => new Directory(Paths.cache, 'export');

export function openArchiveFile(name: string) {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open();
  return {
    write: (bytes: Uint8Array<ArrayBuffer>) => handle.writeBytes(bytes),
    close: () => handle.close(),
    handOver: () => saveFile(file.uri, { name, type: 'zip' }),
  };
}

/** Not straight after sharing: Android's share sheet closes before the chosen app has read the file. */
export function discardArchiveFile() {
  if (folder().exists) folder().delete();
}
