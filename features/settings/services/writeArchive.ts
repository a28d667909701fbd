import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { CommandResult } from '@/domain/api/commands';
import type { Commitment } from '@/domain/commitments/commitment';
import { archivedPhotoPath, commitmentsCsv } from '@/domain/commitments/csv';
import type { PhotoRecord } from '@/domain/commitments/photo';
import type { Doc } from '@/domain/store/paths';

type WriteBytes = (bytes: Uint8Array<ArrayBuffer>) => void;

/** A zip whose bytes leave as they are added. Close each text before adding anything else. */
function zipWriter(write: WriteBytes) {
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

type ZipWriter = ReturnType<typeof zipWriter>;

export type ArchiveProgress = { records: number; photosDone: number; photoCount: number };

export type ArchiveJob = {
  zone: string;
  now: number;
  readPage(cursor: string | null): Promise<CommandResult<'exportPage'>>;
  /** Null for a photo that the member has agreed to go without. */
  readPhoto(key: string): Promise<Uint8Array | null>;
  write: WriteBytes;
  onProgress(progress: ArchiveProgress): void;
};

/** A JSON array with one record on each line. */
function openPart(zip: ZipWriter, name: string) {
  const text = zip.openText(`data/${name}.json`);
  let count = 0;
  text.append('[');
  return {
    name,
    add: (docs: Doc[]) =>
      text.append(docs.map((doc) => `${count++ ? ',' : ''}\n${JSON.stringify(doc)}`).join('')),
    close: () => text.close('\n]\n'),
  };
}

async function writeRecords(zip: ZipWriter, { readPage, onProgress, zone, now }: ArchiveJob) {
  const commitments: Commitment[] = [];
  const photos: PhotoRecord[] = [];
  let records = 0;
  let cursor: string | null = null;
  let open: ReturnType<typeof openPart> | undefined;

  do {
    const { part, docs, next }: CommandResult<'exportPage'> = await readPage(cursor);
    if (open?.name !== part) {
      open?.close();
      open = openPart(zip, part);
    }
    open.add(docs);
    if (part === 'commitments') commitments.push(...(docs as Commitment[]));
    if (part === 'photos') photos.push(...(docs as PhotoRecord[]));
    records += docs.length;
    onProgress({ records, photosDone: 0, photoCount: 0 });
    cursor = next;
  } while (cursor !== null);

  open.close();
  zip.addText('commitments.csv', commitmentsCsv(commitments, zone, now));
  return { records, photos };
}

/** Writes all of a member's data as one zip, holding one photo at a time. */
export async function writeArchive(job: ArchiveJob) {
  const zip = zipWriter(job.write);
  const { records, photos } = await writeRecords(zip, job);

  const missing: string[] = [];
  for (const [photosDone, { id, createdAt }] of photos.entries()) {
    job.onProgress({ records, photosDone, photoCount: photos.length });
    const bytes = await job.readPhoto(id);
    if (bytes) zip.addPhoto(archivedPhotoPath(id), bytes, createdAt);
    else missing.push(archivedPhotoPath(id));
  }
  if (missing.length > 0) {
    zip.addText('missing-photos.txt', ['These photos could not be downloaded:', ...missing, ''].join('\n'));
  }

  zip.end();
  return { records, photos: photos.length - missing.length, missing: missing.length };
}
