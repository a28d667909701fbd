import { router } from 'expo-router';
import { View } from 'react-native';

import type { Commitment } from '@/domain/commitment';
import { refusalMessage } from '@/domain/refusals';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';

import { StartFocusButton } from './StartFocusButton';

/** What the owner can do next. */
export function OwnerActions({ commitment: { id, state, recurringId } }: { commitment: Commitment }) {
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
