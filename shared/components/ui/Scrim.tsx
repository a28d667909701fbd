import { View } from 'react-native';

import { useTapGuard } from './useTapGuard';

/** Dims what is behind a modal. It is no Pressable, which would take the modal's first focus on the web. */
export function Scrim({ onPress }: { onPress: () => void }) {
  const press = useTapGuard(onPress);
  return (
    <View
      aria-hidden
      className="absolute inset-0 bg-black/50"
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // Otherwise a browser sends the tap on, as a click, to whatever the modal was covering.
        event.preventDefault();
        press(event);
      }}
    />
  );
}
