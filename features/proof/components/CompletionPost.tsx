import { View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { MemberText } from '@/shared/components/ui/MemberText';
import { Tag } from '@/shared/components/ui/Tag';

import { ProofPhoto } from './ProofPhoto';

type Props = { commitment: Commitment; className?: string };

/** What its owner posted with a completion. It draws nothing if they posted nothing. */
export function CompletionPost({ commitment: { title, completion }, className = '' }: Props) {
  if (!completion) return null;
  const { photo, photoRemoved, caption, context, focusMinutes, syncedLate } = completion;
  const hasTags = focusMinutes !== null || syncedLate || photoRemoved;
  if (!photo && !caption && !context && !hasTags) return null;

  return (
    <View className={`gap-3 ${className}`}>
      {photo && <ProofPhoto photo={photo} label={`Proof photo for ${title}`} />}
      <MemberText text={caption} />
      <MemberText
        text={context}
        lines={3}
        variant="caption"
        tone="quiet"
        className="border-l-2 border-line pl-3"
      />
      {hasTags && (
        <View className="flex-row flex-wrap gap-1.5">
          {focusMinutes !== null && (
            <Tag tone="calm" icon="timer-outline" label={`Focused for ${focusMinutes} min`} />
          )}
          {photoRemoved && <Tag icon="image-outline" label="The photo was removed" />}
          {syncedLate && <Tag icon="cloud-done-outline" label="Synced after the deadline" />}
        </View>
      )}
    </View>
  );
}
