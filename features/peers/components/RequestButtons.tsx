import { View } from 'react-native';

import { quoted } from '@/domain/input/text';
import { AcceptOrDecline } from '@/shared/components/ui/AcceptOrDecline';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { useCommand } from '@/shared/hooks/useCommand';
import { useGroups } from '@/shared/hooks/useGroups';

import { usePendingLinks } from '../hooks/usePendingLinks';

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
  const { mutate, isPending } = useCommand('withdrawRequest');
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
  const request = usePendingLinks().docs.find(({ requesterId }) => requesterId === personId);
  const group = useGroups().docs.find(({ id }) => id === request?.groupId);
  return (
    <View className="gap-3">
      {group && (
        <Text variant="caption" tone="quiet" className={compact ? '' : 'text-center'}>
          {`Came by your link. Accepting also gives them a seat in ${quoted(group.name)}.`}
        </Text>
      )}
      <AcceptOrDecline
        name={name}
        compact={compact}
        sending={isPending ? variables.accept : undefined}
        onAnswer={(accept) => mutate({ personId, accept })}
      />
    </View>
  );
}
