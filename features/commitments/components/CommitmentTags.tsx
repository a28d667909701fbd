import { View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { Tag } from '@/shared/components/ui/Tag';
import { useGroups } from '@/shared/hooks/useGroups';
import { useIsHeldUp } from '@/shared/hooks/useSyncTrouble';
import { plural } from '@/shared/utils/format/words';

import { useNudgerIds } from '../hooks/useNudgerIds';

function GroupTag({ groupId }: { groupId: string }) {
  const group = useGroups().docs.find(({ id }) => id === groupId);
  return <Tag tone="calm" icon="people-outline" label={group?.name ?? 'Group'} />;
}

type Props = { commitment: Commitment; hideGroup?: boolean; className?: string };

/** What sets a commitment apart from a plain one-off. What it asks for is told only while it is open. */
export function CommitmentTags({ commitment, hideGroup = false, className = '' }: Props) {
  const { id, state, groupId, recurringId, visibility, requiresProof, focusMinutes } = commitment;
  const heldUp = useIsHeldUp(id);
  const nudges = useNudgerIds(commitment).length;
  const open = state === 'open';

  const tags = [
    groupId !== null && !hideGroup && <GroupTag key="group" groupId={groupId} />,
    groupId === null && recurringId !== null && <Tag key="routine" icon="repeat" label="Routine" />,
    visibility === 'private' && <Tag key="private" icon="lock-closed-outline" label="Private" />,
    open && focusMinutes !== null && (
      <Tag key="focus" tone="calm" icon="timer-outline" label={`${focusMinutes} min focus`} />
    ),
    open && requiresProof && focusMinutes === null && (
      <Tag key="proof" icon="camera-outline" label="Needs proof" />
    ),
    open && nudges > 0 && (
      <Tag key="nudges" tone="flame" icon="hand-right-outline" label={plural(nudges, 'nudge')} />
    ),
    heldUp && <Tag key="sync" icon="cloud-upload-outline" label="Not synced yet" />,
  ].filter(Boolean);

  return tags.length > 0 && <View className={`flex-row flex-wrap gap-1.5 ${className}`}>{tags}</View>;
}
