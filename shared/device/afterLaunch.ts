import { Platform } from 'react-native';

import { SECOND } from '@/domain/time';

/** For work that downloads more of the app, and so would hold up the first screen of a web visit. */
export function afterLaunch(task: () => void) {
  if (Platform.OS === 'web') setTimeout(task, 4 * SECOND);
  else task();
}
