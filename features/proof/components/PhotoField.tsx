import { View } from 'react-native';

import { frameRatio } from '@/domain/commitments/photoSize';
import { Picture } from '@/shared/components/photos/Picture';
import { Button } from '@/shared/components/ui/Button';
import { Field } from '@/shared/components/ui/Field';
import type { IconName } from '@/shared/components/ui/Icon';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Spinner } from '@/shared/components/ui/Spinner';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';

import type { PhotoDraft } from '../hooks/usePhotoDraft';
import type { LocalPhoto } from '@/shared/services/media/deviceImages';
import { CameraModal } from './CameraModal';
import { OverlayButton } from './FullScreenModal';

type Props = { draft: PhotoDraft };

const TILE =
  'min-h-[104px] flex-1 items-center justify-center gap-2 rounded-2xl border border-dashed border-edge bg-card p-3';

function SourceTile({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Tappable onPress={onPress} className={TILE}>
      <IconTile icon={icon} size={40} />
      <Text variant="label" className="text-center">
        {label}
      </Text>
    </Tappable>
  );
}

function Sources({ draft: { busy, cameraDenied, libraryDenied, openCamera, openLibrary } }: Props) {
  return (
    <View className="flex-row gap-3">
      {busy ? (
        <View role="status" className={TILE}>
          <Spinner />
          <Text variant="label" tone="quiet">
            Preparing your photo…
          </Text>
        </View>
      ) : (
        <>
          {!cameraDenied && <SourceTile icon="camera-outline" label="Take photo" onPress={openCamera} />}
          {!libraryDenied && <SourceTile icon="images-outline" label="From library" onPress={openLibrary} />}
        </>
      )}
    </View>
  );
}

function Preview({ draft, photo }: Props & { photo: LocalPhoto }) {
  const look = { compact: true, variant: 'neutral', className: 'flex-1' } as const;
  return (
    <>
      <View
        className="w-full overflow-hidden rounded-2xl bg-quiet-tint"
        style={{ aspectRatio: Math.max(4 / 3, frameRatio(photo)) }}
      >
        {/* All of it shows, since all of it will be shared. */}
        <Picture uri={photo.uri} label="Your photo" fit="contain" />
        <OverlayButton
          icon="trash-outline"
          label="Remove photo"
          onPress={draft.remove}
          className="absolute right-2 top-2"
        />
      </View>
      <View className="flex-row gap-2">
        {!draft.cameraDenied && (
          <Button {...look} icon="camera-outline" label="Retake" onPress={draft.openCamera} />
        )}
        {!draft.libraryDenied && (
          <Button {...look} icon="images-outline" label="Replace" onPress={draft.openLibrary} />
        )}
      </View>
    </>
  );
}

/** It is hidden when the system refuses both the camera and the library. */
export function PhotoField({ draft }: Props) {
  const { photo, busy, problem, cameraDenied, libraryDenied } = draft;
  if (cameraDenied && libraryDenied && !photo) return null;

  return (
    <Field label="Photo" error={problem}>
      {photo && !busy ? <Preview draft={draft} photo={photo} /> : <Sources draft={draft} />}
      {cameraDenied && !photo && (
        <Button
          compact
          variant="quiet"
          icon="camera-outline"
          label="Allow camera"
          onPress={draft.openCamera}
        />
      )}
      <CameraModal {...draft.camera} />
    </Field>
  );
}
