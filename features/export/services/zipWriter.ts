import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

export type WriteBytes = (bytes: Uint8Array<ArrayBuffer>) => void;

/** A zip whose bytes leave as they are added. Close each text before adding anything else. */
export function zipWriter(write: WriteBytes) {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    write(bytes);
  });

  function openText(path: string) {
    const entry = new ZipDeflate(path);
    zip.add(entry);
    return {
      append: (text: string) => entry.push(strToU8(text)),
      close: (text: string) => entry.push(strToU8(text), true),
    };
  }

  return {
    openText,
    addText: (path: string, text: string) => openText(path).close(text),
    /** A JPEG is compressed already. */
    addPhoto(path: string, bytes: Uint8Array, modifiedAt: number) {
      const entry = new ZipPassThrough(path);
      entry.mtime = modifiedAt;
      zip.add(entry);
      entry.push(bytes, true);
    },
    end: () => zip.end(),
  };
}

export type ZipWriter = ReturnType<typeof zipWriter>;
