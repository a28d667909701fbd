import { pack, unpack } from './packedFiles';

const FILES = [new Uint8Array(70_000).fill(7), new Uint8Array(), new Uint8Array([1, 2, 3])];

test('files come out as they were packed, empty ones too', () => {
  expect(unpack(pack(FILES), 3)).toEqual(FILES);
});

test('a body that is cut short gives short files, and no more than were asked for', () => {
  expect(unpack(pack(FILES).subarray(0, 10), 2).map(({ length }) => length)).toEqual([6, 0]);
});
