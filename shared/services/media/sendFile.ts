import { File } from 'expo-file-system';

import type { Fetch } from './transferPhoto';

/** Sends a request with a local file as its body. On iOS it goes on while the app is suspended. */
export const sendFile =
  (localUri: string): Fetch =>
  async (url, { headers, signal }) => {
    const options = { httpMethod: 'PUT', sessionType: 'background', headers, signal } as const;
    const { status, body } = await new File(localUri).upload(url, options);
    return {
      status,
      ok: status === 200,
      headers: new Headers(),
      json: async () => JSON.parse(body),
      arrayBuffer: async () => new ArrayBuffer(0),
    };
  };
