import { View } from 'react-native';

import { Button } from '@/shared/components/ui/Button';
import { useCommand } from '@/shared/data/useCommand';

type Props = {
  personId: string;
  name: string;
  /** For a row in a list. */
  compact?: boolean;
};

export function AskButton({ personId, name, compact }: Props) {
  const { mutate, isPending } = useCommand('requestPeer');
  return (
    <Button
      compact={compact}
      icon="person-add-outline"
      label={compact ? 'Add' : 'Send request'}
      accessibilityLabel={compact ? `Add ${name}` : undefined}
      busy={isPending}
      onPress={() => mutate({ personId })}
    />
  );
}

export function WithdrawButton({ personId, name, compact }: Props) {
  const { mutate, isPending } = useCommand('removePeer');
  return (
    <Button
      compact={compact}
      variant="neutral"
      label={compact ? 'Remove' : 'Remove request'}
      accessibilityLabel={`Remove request to ${name}`}
      busy={isPending}
      onPress={() => mutate({ personId })}
    />
  );
}

const ANSWERS = [
  { accept: false, label: 'Decline', variant: 'neutral' },
  { accept: true, label: 'Accept', variant: 'primary' },
] as const;

export function AnswerButtons({ personId, name, compact }: Props) {
  const { mutate, isPending, variables } = useCommand('answerRequest');
  return (
    <View className="flex-row gap-2">
      {ANSWERS.map(({ accept, label, variant }) => (
        <Button
          key={label}
          {...{ compact, label, variant }}
          accessibilityLabel={`${label} ${name}`}
          busy={isPending && variables.accept === accept}
          disabled={isPending}
          onPress={() => mutate({ personId, accept })}
          className="flex-1"
        />
      ))}
    </View>
  );
}
