import { router } from 'expo-router';
import { View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { refusalMessage } from '@/domain/input/refusals';
import { SafetyMenu } from '@/features/safety/lazy';
import { ThreadPage } from '@/features/thread/lazy';
import { Button } from '@/shared/components/ui/Button';
import { Callout } from '@/shared/components/ui/Callout';
import { Text } from '@/shared/components/ui/Text';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePeople } from '@/shared/hooks/usePeople';
import { listNames } from '@/shared/utils/format/words';

import { useNudgerIds } from '../hooks/useNudgerIds';
import { ChangeButtons } from './ChangeButtons';
import { CommitmentCard } from './CommitmentCard';
import { CommitmentGate } from './CommitmentGate';
import { StartFocusButton } from './StartFocusButton';

const MOST_NAMES = 3;

function NudgesCallout({ commitment }: { commitment: Commitment }) {
  const ids = useNudgerIds(commitment);
  const named = ids.slice(-MOST_NAMES);
  const people = usePeople(named);
  if (ids.length === 0) return null;

  const names = named.map((id) => nameOf(people.get(id)));
  return (
    <Callout tone="flame" icon="hand-right-outline" message={`${listNames(names, ids.length)} nudged you.`} />
  );
}

/** What the owner can do next. */
function OwnerActions({ commitment: { id, state, recurringId } }: { commitment: Commitment }) {
  if (state === 'done' && recurringId !== null) return null;

  return (
    <View className="gap-2">
      {state === 'failed' && (
        <Text variant="caption" tone="quiet" className="text-center">
          {refusalMessage('deadline-passed')}
        </Text>
      )}
      {state !== 'done' && (
        <Button
          label="Complete"
          icon="checkmark"
          disabled={state === 'failed'}
          onPress={() => router.navigate(`/commitments/${id}/complete`)}
        />
      )}
      {state === 'open' && <StartFocusButton commitmentId={id} />}
      {state !== 'open' && recurringId === null && (
        <Button
          label="Commit again"
          icon="refresh"
          variant="secondary"
          onPress={() => router.navigate(`/commitments/new?from=${id}`)}
        />
      )}
    </View>
  );
}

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
            <NudgesCallout commitment={commitment} />
            {own && <OwnerActions commitment={commitment} />}
          </ThreadPage>
        );
      }}
    </CommitmentGate>
  );
}
