import { SafetyMenu } from '@/features/safety/components/SafetyMenu';
import { ThreadPage } from '@/features/thread/components/ThreadPage';
import { useMember } from '@/shared/session/MemberProvider';

import { ChangeButtons } from './ChangeButtons';
import { CommitmentCard } from './CommitmentCard';
import { CommitmentGate } from './CommitmentGate';
import { NudgesNotice } from './NudgesNotice';
import { OwnerActions } from './OwnerActions';

const TITLE = 'Commitment';

export function CommitmentScreen({ id }: { id: unknown }) {
  const member = useMember();

  return (
    <CommitmentGate id={id} title={TITLE}>
      {(commitment, onServer) => {
        const own = commitment.ownerId === member.id;
        const actions = own ? (
          <ChangeButtons commitment={commitment} />
        ) : (
          <SafetyMenu
            variant="card"
            personId={commitment.ownerId}
            target={{ kind: 'post', commitmentId: commitment.id }}
          />
        );
        return (
          <ThreadPage title={TITLE} commitment={commitment} onServer={onServer} actions={actions}>
            <CommitmentCard commitment={commitment} />
            <NudgesNotice commitment={commitment} />
            {own && <OwnerActions commitment={commitment} />}
          </ThreadPage>
        );
      }}
    </CommitmentGate>
  );
}
