import { View } from 'react-native';

import { Wordmark } from './Wordmark';

/** Holds the window until the first screen is known. */
export function LaunchScreen() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className="flex-1 items-center justify-center bg-page"
    >
      <Wordmark />
    </View>
  );
}
