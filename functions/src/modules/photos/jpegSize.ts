import type { Size } from '@/domain/commitments/photoSize';

const START_OF_IMAGE = Buffer.from([0xff, 0xd8]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
/** Baseline, extended and progressive: the kinds of frame that every phone and browser draws. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
/** A frame header's marker, length, precision, height and width. */
const FRAME_BYTES = 9;

/** The size that a JPEG's header declares. Null for any other file, and for a JPEG that is cut short. */
export function jpegSize(bytes: Buffer): Size | null {
  if (!bytes.subarray(0, START_OF_IMAGE.length).equals(START_OF_IMAGE)) return null;

  let size: Size | null = null;
  let at = START_OF_IMAGE.length;
  while (at + FRAME_BYTES <= bytes.length && bytes[at] === MARKER_PREFIX) {
    const marker = bytes.readUInt8(at + 1);
    if (marker === START_OF_SCAN) return bytes.includes(END_OF_IMAGE, at) ? size : null;
    if (FRAME_MARKERS.includes(marker)) {
      if (size) return null;
      size = { height: bytes.readUInt16BE(at + 5), width: bytes.readUInt16BE(at + 7) };
    }
    // A marker may be padded with further prefixes.
    at += marker === MARKER_PREFIX ? 1 : 2 + bytes.readUInt16BE(at + 2);
  }
  return null;
}
