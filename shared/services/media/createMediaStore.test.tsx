import { fetch } from 'expo/fetch';
import { Directory, File, Paths } from 'expo-file-system';

import { pack } from '@/domain/api/packedFiles';
import { PHOTO_MAX_BYTES, RENDITIONS_A_REQUEST } from '@/domain/input/limits';

import { provideServices, type Services } from '../registry';
import { createMediaStore } from './createMediaStore';
import { MAX_COPIES_SIZE } from './photoCopies';
import { dropWorkingCopy, readBytes } from './photoFolder';
import { queuedPhotos } from './queuedPhotos';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('@/shared/utils/newId', () => ({ newId: jest.requireActual('node:crypto').randomUUID }));
jest.mock('./loadImages', () => ({ loadImages: async () => ({ makeRendition: mockMakeRendition }) }));
jest.mock('../firebase/callServer', () => ({
  loadClient: async () => ({
    auth: { authStateReady: jest.fn(), currentUser: { getIdToken: () => 'token' } },
  }),
}));

const BYTES = new Uint8Array([0xff, 0xd8, 1, 2, 3]);
const SMALL = new Uint8Array([0xff, 0xd8, 9]);
const mockMakeRendition = jest.fn(async () => SMALL);
const server = jest.mocked(fetch as unknown as (url: string, init: RequestInit) => Promise<object>);
const copiesFolder = () => new Directory(Paths.cache, 'photos');

const reply = (bytes = BYTES, status = 200) => ({
  status,
  ok: status === 200,
  headers: new Map([['Content-Length', bytes.length]]),
  json: async () => ({}),
  arrayBuffer: async () => bytes.buffer,
});

/** Resolves once the server has been asked, to a function that lets it answer. */
const holdReply = () =>
  new Promise<() => void>((asked) =>
    server.mockImplementationOnce(() => new Promise((answer) => asked(() => answer(reply())))),
  );

function pickedPhoto(folder = Paths.cache) {
  const file = new File(folder, 'picked.jpg');
  file.write(BYTES);
  return file.uri;
}

let media: ReturnType<typeof createMediaStore>;

beforeEach(async () => {
  provideServices({ backend: { functionsUrl: 'https://functions.test' } } as Services);
  server.mockReset().mockResolvedValue(reply());
  jest.spyOn(File.prototype, 'upload').mockImplementation(async function (this: File, url, options) {
    const { status } = await server(url, { ...options, body: await this.bytes() });
    return { status, body: '{"code":"photo-invalid"}', headers: {} };
  });
  media = createMediaStore();
  await media.forget();
});

test('a photo is downloaded once, however many ask for it, and again if the system clears it away', async () => {
  const [uri, same] = await Promise.all([media.urlFor('bo_1'), media.urlFor('bo_1')]);
  expect([same, await createMediaStore().urlFor('bo_1')]).toEqual([uri, uri]);
  expect(await readBytes(uri)).toEqual(BYTES);
  expect(server.mock.calls).toMatchObject([
    ['https://functions.test/media/bo_1', { method: 'GET', headers: { Authorization: 'Bearer token' } }],
  ]);

  copiesFolder().delete();
  expect(await readBytes(await media.urlFor('bo_1'))).toEqual(BYTES);
});

test('a copy’s address is known from its download until it is forgotten', async () => {
  expect(media.knownUrlFor('bo_1')).toBeUndefined();
  const uri = await media.urlFor('bo_1');
  expect([media.knownUrlFor('bo_1'), media.knownUrlFor('bo_1', 'small')]).toEqual([uri, uri]);
  await media.forget();
  expect(media.knownUrlFor('bo_1', 'small')).toBeUndefined();
});

test('a rendition is never taken for the whole photo', async () => {
  const uri = await media.keepRendition('bo_1', SMALL);
  expect([media.knownUrlFor('bo_1', 'small'), media.knownUrlFor('bo_1', 'whole')]).toEqual([uri, undefined]);
});

test('a refusal or an oversized reply is not kept, and the next try starts afresh', async () => {
  server
    .mockResolvedValueOnce(reply(BYTES, 404))
    .mockResolvedValueOnce(reply(new Uint8Array(PHOTO_MAX_BYTES + 1)));
  await expect(media.urlFor('bo_1')).rejects.toThrow('404');
  await expect(media.urlFor('bo_1')).rejects.toThrow('too large');
  expect(await readBytes(await media.urlFor('bo_1'))).toEqual(BYTES);
});

