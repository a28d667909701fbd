import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useSteadyHandler } from '../ui/useSteadyHandler';
import { useImageLibrary } from './useImageLibrary';

type Props = { uri: string; label?: string; fit?: 'cover' | 'contain'; onError?(): void };

/** On the web, expo-image makes the browser lay the page out each time that it redraws. */
const StillImage = memo(function StillImage({ uri, label = '', fit = 'cover', onError }: Props) {
  const library = useImageLibrary();
  if (!library) return null;
  return (
    <library.Image
      // A recycled row must not show the last row's picture, even for a frame.
      key={uri}
      source={{ uri }}
      accessibilityLabel={label}
      accessible={label !== ''}
      contentFit={fit}
      // A copy on disk would outlast signing out, and the loss of a peer.
      cachePolicy="memory"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
});

/** A picture on this device, filling its parent. */
export function Picture({ onError, ...image }: Props) {
  return <StillImage {...image} onError={useSteadyHandler(() => onError?.())} />;
}
