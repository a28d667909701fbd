import { randomUUID } from 'node:crypto';

import type { Identified } from '@/dev/seed/actions';
import { PRODUCTION_PREFIX } from '@/dev/server/names';
import { pack, PACKED_TYPE, unpack } from '@/domain/api/packedFiles';
import { PHOTO_LONG_EDGE, PHOTO_MAX_BYTES } from '@/domain/input/limits';
import { paths } from '@/domain/store/paths';
import { HOUR } from '@/domain/time';
import { UPLOAD_RATE } from '@/functions/src/modules/photos/storeUpload';
import { createFirestoreMediaStore } from '@/functions/src/platform/firestoreMediaStore';

import { addresses } from '../support/addresses';
import { greyJpeg } from '../support/jpeg';
import type { Live } from '../support/live';
import { mediaAs, newPhotoKey, RENDITION } from '../support/photos';
import { expect, test } from '../support/server';

const MISSING = { status: 404, code: 'photo-missing', message: 'That photo is no longer available.' };

const refusalIn = async (response: Response) => ({ status: response.status, ...(await response.json()) });

async function upload(live: Live, owner: Identified) {
  const key = newPhotoKey(owner);
  expect((await mediaAs(live, owner).put(key)).status).toBe(200);
  return key;
}

/** The names of those who get the photo. Everyone else must get what a missing photo gets. */
async function whoFetches(live: Live, key: string, people: Record<string, Identified>) {
  const served: string[] = [];
  for (const [name, person] of Object.entries(people)) {
    const response = await mediaAs(live, person).get(key);
    if (response.ok) served.push(name);
    else expect(await refusalIn(response), name).toEqual(MISSING);
  }
  return served;
}

test('the largest photo goes to the production store and comes back whole, for no cache to keep', async ({
  live,
}) => {
  const owner = await live.addMember();
  const media = mediaAs(live, owner, `${PRODUCTION_PREFIX}media`);
  const key = newPhotoKey(owner);
  const bytes = greyJpeg(1200, PHOTO_LONG_EDGE, PHOTO_MAX_BYTES);

  expect(await (await media.put(key, bytes)).json()).toEqual({ key, width: 1200, height: PHOTO_LONG_EDGE });
  expect((await media.put(key, bytes)).status).toBe(200);
  expect((await createFirestoreMediaStore(live.db).get(key))?.equals(bytes)).toBe(true);

  const response = await media.get(key);
  expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'private, no-store',
    'x-content-type-options': 'nosniff',
  });
});

test('a photo and its rendition go up in one request, and come back apart', async ({ live }) => {
  const owner = await live.addMember();
  const [media, key] = [mediaAs(live, owner), newPhotoKey(owner)];
  const bytesAt = async (path: string) => Buffer.from(await (await media.get(path)).arrayBuffer());

  expect((await media.send('PUT', key, pack([greyJpeg(), RENDITION]), PACKED_TYPE)).status).toBe(200);
  expect(await bytesAt(key)).toEqual(greyJpeg());
  expect(unpack(await bytesAt(`renditions?keys=${newPhotoKey(owner)},${key}`), 2)).toEqual([
    Buffer.alloc(0),
    RENDITION,
  ]);
});

test('a proof is served to whoever may see its commitment at that moment', async ({ live }) => {
  const people = {
    owner: await live.addMember(),
    peer: await live.addMember(),
    other: await live.addMember(),
  };
  const { owner, peer, other } = people;
  await live.makePeers(owner, peer);
  await live.command(other, 'requestPeer', { personId: owner.id });
  const key = await upload(live, owner);
  expect(await whoFetches(live, key, people)).toEqual(['owner']);

  const commitment = await live.addCommitment(owner);
  await live.complete(commitment, { photoKey: key });
  expect(await whoFetches(live, key, people)).toEqual(['owner', 'peer']);

  const privateKey = await upload(live, owner);
  await live.complete(await live.addCommitment(owner, { visibility: 'private' }), { photoKey: privateKey });
  expect(await whoFetches(live, privateKey, people)).toEqual(['owner']);

  await live.command(owner, 'removePeer', { personId: peer.id });
  expect(await whoFetches(live, key, people)).toEqual(['owner']);

  // As in the middle of a purge: the commitment has gone, and someone else has taken its id.
  await live.addCommitment(other, { id: commitment.id });
  expect(await whoFetches(live, key, people)).toEqual(['owner']);
});

