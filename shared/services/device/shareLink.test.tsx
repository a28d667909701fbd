import { Platform, Share } from 'react-native';

import { SECOND } from '@/domain/time';

import { ownDialogIsOpen, withOwnDialog } from './ownDialogs';
import { shareLink } from './shareLink';

test("Android's share sheet still counts as the app's own dialog when it comes up, and not for long after", async () => {
  jest.useFakeTimers();
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  void withOwnDialog(() => shareLink('Join me', 'https://upheld.example.com/invite/ann'));
  await jest.advanceTimersByTimeAsync(SECOND);
  expect(ownDialogIsOpen()).toBe(Platform.OS === 'android');
  await jest.advanceTimersByTimeAsync(5 * SECOND);
  expect(ownDialogIsOpen()).toBe(false);
});
