import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import {
  avatarCut,
  RENDITION_QUALITIES,
  type RenditionKind,
  renditionSize,
  type Size,
  storedSize,
} from '@/domain/commitments/photoSize';
import { PHOTO_MAX_BYTES, RENDITION_MAX_BYTES } from '@/domain/input/limits';

import { withOwnDialog } from '../device/ownDialogs';
import { dropWorkingCopy, readBytes } from './photoFolder';

// Only `import()` reaches this module, which keeps its libraries out of the first download.

export type LocalPhoto = Size & { uri: string };

const QUALITIES = [0.8, 0.6, 0.3];

type Encoding = { qualities: number[]; maxBytes: number };

type Cut = (upright: Size) => { crop?: ReturnType<typeof avatarCut>['crop']; size: Size };

/** The system's picker needs no permission, so the app never asks for this one. It only heeds a refusal. */
export const libraryPermission = () => getMediaLibraryPermissionsAsync();

export async function pickFromLibrary() {
  const { assets } = await withOwnDialog(() => launchImageLibraryAsync({ mediaTypes: 'images' }));
  return assets?.[0]?.uri;
}

/** What was picked after Android had ended the app. It is handed over once. */
export async function collectPick() {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? result.assets?.[0]?.uri : undefined;
}

async function saveWithinLimit(image: ImageRef, { qualities, maxBytes }: Encoding): Promise<LocalPhoto> {
  for (const compress of qualities) {
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    if ((await readBytes(uri)).length <= maxBytes) return { uri, width, height };
    dropWorkingCopy(uri);
  }
  throw new Error('The picture is too large at any quality.');
}

/** Makes a new JPEG from a picture's pixels alone, so its location and other metadata stay behind. */
async function redraw(uri: string, cut: Cut, encoding: Encoding): Promise<LocalPhoto> {
  const editing = ImageManipulator.manipulate(uri);
  const bitmaps: { release(): void }[] = [editing];
  try {
    // Only the decoded picture is sure to be upright, so that is what gets measured.
    const upright = await editing.renderAsync();
    bitmaps.push(upright);
    const { crop, size } = cut(upright);
    if (crop) editing.crop(crop);
    editing.resize(size);
    // A browser would turn what is transparent black, and dark lines would vanish in it.
    if (Platform.OS === 'web') editing.extent({ ...size, backgroundColor: 'white' });
    const fitted = await editing.renderAsync();
    bitmaps.push(fitted);
    return await saveWithinLimit(fitted, encoding);
  } finally {
    bitmaps.forEach((bitmap) => bitmap.release());
  }
}

/** The photo that is stored for a picture from the camera or the library. */
export function reencode(uri: string, { square }: { square: boolean }) {
  const cut: Cut = square ? avatarCut : (upright) => ({ size: storedSize(upright) });
  return redraw(uri, cut, { qualities: QUALITIES, maxBytes: PHOTO_MAX_BYTES }).finally(() =>
    dropWorkingCopy(uri),
  );
}

export async function makeRendition(photoUri: string, kind: RenditionKind) {
  const encoding = { qualities: RENDITION_QUALITIES, maxBytes: RENDITION_MAX_BYTES[kind] };
  const { uri } = await redraw(photoUri, (upright) => ({ size: renditionSize(upright, kind) }), encoding);
  return readBytes(uri).finally(() => dropWorkingCopy(uri));
}
