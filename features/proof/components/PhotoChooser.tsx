import { showToast } from '@/shared/components/feedback/toast';
import { ActionMenu, type MenuAction } from '@/shared/components/ui/ActionMenu';

import { usePhotoIntake } from '../hooks/usePhotoIntake';
import type { LocalPhoto } from '@/shared/services/media/deviceImages';
import { CameraModal } from './CameraModal';

type Props = {
  visible: boolean;
  onClose(): void;
  onChosen(photo: LocalPhoto): void;
  /** Cuts out the middle of the picture, at an avatar's size. */
  square?: boolean;
  onRemove?(): void;
};

/** A sheet that offers the camera or the library. It closes before the photo is chosen, so keep it mounted. */
export function PhotoChooser({ visible, onClose, onChosen, square, onRemove }: Props) {
  const { camera, cameraDenied, libraryDenied, openCamera, openLibrary } = usePhotoIntake({
    square,
    onPhoto: onChosen,
    onProblem: (message) => showToast(message, 'error'),
  });

  const actions: MenuAction[] = [
    { label: cameraDenied ? 'Allow camera' : 'Take photo', icon: 'camera-outline', onPress: openCamera },
  ];
  if (!libraryDenied)
    actions.push({ label: 'Choose from library', icon: 'images-outline', onPress: openLibrary });
  if (onRemove)
    actions.push({ label: 'Remove photo', icon: 'trash-outline', onPress: onRemove, destructive: true });

  return (
    <>
      <ActionMenu visible={visible} title="Your photo" actions={actions} onClose={onClose} />
      <CameraModal {...camera} />
    </>
  );
}
