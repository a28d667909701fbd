import { strFromU8, unzipSync } from 'fflate';

import type { Doc } from '@/domain/store/paths';
import { chunksOf } from '@/domain/store/query';
import { at, sampleCommitment } from '@/tests/support/domainSamples';

import { type ArchiveJob, writeArchive } from './writeArchive';

type Page = [part: string, docs: Doc[]];

const now = at('2027-02-10T12:00Z');

function photoPages(count: number): Page[] {
  const records = Array.from({ length: count }, (_, index) => ({ id: String(index), createdAt: now }));
  return chunksOf(records, 300).map((docs) => ['photos', docs]);
}

function jobFor(pages: Page[]) {
  const chunks: Uint8Array[] = [];
  const job: ArchiveJob = {
    zone: 'UTC',
    now,
    async readPage(cursor) {
      const index = Number(cursor);
      const [part, docs] = pages[index]!;
      return { part, docs, next: pages[index + 1] ? String(index + 1) : null };
    },
    readPhoto: async () => new Uint8Array(10),
    write: (bytes) => chunks.push(bytes),
    onProgress: jest.fn(),
  };
  return { job, chunks, files: () => unzipSync(Buffer.concat(chunks)) };
}

test('the pages of a part become one JSON file, empty pages included', async () => {
  const [run, swim] = [sampleCommitment({ title: '走る 🏃' }), sampleCommitment({ id: 'swim' })];
  const { job, files } = jobFor([
    ['commitments', []],
    ['commitments', [run]],
    ['commitments', []],
    ['commitments', [swim]],
    ['comments', []],
  ]);
  expect(await writeArchive(job)).toEqual({ records: 2, photos: 0, missing: 0 });
  expect(Object.keys(files())).toEqual(['data/commitments.json', 'data/comments.json', 'commitments.csv']);
  expect(JSON.parse(strFromU8(files()['data/commitments.json']!))).toEqual([run, swim]);
  expect(JSON.parse(strFromU8(files()['data/comments.json']!))).toEqual([]);
});

test('each of 1,000 photos is written out before the next is fetched', async () => {
  const { job, chunks, files } = jobFor(photoPages(1000));
  const photo = (key: string) => Buffer.alloc(2000, `${key} `);
  let last: Uint8Array | undefined;
  job.readPhoto = async (key) => {
    expect(!last || chunks.includes(last)).toBe(true);
    return (last = photo(key));
  };

  expect(await writeArchive(job)).toEqual({ records: 1000, photos: 1000, missing: 0 });
  expect(job.onProgress).toHaveBeenLastCalledWith({ records: 1000, photosDone: 999, photoCount: 1000 });
  const intact = Object.entries(files()).filter(([path, bytes]) =>
    photo(path.replace(/\D/g, '')).equals(bytes),
  );
  expect(intact).toHaveLength(1000);
});

test('a photo that is left out is counted, and named in the archive', async () => {
  const { job, files } = jobFor(photoPages(3));
  job.readPhoto = async (key) => (key === '1' ? null : new Uint8Array(10));
  expect(await writeArchive(job)).toMatchObject({ photos: 2, missing: 1 });
  expect(strFromU8(files()['missing-photos.txt']!)).toMatch(/:\nphotos\/1\.jpg\n$/);
});

test('a write that fails at any point fails the archive', async () => {
  const { job, chunks } = jobFor(photoPages(2));
  await writeArchive(job);
  for (const failing of chunks.keys()) {
    let writes = 0;
    job.write = () => {
      if (writes++ === failing) throw new Error('Disk full');
    };
    await expect(writeArchive(job)).rejects.toThrow('Disk full');
  }
});
