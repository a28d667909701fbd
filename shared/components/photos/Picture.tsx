import { StyleSheet } from 'react-native';

import { useImageLibrary } from './useImageLibrary';

type Props = { uri: string; label?: string; fit?: 'cover' | 'contain'; onError?(): void };

/** A picture on this device, filling its parent. */
export function Picture({ uri, label = '', fit = 'cover', onError }: Props) {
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
}
