import Constants from 'expo-constants';
import { router } from 'expo-router';
import { View } from 'react-native';

import { PublicLinks } from '@/features/legal';
import { Page } from '@/shared/components/ui/Page';
import { Row } from '@/shared/components/ui/Row';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Text } from '@/shared/components/ui/Text';
import { useMember } from '@/shared/hooks/useMember';
import { chooseAppearance, useAppearanceChoice } from '@/shared/theme/appearance';

import { useZoneSwitch } from '../hooks/useZoneSwitch';
import { AccountSection } from './AccountSection';
import { ChoiceRow } from './ChoiceRow';
import { PreferenceRow } from './PreferenceRow';
import { ReminderSection } from './ReminderSection';
import { ZonePickerRow } from './ZonePickerRow';

const APPEARANCES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

function GeneralSection() {
  const { zone } = useMember();
  const { switchTo, switching } = useZoneSwitch();
  const appearance = useAppearanceChoice();

  return (
    <>
      <SectionHeading title="General" />
      <RowGroup>
        <ZonePickerRow value={zone} busy={switching} onChange={switchTo} />
        <ChoiceRow
          icon="contrast-outline"
          label="Appearance"
          subtitle="On this device"
          options={APPEARANCES}
          value={appearance}
          onChange={chooseAppearance}
        />
        <PreferenceRow name="haptics" icon="pulse-outline" title="Haptics" subtitle="Feel each completion" />
      </RowGroup>
    </>
  );
}

export function MemberSettingsScreen() {
  const { access } = useMember();

  return (
    <Page title="Settings">
      <ReminderSection />
      <GeneralSection />

      <SectionHeading title="People" />
      <RowGroup>
        <PreferenceRow
          name="nudgesOn"
          icon="hand-right-outline"
          title="Nudges"
          subtitle="Let peers nudge you"
        />
        <Row
          icon="ban-outline"
          title="Blocked people"
          value={String(access.blockedIds.length || 'None')}
          onPress={() => router.navigate('/settings/blocked')}
        />
      </RowGroup>

      <AccountSection />

      <View>
        <PublicLinks />
        <Text variant="caption" tone="quiet" className="text-center">
          Upheld {Constants.expoConfig?.version}
        </Text>
      </View>
    </Page>
  );
}