test("a group's proof is served to its active members alone", async ({ live }) => {
  const people = { owner: await live.addMember(), peer: await live.addMember() };
  const { owner, peer } = people;
  const groupId = randomUUID();
  await live.makePeers(owner, peer);
  await live.command(owner, 'createGroup', { groupId, name: 'Runners', inviteeIds: [peer.id], rules: [] });
  const key = await upload(live, owner);
  await live.complete(await live.addCommitment(owner, { visibility: 'group', groupId }), { photoKey: key });
  expect(await whoFetches(live, key, people)).toEqual(['owner']);

  await live.command(peer, 'answerInvite', { groupId, accept: true });
  expect(await whoFetches(live, key, people)).toEqual(['owner', 'peer']);

  await live.command(owner, 'removeFromGroup', { groupId, personId: peer.id });
  expect(await whoFetches(live, key, people)).toEqual(['owner']);
});

test('an avatar is served to any active account, and to nobody without one', async ({ live }) => {
  const people = { owner: await live.addMember(), stranger: await live.addMember() };
  const key = await upload(live, people.owner);
  await live.command(people.owner, 'setAvatar', { photoKey: key });
  expect(await whoFetches(live, key, people)).toEqual(['owner', 'stranger']);

  await live.update(paths.access.doc(people.stranger.id), { active: false });
  for (const outsider of [people.stranger, await live.addNewcomer()]) {
    const media = mediaAs(live, outsider);
    expect(await refusalIn(await media.get(key))).toMatchObject({ status: 403, code: 'no-account' });
    expect(await refusalIn(await media.put(newPhotoKey(outsider)))).toMatchObject({ code: 'no-account' });
  }
  for (const Authorization of ['', 'Bearer', 'Bearer nonsense', await live.idTokenOf(people.owner)]) {
    const response = await fetch(`${addresses.functionsUrl}/media/${key}`, { headers: { Authorization } });
    expect(await refusalIn(response)).toMatchObject({ status: 401, code: 'unauthenticated' });
  }
});

test('a bad upload is refused with its cause, and nothing is kept', async ({ live }) => {
  const owner = await live.addMember();
  const media = mediaAs(live, owner);
  const key = newPhotoKey(owner);
  const files = {
    'no body': undefined,
    empty: Buffer.alloc(0),
    'a web page': Buffer.from('<!doctype html><p>Hello</p>'),
    'cut short': greyJpeg().subarray(0, -2),
    'too wide': greyJpeg(PHOTO_LONG_EDGE + 1, 30),
    'too tall': greyJpeg(40, PHOTO_LONG_EDGE + 1),
    'no height': greyJpeg(40, 0),
    'too heavy': greyJpeg(40, 30, PHOTO_MAX_BYTES + 1),
  };
  for (const [name, bytes] of Object.entries(files)) {
    expect(await refusalIn(await media.send('PUT', key, bytes)), name).toMatchObject({
      status: 400,
      code: 'photo-invalid',
    });
  }
  expect(await refusalIn(await media.get(key))).toEqual(MISSING);

  for (const badKey of ['', `${owner.id}_photo`, `${key}%2Fmore`, `${key}.jpg`]) {
    expect(await refusalIn(await media.put(badKey)), badKey).toMatchObject({
      status: 400,
      code: 'invalid-input',
    });
    expect(await refusalIn(await media.get(badKey)), badKey).toEqual(MISSING);
  }
  for (const id of ['someoneElse', `${owner.id}_more`]) {
    expect(await refusalIn(await media.put(newPhotoKey({ id })))).toMatchObject({
      status: 403,
      code: 'not-allowed',
    });
  }
  expect((await media.send('DELETE', key)).status).toBe(405);
});

test('uploads beyond the hourly limit are told to wait', async ({ live }) => {
  const owner = await live.addMember();
  const counter = { id: 'upload', calls: UPLOAD_RATE.calls - 1, resetsAt: live.now() + HOUR };
  await live.db.doc(`accounts/${owner.id}/rates/upload`).set(counter);

  await upload(live, owner);
  const response = await mediaAs(live, owner).put(newPhotoKey(owner));
  expect(await refusalIn(response)).toMatchObject({ status: 429, code: 'too-frequent' });
});

test("a browser's preflight for an upload passes without a token", async () => {
  const { status, headers } = await fetch(`${addresses.functionsUrl}/media/key`, {
    method: 'OPTIONS',
    headers: {
      Origin: addresses.webUrl,
      'Access-Control-Request-Method': 'PUT',
      'Access-Control-Request-Headers': 'authorization,content-type',
    },
  });
  expect(status).toBe(204);
  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': addresses.webUrl,
    'access-control-allow-methods': expect.stringContaining('PUT'),
    'access-control-allow-headers': 'authorization,content-type',
  });
});
