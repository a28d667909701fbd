import { File } from 'expo-file-system';

import { newId } from '@/shared/utils/newId';

import { copiesFolder } from './photoCopies';
import type { Fetch } from './transferPhoto';

/** Sends a request's body from a file, so that on iOS it goes on while the app is suspended. */
export const sendFile: Fetch = async (url, { headers, signal, body: bytes }) => {
  // Among the copies, a file that a killed app leaves behind is cleared away with them.
  const [folder, name] = [copiesFolder(), newId()];
  await folder.put(name, bytes!);
  try {
    const options = { httpMethod: 'PUT', sessionType: 'background', headers, signal } as const;
    const { status, body } = await new File((await folder.uriOf(name))!).upload(url, options);
    return {
      status,
      ok: status === 200,
      headers: new Headers(),
      json: async () => JSON.parse(body),
      arrayBuffer: async () => new ArrayBuffer(0),
    };
  } finally {
    await folder.remove([name]);
  }
};
