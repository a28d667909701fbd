import { Platform } from 'react-native';

import { SECOND } from '@/domain/time';

// Work that downloads more of the app would hold up the first screen of a web visit.
function waitOnWeb(time: number) {
  let wait: Promise<unknown> | undefined;
  return async () => {
    if (Platform.OS === 'web') await (wait ??= new Promise((resolve) => setTimeout(resolve, time)));
  };
}

/** For what is needed next. A browser paints a long first render before it runs a timer. */
export const afterFirstFrame = waitOnWeb(50);

/** For what can wait. */
export const afterLaunch = waitOnWeb(4 * SECOND);
