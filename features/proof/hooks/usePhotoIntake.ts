import { useState } from 'react';

import type { LocalPhoto } from '../services/deviceImages';
import { type CameraLibrary, loadCamera, loadImages } from '../services/loadLibraries';
import { usePhotoAccess } from './usePhotoAccess';

const UNREADABLE = 'That picture couldn’t be read. Try another one, such as a JPEG or PNG.';
const CAMERA_OFF = 'Camera access is off. Allow it in your settings to take a photo.';
const NOT_LOADED = 'That didn’t open. Check your connection and try again.';

type Options = { square?: boolean; onPhoto(photo: LocalPhoto): void; onProblem(message: string): void };

/** Gets a photo from the camera or the library, ready to upload. Its user draws the `CameraModal`. */
export function usePhotoIntake({ square = false, onPhoto, onProblem }: Options) {
  const { askForCamera, ...denials } = usePhotoAccess();
  const [cameraLibrary, setCameraLibrary] = useState<CameraLibrary | null>(null);
  const [busy, setBusy] = useState(false);

  async function takeIn(shot?: string) {
    const images = await loadImages().catch(() => null);
    if (!images) return onProblem(NOT_LOADED);
    try {
      const uri = shot ?? (await images.pickFromLibrary());
      if (!uri) return;
      setBusy(true);
      onPhoto(await images.reencode(uri, { square }));
    } catch {
      onProblem(UNREADABLE);
    }
    setBusy(false);
  }

  async function openCamera() {
    try {
      const answer = await askForCamera();
      if (answer?.granted) setCameraLibrary(await loadCamera());
      else if (answer) onProblem(CAMERA_OFF);
    } catch {
      onProblem(NOT_LOADED);
    }
  }

  const closeCamera = () => setCameraLibrary(null);

  return {
    ...denials,
    busy,
    openCamera,
    openLibrary: () => takeIn(),
    camera: {
      library: cameraLibrary,
      square,
      onClose: closeCamera,
      onShot(uri: string) {
        closeCamera();
        void takeIn(uri);
      },
    },
  };
}
