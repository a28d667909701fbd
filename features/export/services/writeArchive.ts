import type { CommandResult } from '@/domain/commands';
import type { Commitment } from '@/domain/commitment';
import { archivedPhotoPath, commitmentsCsv } from '@/domain/commitmentsCsv';
import type { Doc } from '@/domain/paths';
import type { PhotoRecord } from '@/domain/photo';

import { type WriteBytes, type ZipWriter, zipWriter } from './zipWriter';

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
