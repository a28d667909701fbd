import { View } from 'react-native';

import { Button } from './Button';

const ANSWERS = [
  { accept: false, label: 'Decline' },
  { accept: true, label: 'Accept' },
];

type Props = {
  /** Who or what is asking, for screen readers. */
  name: string;
  /** For a list, which has many such pairs, so that neither is the screen's primary button. */
  compact?: boolean;
  /** The answer that is on its way. */
  sending: boolean | undefined;
  onAnswer(accept: boolean): void;
};

export function AcceptOrDecline({ name, compact, sending, onAnswer }: Props) {
  const agreeing = compact ? 'secondary' : 'primary';
  return (
    <View className="flex-row flex-wrap gap-2">
      {ANSWERS.map(({ accept, label }) => (
        <Button
          key={label}
          {...{ compact, label }}
          variant={accept ? agreeing : 'neutral'}
          accessibilityLabel={`${label} ${name}`}
          busy={sending === accept}
          disabled={sending !== undefined}
          onPress={() => onAnswer(accept)}
          className="grow"
        />
      ))}
    </View>
  );
}
