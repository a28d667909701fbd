import { View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { Tag } from '@/shared/components/ui/Tag';
import { useGroupName } from '@/shared/hooks/useGroups';
import { useMember } from '@/shared/hooks/useMember';
import { useIsHeldUp } from '@/shared/hooks/useSyncTrouble';
import { plural } from '@/shared/utils/format/words';

import { useNudgerIds } from '../hooks/useNudgerIds';
import { describeWeek } from '../services/describeWeek';

function GroupTag({ groupId, plain }: { groupId: string; plain: boolean }) {
  const name = useGroupName(groupId);
  return <Tag plain={plain} tone="calm" icon="people-outline" label={name ?? 'Group'} />;
}

type Props = {
  commitment: Commitment;
  hideGroup?: boolean;
  /** As small print, to run on in the caller's own line. */
  plain?: boolean;
};

/** What sets a commitment apart from a plain one-off. What it asks for is told only while it is open. */
export function CommitmentTags({ commitment, hideGroup = false, plain = false }: Props) {
  const { id, state, groupId, recurringId, visibility, requiresProof, focusMinutes, week } = commitment;
  const { today } = useMember();
  const heldUp = useIsHeldUp(id);
  const nudges = useNudgerIds(commitment).length;
  const open = state === 'open';

  const tags = [
    week && <Tag key="week" plain={plain} tone="flame" icon="repeat" label={describeWeek(week, today)} />,
    groupId !== null && !hideGroup && <GroupTag key="group" groupId={groupId} plain={plain} />,
    groupId === null && recurringId !== null && !week && (
      <Tag key="routine" plain={plain} icon="repeat" label="Routine" />
    ),
    visibility === 'private' && (
      <Tag key="private" plain={plain} icon="lock-closed-outline" label="Private" />
    ),
    open && focusMinutes !== null && (
      <Tag key="focus" plain={plain} tone="calm" icon="timer-outline" label={`${focusMinutes} min focus`} />
    ),
    open && requiresProof && focusMinutes === null && (
      <Tag key="proof" plain={plain} icon="camera-outline" label="Needs proof" />
    ),
    open && nudges > 0 && (
      <Tag
        key="nudges"
        plain={plain}
        tone="flame"
        icon="hand-right-outline"
        label={plural(nudges, 'nudge')}
      />
    ),
    heldUp && <Tag key="sync" plain={plain} icon="cloud-upload-outline" label="Not synced yet" />,
  ].filter(Boolean);

  if (plain) return tags;
  return tags.length > 0 && <View className="flex-row flex-wrap gap-1.5">{tags}</View>;
}
