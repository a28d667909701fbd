import { router } from 'expo-router';
import { memo, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { uuidField } from '@/domain/input/fields';
import { FocusingFriends } from '@/features/focus/lazy';
import { SafetyMenu } from '@/features/safety/lazy';
import { NudgeButton, ThreadPage } from '@/features/thread/lazy';
import { Button } from '@/shared/components/ui/Button';
import { Callout } from '@/shared/components/ui/Callout';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePeople } from '@/shared/hooks/usePeople';
import { listNames } from '@/shared/utils/format/words';

import { useNudgerIds } from '../hooks/useNudgerIds';
import { ChangeButtons } from './ChangeButtons';
import { CommitmentCard } from './CommitmentCard';
import { CommitmentGate } from './CommitmentGate';
import { OwnerActions } from './OwnerActions';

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

function FriendActions({ commitment }: { commitment: Commitment }) {
  if (commitment.state !== 'open') return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      <NudgeButton commitment={commitment} className="grow" />
      {/* A group's commitment is already the member's too. */}
      {commitment.groupId === null && (
        <Button
          label="I’m in too"
          icon="add"
          variant="secondary"
          onPress={() => router.navigate(`/commitments/new?from=${commitment.id}`)}
          className="grow"
        />
      )}
    </View>
  );
}

const TITLE = 'Commitment';

type PageProps = { commitment: Commitment; onServer: boolean; commentId?: string };

const CommitmentPage = memo(function CommitmentPage({ commitment, ...thread }: PageProps) {
  const composer = useRef<TextInput>(null);
  const own = commitment.ownerId === useMember().id;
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
    <ThreadPage title={TITLE} commitment={commitment} actions={actions} composerRef={composer} {...thread}>
      <CommitmentCard commitment={commitment} />
      <FocusingFriends among={[commitment]} />
      <NudgesCallout commitment={commitment} />
      {own ? (
        <OwnerActions commitment={commitment} onExplain={() => composer.current?.focus()} />
      ) : (
        <FriendActions commitment={commitment} />
      )}
    </ThreadPage>
  );
});

export const CommitmentScreen = ({ id, commentId }: { id: unknown; commentId?: unknown }) => (
  <CommitmentGate id={id} title={TITLE}>
    {(commitment, onServer) => (
      <CommitmentPage
        commitment={commitment}
        onServer={onServer}
        commentId={uuidField.safeParse(commentId).data}
      />
    )}
  </CommitmentGate>
);
