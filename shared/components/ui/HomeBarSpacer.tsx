import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardOpen } from './useKeyboardOpen';

/** Room for the home bar, except while the keyboard covers it. */
export function HomeBarSpacer() {
  const { bottom } = useSafeAreaInsets();
  return <View style={{ height: useKeyboardOpen() ? 0 : bottom }} />;
}