test('a queued photo lasts in the documents folder, and shows with no network even once it is released', async () => {
  const picked = pickedPhoto();
  await queuedPhotos.keep(picked, 'ann_1');
  dropWorkingCopy(picked);
  expect(new File(picked).exists).toBe(false);
  expect(await queuedPhotos.uriOf('ann_1')).toContain(Paths.document.uri);

  const uri = await media.urlFor('ann_1', 'small');
  await queuedPhotos.release('ann_1');
  expect(await readBytes(uri)).toEqual(BYTES);
  expect(server).not.toHaveBeenCalled();
});

test('a photo goes up in a background session, and is not downloaded again', async () => {
  expect(await media.upload(pickedPhoto(), 'ann_2')).toBe('ann_2');
  expect(await readBytes(await media.urlFor('ann_2', 'small'))).toEqual(BYTES);
  expect(copiesFolder().list()).toHaveLength(1);
  expect(server.mock.calls).toMatchObject([
    [
      expect.any(String),
      {
        httpMethod: 'PUT',
        sessionType: 'background',
        headers: { Authorization: 'Bearer token' },
        body: pack([BYTES, SMALL]),
      },
    ],
  ]);
});

test('a photo goes up alone if no rendition can be made of it', async () => {
  mockMakeRendition.mockRejectedValueOnce(new Error('Out of memory'));
  await media.upload(pickedPhoto(), 'ann_2');
  expect(server.mock.calls[0]![1]).toMatchObject({ headers: { 'Content-Type': 'image/jpeg' }, body: BYTES });
});

test('renditions come in one request, and a photo that has none comes whole', async () => {
  await media.keepRendition('bo_0', SMALL);
  server.mockResolvedValueOnce(reply(pack([SMALL, new Uint8Array()])));
  const load = () =>
    Promise.all(['bo_0', 'bo_1', 'bo_2'].map((key) => media.urlFor(key, 'small').then(readBytes)));

  expect([await load(), await load()]).toEqual(Array(2).fill([SMALL, SMALL, BYTES]));
  expect(await readBytes(await media.urlFor('bo_1', 'whole'))).toEqual(BYTES);
  expect(server.mock.calls.map(([url]) => url.split('/').at(-1))).toEqual([
    'renditions?keys=bo_1,bo_2',
    'bo_2',
    'bo_1',
  ]);

  await media.forget(['bo_0', 'bo_1', 'bo_2']);
  expect(copiesFolder().list()).toEqual([]);
});

test('more renditions than a request may hold each still reach their own key', async () => {
  const bytesFor = (key: string) => new Uint8Array([Number(key)]);
  server.mockImplementation(async (url) => reply(pack(url.split('=')[1]!.split(',').map(bytesFor))));
  const keys = Array.from({ length: RENDITIONS_A_REQUEST + 2 }, (_, index) => `${index}`);

  expect(await Promise.all(keys.map((key) => media.urlFor(key, 'small').then(readBytes)))).toEqual(
    keys.map(bytesFor),
  );
  expect(server).toHaveBeenCalledTimes(2);
});

test('a refused upload gives its reason', async () => {
  server.mockResolvedValueOnce(reply(BYTES, 400));
  await expect(media.upload(pickedPhoto(), 'ann_2')).rejects.toMatchObject({ code: 'photo-invalid' });
});

test('a download or an upload that ends after its photo was forgotten leaves no copy', async () => {
  await media.urlFor('bo_0');
  const held = [holdReply(), holdReply()];
  const transfers = Promise.allSettled([media.urlFor('bo_1'), media.upload(pickedPhoto(), 'ann_3')]);
  const answers = await Promise.all(held);
  await media.forget();
  answers.forEach((answer) => answer());

  expect(await transfers).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
  expect(copiesFolder().list()).toEqual([]);
});

test('the oldest copies make room for new ones', async () => {
  server.mockResolvedValue(reply(new Uint8Array(PHOTO_MAX_BYTES)));
  const room = MAX_COPIES_SIZE / PHOTO_MAX_BYTES;
  const files: File[] = [];
  for (let index = 0; index < room + 2; index++) files.push(new File(await media.urlFor(`bo_${index}`)));

  const kept = files.filter(({ exists }) => exists);
  expect(kept.length).toBeLessThanOrEqual(room);
  expect(kept).toEqual(files.slice(-kept.length));
});

test('deleting an account releases its queued photos and nobody else’s', async () => {
  await queuedPhotos.keep(pickedPhoto(), 'ann_4');
  await queuedPhotos.keep(pickedPhoto(), 'ann_b_4');
  await queuedPhotos.releaseAllOf('ann');
  expect([await queuedPhotos.find('ann_4'), await queuedPhotos.find('ann_b_4')]).toEqual([
    null,
    expect.any(String),
  ]);
});

test('a picture outside the app’s cache is never deleted', () => {
  const original = pickedPhoto(Paths.document);
  dropWorkingCopy(original);
  expect(new File(original).exists).toBe(true);
});
