import { randomBytes } from 'node:crypto';

const word = (value: number) => [value >> 8, value & 0xff];

export const jpegSegment = (marker: number, body: ArrayLike<number>) =>
  Buffer.concat([Buffer.from([0xff, marker, ...word(body.length + 2)]), Buffer.from(body)]);

/** A grey picture that any decoder draws. With `byteLength` it is filled up to that length with noise. */
export function greyJpeg(width = 40, height = 30, byteLength?: number) {
  // Each table has one code of one bit, so each block of 8 by 8 pixels takes two bits.
  const huffmanTable = (id: number) => jpegSegment(0xc4, [id, 1, ...Buffer.alloc(16)]);
  const picture = Buffer.concat([
    Buffer.from([0xff, 0xd8]),
    jpegSegment(0xdb, [0, ...Buffer.alloc(64, 1)]),
    jpegSegment(0xc0, [8, ...word(height), ...word(width), 1, 1, 0x11, 0]),
    huffmanTable(0x00),
    huffmanTable(0x10),
    jpegSegment(0xda, [1, 1, 0, 0, 63, 0]),
    Buffer.alloc(Math.ceil((Math.ceil(width / 8) * Math.ceil(height / 8)) / 4)),
    Buffer.from([0xff, 0xd9]),
  ]);
  return byteLength ? Buffer.concat([picture, randomBytes(byteLength - picture.length)]) : picture;
}
