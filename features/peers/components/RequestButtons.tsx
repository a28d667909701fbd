import { AcceptOrDecline } from '@/shared/components/ui/AcceptOrDecline';
import { Button } from '@/shared/components/ui/Button';
import { useCommand } from '@/shared/hooks/useCommand';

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
      variant={compact ? 'secondary' : 'primary'}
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

export function AnswerButtons({ personId, name, compact }: Props) {
  const { mutate, isPending, variables } = useCommand('answerRequest');
  return (
    <AcceptOrDecline
      name={name}
      compact={compact}
      sending={isPending ? variables.accept : undefined}
      onAnswer={(accept) => mutate({ personId, accept })}
    />
  );
}
