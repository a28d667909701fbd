import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { inviteLink } from '@/domain/social/inviteLinks';
import { showToast } from '@/shared/components/feedback/toast';
import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';
import { useMember } from '@/shared/hooks/useMember';
import { withOwnDialog } from '@/shared/services/device/ownDialogs';
import { services } from '@/shared/services/registry';
import { PALETTES } from '@/shared/theme/tokens';

import { canShare, shareLink } from '../services/shareLink';

// Not every camera reads a light code on a dark ground, so it is the same in both themes.
const { ink, card } = PALETTES.light;

const useOwnLink = () => inviteLink(services().webUrl, useMember().profile.handle);

export function OwnCode() {
  const { profile } = useMember();
  const link = useOwnLink();

  return (
    <Card className="items-center gap-4 py-6">
      <View className="max-w-full items-center">
        <PersonAvatar person={profile} size="lg" className="mb-2" />
        <Text variant="heading" className="max-w-full text-center">
          {profile.displayName}
        </Text>
        <Text tone="quiet" className="max-w-full text-center">{`@${profile.handle}`}</Text>
      </View>
      <View
        accessible
        role="img"
        aria-label="Your QR code"
        className="rounded-card border border-line p-5"
        style={{ backgroundColor: card }}
      >
        <QRCode value={link} size={208} color={ink} backgroundColor={card} />
      </View>
      <View className="w-full gap-1">
        <Text variant="label" className="text-center">
          Friends scan this with any camera
        </Text>
        <Text variant="caption" tone="quiet" selectable className="text-center">
          {link}
        </Text>
      </View>
    </Card>
  );
}

export function OwnLinkButtons() {
  const link = useOwnLink();

  async function copy() {
    if (await setStringAsync(link)) showToast('Invite link copied.', 'success');
    else showToast('Copying didn’t work. Select the link under your code instead.', 'error');
  }

  const share = () =>
    withOwnDialog(() => shareLink('Hold me to my word on Upheld.', link)).catch(() =>
      showToast('Sharing didn’t work. Copy the link instead.', 'error'),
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
