// Several pictures in one body of the media function, each after its length.

export const PACKED_TYPE = 'application/vnd.upheld.packed';

const LENGTH_BYTES = 4;

export function pack(files: Uint8Array[]) {
  const body = new Uint8Array(files.reduce((total, { length }) => total + LENGTH_BYTES + length, 0));
  let at = 0;
  for (const file of files) {
    new DataView(body.buffer).setUint32(at, file.length);
    body.set(file, at + LENGTH_BYTES);
    at += LENGTH_BYTES + file.length;
  }
  return body;
}

/** Where the body is cut short, so are the files. */
export function unpack<Body extends Uint8Array>(body: Body, count: number) {
  let at = 0;
  const take = (length: number) => body.subarray(at, (at += length)) as Body;
  return Array.from({ length: count }, () =>
    take(take(LENGTH_BYTES).reduce((sum, byte) => 256 * sum + byte, 0)),
  );
}
