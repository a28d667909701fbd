import fc from 'fast-check';

import { greyJpeg, jpegSegment } from '@/tests/support/jpeg';

import { jpegSize } from './jpegSize';

const SIZE = { width: 300, height: 200 };
const photo = greyJpeg(SIZE.width, SIZE.height);

const withFirst = (inserted: Buffer) => Buffer.concat([photo.subarray(0, 2), inserted, photo.subarray(2)]);

const withByte = (index: number, value: number) => Buffer.from(photo).fill(value, index, index + 1);

const withFrameMarker = (marker: number) => withByte(photo.indexOf(Buffer.from([0xff, 0xc0])) + 1, marker);

test('reads the size of a baseline, a progressive and a padded JPEG', () => {
  expect(jpegSize(photo)).toEqual(SIZE);
  expect(jpegSize(withFrameMarker(0xc2))).toEqual(SIZE);
  expect(jpegSize(withFirst(Buffer.from([0xff, 0xff])))).toEqual(SIZE);
});

test("does not take an embedded thumbnail's size for the photo's", () => {
  expect(jpegSize(withFirst(jpegSegment(0xe1, greyJpeg(8, 8))))).toEqual(SIZE);
});

test('refuses a JPEG that declares two sizes, or is of a kind that phones do not draw', () => {
  expect(jpegSize(withFirst(jpegSegment(0xc0, [8, 0xff, 0xff, 0xff, 0xff, 1, 1, 0x11, 0])))).toBeNull();
  expect(jpegSize(withFrameMarker(0xc3))).toBeNull();
});

test('refuses a JPEG that is cut short anywhere', () => {
  for (let length = 0; length < photo.length; length++) {
    expect(jpegSize(photo.subarray(0, length))).toBeNull();
  }
});

test('never throws on a damaged header', () => {
  fc.assert(
    fc.property(fc.nat(140), fc.nat(255), fc.nat(photo.length), (index, value, length) => {
      expect(() => jpegSize(withByte(index, value).subarray(0, length))).not.toThrow();
    }),
    { seed: 1, numRuns: 1000 },
  );
});
