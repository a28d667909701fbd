import { router } from 'expo-router';
import { View } from 'react-native';

import { weekdayOf } from '@/domain/time';
import { ActivityBell } from '@/features/activity';
import { UndoBar } from '@/features/commitments';
import { ZoneSwitchOffer } from '@/features/settings';
import { FlameButton, StreakAtStakeCallout } from '@/features/streak';
import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { AfterPaint } from '@/shared/components/ui/AfterPaint';
import { Button } from '@/shared/components/ui/Button';
import { Icon } from '@/shared/components/ui/Icon';
import { Page } from '@/shared/components/ui/Page';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useMember } from '@/shared/hooks/useMember';
import { formatDayOfMonth } from '@/shared/utils/format/dates';
import { shortWeekdayName } from '@/shared/utils/format/weekdays';

import { Agenda } from './Agenda';

function HeaderButtons() {
  const { profile } = useMember();
  return (
    <>
      <FlameButton />
      <ActivityBell />
      <Tappable aria-label="Profile" onPress={() => router.navigate('/profile')} className="rounded-full">
        <PersonAvatar person={profile} />
      </Tappable>
    </>
  );
}

const FooterButtons = () => (
  <View className="flex-row gap-2">
    <Button
      label="New commitment"
      icon="add"
      onPress={() => router.navigate('/commitments/new')}
      className="flex-1"
    />
    <Tappable
      onPress={() => router.navigate('/focus')}
      className="min-w-[68px] items-center justify-center rounded-2xl border border-calm/20 bg-calm-tint px-3 py-1"
    >
      <Icon name="timer-outline" tone="calm" />
      <Text variant="fine" tone="calm" maxFontSizeMultiplier={1.3}>
        Focus
      </Text>
    </Tappable>
  </View>
);

export function HomeScreen() {
  const { today } = useMember();
  return (
    <Page
      title="Today"
      subtitle={`${shortWeekdayName(weekdayOf(today))} ${formatDayOfMonth(today)}`}
      header="tab"
      actions={<HeaderButtons />}
      footer={
        <>
          <UndoBar />
          <FooterButtons />
        </>
      }
    >
      <AfterPaint>
        <ZoneSwitchOffer />
      </AfterPaint>
      <StreakAtStakeCallout />
      <Agenda />
    </Page>
  );
}
