import { Stack } from 'expo-router';
import { type ComponentProps, memo, type ReactNode, useEffect } from 'react';

import { UndoHost } from '@/features/commitments';
import { FocusHost } from '@/features/focus';
import { SyncBanner } from '@/features/pending';
import { useReturnFromPicker } from '@/features/proof';
import { RemindersHost } from '@/features/reminders';
import { MilestoneHost } from '@/features/streak';
import { useImageLibrary } from '@/shared/components/photos/useImageLibrary';
import { AfterPaint } from '@/shared/components/ui/AfterPaint';
import { GroupsProvider } from '@/shared/hooks/useGroups';
import { MemberProvider, useMember } from '@/shared/hooks/useMember';
import { OwnCommitmentsProvider } from '@/shared/hooks/useOwnCommitments';
import { SyncTroubleProvider } from '@/shared/hooks/useSyncTrouble';
import type { MemberDocs } from '@/shared/session/sessionStore';
import type { Sync } from '@/shared/sync/openSync';

import { loadMemberScreens, memberScreen } from '../memberScreen';

const SuspendedScreen = memberScreen('SuspendedScreen');

function UnlessSuspended({ children, instead }: { children: ReactNode; instead?: ReactNode }) {
  return useMember().access.suspension ? instead : children;
}

/** A suspension takes the place of every screen, but the one that deletes the account. */
const screenLayout: ComponentProps<typeof Stack>['screenLayout'] = ({ route, children }) =>
  route.name === 'settings/delete' ? (
    children
  ) : (
    <UnlessSuspended instead={<SuspendedScreen />}>{children}</UnlessSuspended>
  );

/** Apart from the frame, which would otherwise redraw on every navigation. */
function PickerHost() {
  useReturnFromPicker();
  // Fetched ahead, so that a photo picked offline can be shown.
  useImageLibrary();
  return null;
}

/** A change to the member's documents redraws only what reads them. */
const Screens = memo(function Screens() {
  return (
    <OwnCommitmentsProvider>
      <UnlessSuspended>
        <SyncBanner />
      </UnlessSuspended>
      <FocusHost />
      <Stack screenOptions={{ headerShown: false }} screenLayout={screenLayout} />
      <UndoHost />
      <AfterPaint>
        <MilestoneHost />
        <RemindersHost />
        <PickerHost />
      </AfterPaint>
    </OwnCommitmentsProvider>
  );
});

/** Everything behind sign-in: the member's data, their screens, and what runs beside every screen. */
export function MemberFrame({ sync, docs }: { sync: Sync; docs: MemberDocs }) {
  // Ahead of the other downloads, as the first tap waits for this one.
  useEffect(loadMemberScreens, []);
  return (
    <MemberProvider sync={sync} docs={docs}>
      <GroupsProvider>
        <SyncTroubleProvider>
          <Screens />
        </SyncTroubleProvider>
      </GroupsProvider>
    </MemberProvider>
  );
}
