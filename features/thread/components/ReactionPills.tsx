import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { EMOJI, type Emoji } from '@/domain/social/thread';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useSteadyHandler } from '@/shared/components/ui/useSteadyHandler';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useMember } from '@/shared/hooks/useMember';
import { useEnqueue } from '@/shared/hooks/useQueue';

import { useIsThreadOpen } from '../hooks/useIsThreadOpen';
import { EMOJI_NAMES, reactorsSeenBy } from '../services/reactions';

type PillProps = {
  emoji: Emoji;
  count: number;
  own: boolean;
  disabled: boolean;
  choose(emoji: Emoji | null): void;
};

/** Most pills stay as they are when a list hands their card to another post. */
const Pill = memo(function Pill({ emoji, count, own, disabled, choose }: PillProps) {
  const othersLook = count > 0 ? 'border-quiet-tint bg-quiet-tint' : 'border-line bg-card';
  return (
    <Tappable
      role="checkbox"
      aria-checked={own}
      disabled={disabled}
      aria-label={count > 0 ? `${EMOJI_NAMES[emoji]}, ${count}` : EMOJI_NAMES[emoji]}
      onPress={() => choose(own ? null : emoji)}
      className="min-h-11 min-w-11 max-w-[96px] grow justify-center rounded-full px-0.5"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-0.5 rounded-full border-[1.5px] px-0.5 ${own ? 'border-flame bg-flame-tint' : othersLook}`}
      >
        <Text maxFontSizeMultiplier={1.5}>{emoji}</Text>
        {count > 0 && (
          <Text variant="label" tone={own ? 'flame' : 'ink'} maxFontSizeMultiplier={1.5}>
            {count}
          </Text>
        )}
      </View>
    </Tappable>
  );
});

type Props = {
  commitment: Commitment;
  /** Ends the row. */
  children?: ReactNode;
  className?: string;
};

/** The five reactions with their counts. A tap sets the member's own, and a tap on their own clears it. */
export function ReactionPills({ commitment, children, className = '' }: Props) {
  const { reactions } = commitment;
  const isOpen = useIsThreadOpen(commitment);
  const { id, access } = useMember();
  const enqueue = useEnqueue();
  const haptics = useHaptics();
  const reactors = reactorsSeenBy(access, reactions);

  const choose = useSteadyHandler((emoji: Emoji | null) => {
    haptics.tap();
    void enqueue({ kind: 'react', payload: { post: commitment, emoji } });
  });

  return (
    <View className={`-mx-0.5 flex-row flex-wrap items-center ${className}`}>
      {EMOJI.map((emoji) => {
        const count = reactors.filter((reactor) => reactor.emoji === emoji).length;
        const own = reactions[id] === emoji;
        if (!isOpen && count === 0) return null;
        return <Pill key={emoji} {...{ emoji, count, own, choose }} disabled={!isOpen && !own} />;
      })}
      {children}
    </View>
  );
}
