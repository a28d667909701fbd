import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { inviteLink } from '@/domain/social/inviteLinks';
import { showToast } from '@/shared/components/feedback/toast';
import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { Card } from '@/shared/components/ui/Card';
import { ShareButtons } from '@/shared/components/ui/ShareButtons';
import { Text } from '@/shared/components/ui/Text';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf } from '@/shared/hooks/usePeople';
import { services } from '@/shared/services/registry';
import { PALETTES } from '@/shared/theme/tokens';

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
          {nameOf(profile)}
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

export const OwnLinkButtons = () => (
  <ShareButtons link={useOwnLink()} words="Hold me to my word on Upheld." report={showToast} />
);
