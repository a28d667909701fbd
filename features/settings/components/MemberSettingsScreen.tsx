import Constants from 'expo-constants';
import { router } from 'expo-router';
import { View } from 'react-native';

import { useSignOut } from '@/features/auth/hooks/useSignOut';
import { ExportRow } from '@/features/export/components/ExportRow';
import { PublicLinks } from '@/features/legal/components/PublicLinks';
import { Page } from '@/shared/components/ui/Page';
import { Row } from '@/shared/components/ui/Row';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Text } from '@/shared/components/ui/Text';
import { useMember } from '@/shared/session/MemberProvider';

import { GeneralSection } from './GeneralSection';
import { PreferenceRow } from './PreferenceRow';
import { ReminderSection } from './ReminderSection';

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
