import { saveFile } from '@/shared/services/device/saveFile';

import type * as native from './archiveFile';

let address = '';

export const openArchiveFile: typeof native.openArchiveFile = (name) => {
  // A browser can move blobs to disk, which it can't do with bytes.
  const parts: Blob[] = [];
  return {
    write: (bytes) => void parts.push(new Blob([bytes])),
    close: () => undefined,
    async handOver() {
      discardArchiveFile();
      address = URL.createObjectURL(new Blob(parts, { type: 'application/zip' }));
      await saveFile(address, { name, type: 'zip' });
    },
  };
};

export const discardArchiveFile: typeof native.discardArchiveFile = () => URL.revokeObjectURL(address);
