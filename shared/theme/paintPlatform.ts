import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { AppearanceChoice } from './appearance';
import { PALETTES, type Scheme } from './tokens';

/** Brings along what the system draws: the keyboard, alerts, pickers and the window behind the app. */
export function paintPlatform(scheme: Scheme, choice: AppearanceChoice) {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(PALETTES[scheme].page);
}
