import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { FocusHost } from '@/features/focus/components/FocusHost';
import { SyncBanner } from '@/features/pending/components/SyncBanner';
import { RemindersHost } from '@/features/reminders/components/RemindersHost';
import { MilestoneHost } from '@/features/streak/components/MilestoneHost';
import { OwnCommitmentsProvider } from '@/shared/data/OwnCommitmentsProvider';
import { afterFirstFrame } from '@/shared/device/afterLaunch';
import { MemberProvider } from '@/shared/session/MemberProvider';
import type { MemberDocs } from '@/shared/session/sessionStore';
import type { Sync } from '@/shared/sync/openSync';

import { loadMemberScreens } from '../memberScreen';

/** Everything behind sign-in: the member's data, their screens, and what runs beside every screen. */
export function MemberFrame({ sync, docs }: { sync: Sync; docs: MemberDocs }) {
  useEffect(() => void afterFirstFrame().then(loadMemberScreens), []);
  return (
    <MemberProvider sync={sync} docs={docs}>
      <OwnCommitmentsProvider>
        <SyncBanner />
        <FocusHost />
        <Stack screenOptions={{ headerShown: false }} />
        <MilestoneHost />
        <RemindersHost />
      </OwnCommitmentsProvider>
    </MemberProvider>
  );
}
