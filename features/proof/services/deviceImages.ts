import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { avatarCut, type Size, storedSize } from '@/domain/commitments/photoSize';
import { PHOTO_MAX_BYTES } from '@/domain/input/limits';
import { withOwnDialog } from '@/shared/services/device/ownDialogs';
import { dropWorkingCopy, readBytes } from '@/shared/services/media/photoFolder';

// Only `import()` reaches this module, which keeps its libraries out of the first download.

export type LocalPhoto = Size & { uri: string };

const QUALITIES = [0.8, 0.6, 0.3];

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

async function saveWithinLimit(image: ImageRef): Promise<LocalPhoto> {
  for (const compress of QUALITIES) {
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    if ((await readBytes(uri)).length <= PHOTO_MAX_BYTES) return { uri, width, height };
    dropWorkingCopy(uri);
  }
  throw new Error('The picture is too large at any quality.');
}

/** Makes a new JPEG from a picture's pixels alone, so its location and other metadata stay behind. */
export async function reencode(uri: string, { square }: { square: boolean }): Promise<LocalPhoto> {
  const editing = ImageManipulator.manipulate(uri);
  const bitmaps: { release(): void }[] = [editing];
  try {
    // Only the decoded picture is sure to be upright, so that is what gets measured.
    const upright = await editing.renderAsync();
    bitmaps.push(upright);
    const { crop, size } = square ? avatarCut(upright) : { crop: null, size: storedSize(upright) };
    if (crop) editing.crop(crop);
    editing.resize(size);
    // A browser would turn what is transparent black, and dark lines would vanish in it.
    if (Platform.OS === 'web') editing.extent({ ...size, backgroundColor: 'white' });
    const fitted = await editing.renderAsync();
    bitmaps.push(fitted);
    return await saveWithinLimit(fitted);
  } finally {
    bitmaps.forEach((bitmap) => bitmap.release());
    dropWorkingCopy(uri);
  }
}
