import { Platform, Share } from 'react-native';

import { SECOND } from '@/domain/time';

export const canShare = true;

/** Android answers before its sheet has come up. The caller's own dialog must last until the app is behind it. */
const TIME_TO_APPEAR = 3 * SECOND;

export async function shareLink(text: string, url: string) {
  await Share.share({ message: `${text} ${url}` });
  if (Platform.OS === 'android') await new Promise((resolve) => setTimeout(resolve, TIME_TO_APPEAR));
}
