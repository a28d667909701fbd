import { useState } from 'react';

import type { Photo } from '@/domain/photo';
import { frameRatio } from '@/domain/photoSize';
import { Icon } from '@/shared/components/ui/Icon';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useOnline } from '@/shared/device/connection';
import { Picture } from '@/shared/media/Picture';
import { usePhotoSource } from '@/shared/media/usePhotoSource';

import { PhotoViewer } from './PhotoViewer';

type Props = { photo: Photo; label: string; thumbnail?: boolean };

function NotLoaded({ thumbnail }: { thumbnail: boolean }) {
  const online = useOnline();
  const icon = online ? 'refresh' : 'cloud-offline-outline';
  if (thumbnail) return <Icon name={icon} tone="quiet" />;
  return (
    <>
      <Icon name={icon} size={28} tone="quiet" />
      <Text variant="caption" tone="quiet" className="px-6 pt-2 text-center">
        {online ? 'This photo didn’t load. Tap to try again.' : 'This photo will load when you reconnect.'}
      </Text>
    </>
  );
}

/** A stored photo. It holds its place from the start, and opens full screen. */
export function ProofPhoto({ photo, label, thumbnail = false }: Props) {
  const { uri, failed, retry, onError } = usePhotoSource(photo.key);
  const [openKey, setOpenKey] = useState<string | null>(null);
  // A list has handed this row to another photo, perhaps because the first may no longer be seen.
  if (openKey !== null && openKey !== photo.key) setOpenKey(null);

  return (
    <>
      <Tappable
        aria-label={failed ? `${label} didn’t load. Try again` : label}
        aria-busy={!uri && !failed}
        onPress={failed ? retry : () => setOpenKey(photo.key)}
        className={`w-full items-center justify-center overflow-hidden bg-quiet-tint ${thumbnail ? 'rounded-xl' : 'rounded-2xl'}`}
        style={{ aspectRatio: thumbnail ? 1 : frameRatio(photo) }}
      >
        {failed ? <NotLoaded thumbnail={thumbnail} /> : <Icon name="image-outline" tone="edge" />}
        {uri && <Picture uri={uri} label={label} onError={onError} />}
      </Tappable>
      {openKey && <PhotoViewer photoKey={openKey} label={label} onClose={() => setOpenKey(null)} />}
    </>
  );
}
