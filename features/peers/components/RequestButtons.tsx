import { View } from 'react-native';

import { Button } from '@/shared/components/ui/Button';
import { useCommand } from '@/shared/data/useCommand';

type Props = {
  personId: string;
  name: string;
  /** For a row in a list. */
  compact?: boolean;
};

/** A list has many such buttons, so none of them is the screen's primary one. */
const agreeing = (compact?: boolean) => (compact ? 'secondary' : 'primary');

export function AskButton({ personId, name, compact }: Props) {
  const { mutate, isPending } = useCommand('requestPeer');
  return (
    <Button
      compact={compact}
      variant={agreeing(compact)}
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
  { accept: false, label: 'Decline' },
  { accept: true, label: 'Accept' },
];

export function AnswerButtons({ personId, name, compact }: Props) {
  const { mutate, isPending, variables } = useCommand('answerRequest');
  return (
    <View className="flex-row gap-2">
      {ANSWERS.map(({ accept, label }) => (
        <Button
          key={label}
          {...{ compact, label }}
          variant={accept ? agreeing(compact) : 'neutral'}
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
