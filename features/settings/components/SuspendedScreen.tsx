import { PublicLinks } from '@/features/legal';
import { ContactCard } from '@/features/legal/lazy';
import { Callout } from '@/shared/components/ui/Callout';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Page } from '@/shared/components/ui/Page';
import { useMember } from '@/shared/hooks/useMember';
import { useWaitingActions } from '@/shared/hooks/useQueue';
import { plural } from '@/shared/utils/format/words';

import { AccountSection } from './AccountSection';

export function SuspendedScreen() {
  const { access, profile } = useMember();
  const waiting = useWaitingActions().length;

  return (
    <Page title="Account suspended" header="none">
      <EmptyView
        icon="hand-left-outline"
        tone="failed"
        title="Your account is suspended"
        message="You can’t complete anything or see other people’s posts. Nothing is deleted, and deadlines still pass."
      />
      {access.suspension && <Callout tone="failed" title="Why" message={access.suspension.reason} />}
      {waiting > 0 && (
        <Callout
          tone="quiet"
          icon="phone-portrait-outline"
          title={`${plural(waiting, 'action')} waiting`}
          message="What had not synced is saved on this device, and is sent if the suspension ends."
        />
      )}
      <ContactCard prompt="Is this a mistake? Tell us why." subject={`Appeal for @${profile.handle}`} />
      <AccountSection />
      <PublicLinks />
    </Page>
  );
}
