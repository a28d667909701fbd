import Constants from 'expo-constants';
import { router } from 'expo-router';
import { View } from 'react-native';

import { PublicLinks } from '@/features/legal';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { Page } from '@/shared/components/ui/Page';
import { Row } from '@/shared/components/ui/Row';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Text } from '@/shared/components/ui/Text';
import { useMember } from '@/shared/hooks/useMember';
import { useWaitingActions } from '@/shared/hooks/useQueue';
import { signOut } from '@/shared/session/signIn';
import { chooseAppearance, useAppearanceChoice } from '@/shared/theme/appearance';
import { plural } from '@/shared/utils/format/words';

import { useZoneSwitch } from '../hooks/useZoneSwitch';
import { ChoiceRow } from './ChoiceRow';
import { ExportRow } from './ExportRow';
import { PreferenceRow } from './PreferenceRow';
import { ReminderSection } from './ReminderSection';
import { ZonePickerRow } from './ZonePickerRow';

const askAboutWaiting = (count: number) =>
  askToConfirm({
    title: `${plural(count, 'action')} still waiting to sync`,
    message:
      'What is waiting stays on this device, and is sent when you next sign in here. A completion keeps its time only if it syncs within 24 hours.',
    confirmLabel: 'Sign out',
    cancelLabel: 'Stay signed in',
    destructive: true,
  });

function useSignOut() {
  const waiting = useWaitingActions().length;
  return async () => {
    if (waiting === 0 || (await askAboutWaiting(waiting))) await signOut();
  };
}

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
  const { access, profile } = useMember();
  const signOut = useSignOut();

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

      <SectionHeading title="Account" detail={`@${profile.handle}`} />
      <RowGroup>
        <ExportRow />
        <Row icon="log-out-outline" title="Sign out" chevron={false} onPress={signOut} />
        <Row
          icon="trash-outline"
          tone="failed"
          title="Delete my account"
          onPress={() => router.navigate('/settings/delete')}
        />
      </RowGroup>

      <View>
        <PublicLinks />
        <Text variant="caption" tone="quiet" className="text-center">
          Upheld {Constants.expoConfig?.version}
        </Text>
      </View>
    </Page>
  );
}
