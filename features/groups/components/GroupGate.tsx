import type { ReactNode } from 'react';

import type { Group } from '@/domain/groups/group';
import { MissingPage } from '@/features/recurring/lazy';
import { Page } from '@/shared/components/ui/Page';

import { useSeats } from '../hooks/useSeats';
import { InvitationCard } from './InvitationCard';

/** Gives a screen its group for as long as the member is in it. `id` is as it came in the address. */
export function GroupGate({ id, children }: { id: unknown; children(group: Group): ReactNode }) {
  const seats = useSeats();
  const group = seats.joined.find((joined) => joined.id === id);
  if (group) return children(group);

  const invitation = seats.invitations.find((invited) => invited.id === id);
  return invitation ? (
    <Page title="Invitation">
      <InvitationCard group={invitation} />
    </Page>
  ) : (
    <MissingPage
      title="Group"
      list={seats}
      message="You aren’t a member of it, or it has ended. Your own outcomes stay in your history."
      exit={{ label: 'Your groups', href: '/groups' }}
    />
  );
}
