import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';

import { withOwnDialog } from '@/shared/services/device/ownDialogs';
import { canShare, shareLink } from '@/shared/services/device/shareLink';

import { Button } from './Button';

type Props = {
  link: string;
  /** Goes before the link in a shared message. */
  words: string;
  report(message: string, tone: 'success' | 'error'): void;
};

/** For an invite link that the screen also shows as selectable text. */
export function ShareButtons({ link, words, report }: Props) {
  async function copy() {
    if (await setStringAsync(link)) report('Invite link copied.', 'success');
    else report('Copying didn’t work. Select the link instead.', 'error');
  }

  const share = () =>
    withOwnDialog(() => shareLink(words, link)).catch(() =>
      report('Sharing didn’t work. Copy the link instead.', 'error'),
    );

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant={canShare ? 'neutral' : 'primary'}
        icon="copy-outline"
        label="Copy link"
        onPress={copy}
        className="grow"
      />
      {canShare && <Button icon="share-outline" label="Share" onPress={share} className="grow" />}
    </View>
  );
}
