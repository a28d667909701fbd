import { pack, PACKED_TYPE, unpack } from '@/domain/api/packedFiles';
import { PHOTO_MAX_BYTES } from '@/domain/input/limits';
import { isRefusalCode, Refusal } from '@/domain/input/refusals';
import { MINUTE } from '@/domain/time';

import { isExpected, rejectAsUnanswered, RequestError, withTimeLimit } from '../failures';
import type { Client } from '../firebase/createClient';
import type { Bytes } from './photoFolder';

type Request = { method: string; headers: Record<string, string>; body?: Bytes; signal: AbortSignal };

type Reply = Pick<Response, 'ok' | 'status' | 'headers' | 'json' | 'arrayBuffer'>;

export type Fetch = (url: string, request: Request) => Promise<Reply>;

/** The media function's address, and the means to reach it as the member who is signed in. */
type MediaEndpoint = {
  url: string;
  fetch: Fetch;
  loadClient(): Promise<Client>;
};

async function failureOf(response: Reply) {
  const { code, message } = await response.json().catch(() => ({}));
  return isRefusalCode(code)
    ? new Refusal(code, message)
    : new RequestError(`The server answered with error ${response.status}.`);
}

async function request(
  { url, fetch, loadClient }: MediaEndpoint,
  key: string,
  signal: AbortSignal,
  photo?: Bytes,
  rendition?: Bytes,
) {
  const { auth } = await loadClient();
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user) throw new Error('Nobody is signed in.');
  const response = await fetch(`${url}/${key}`, {
    method: photo ? 'PUT' : 'GET',
    headers: {
      Authorization: `Bearer ${await user.getIdToken()}`,
      ...(photo && { 'Content-Type': rendition ? PACKED_TYPE : 'image/jpeg' }),
    },
    body: photo && rendition ? pack([photo, rendition]) : photo,
    signal,
  });
  if (!response.ok) throw await failureOf(response);
  if (Number(response.headers.get('Content-Length')) > PHOTO_MAX_BYTES) {
    throw new RequestError('The reply is too large for a photo.');
  }
  return new Uint8Array(await response.arrayBuffer());
}

/**
 * Uploads the photo, or downloads it if none is given. A transfer that runs out of time is stopped,
 * or it would share a slow line with its own retry.
 */
export function transferPhoto(endpoint: MediaEndpoint, key: string, photo?: Bytes, rendition?: Bytes) {
  const stopper = new AbortController();
  const transfer = request(endpoint, key, stopper.signal, photo, rendition);
  return withTimeLimit(transfer, 2 * MINUTE).catch((error: unknown) => {
    stopper.abort();
    return isExpected(error) ? Promise.reject(error) : rejectAsUnanswered(error);
  });
}

/** Empty for each photo of which the server gives no rendition. */
export const downloadRenditions = async (endpoint: MediaEndpoint, keys: string[]) =>
  unpack(await transferPhoto(endpoint, `renditions?keys=${keys.join()}`), keys.length);
