import { View } from 'react-native';

import { weekdayOf } from '@/domain/time';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { Callout } from '@/shared/components/ui/Callout';
import { Icon } from '@/shared/components/ui/Icon';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Tag } from '@/shared/components/ui/Tag';
import { Text } from '@/shared/components/ui/Text';
import { useAbsence } from '@/shared/hooks/useAbsence';
import { useCommand } from '@/shared/hooks/useCommand';
import { useMember } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/services/device/online';
import { weekdayName } from '@/shared/utils/format/weekdays';

import { usePeerWeek, useQuietPeer } from '../hooks/usePeerWeek';
import { type DayMark, lastWeekOf } from '../services/lastWeek';

const FILLS: Record<DayMark, string> = { kept: 'bg-done', missed: 'bg-failed-tint', empty: 'bg-quiet-tint' };

/** A peer's last seven days, with today at the end. It holds its place while they load. */
export function PeerWeek({ peerId }: { peerId: string }) {
  const { today, zone } = useMember();
  const outcomes = usePeerWeek(peerId);
  const online = useOnline();
  if (!outcomes) return online && <View className="mt-1.5 h-[18px]" />;

  const days = lastWeekOf(outcomes, today, zone);
  const count = (wanted: DayMark) => days.filter(({ mark }) => mark === wanted).length;
  return (
    <View
      accessible
      role="img"
      aria-label={`Last seven days: ${count('kept')} kept, ${count('missed')} missed`}
      className="mt-1.5 flex-row flex-wrap gap-[3px]"
    >
      {days.map(({ date, mark }) => (
        <View
          key={date}
          className={`h-[18px] w-[18px] items-center justify-center rounded-full ${FILLS[mark]}`}
        >
          {mark === 'kept' && <Icon name="checkmark" size={12} tone="on-flame" />}
          {mark === 'missed' && <Icon name="close" size={12} tone="failed" />}
          {mark === 'empty' && (
            <Text variant="fine" tone="quiet" maxFontSizeMultiplier={1} className="text-[10px]">
              {weekdayName(weekdayOf(date))[0]}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

/** It draws nothing unless the peer is away. */
export function AwayTag({ peerId }: { peerId: string }) {
  const away = useAbsence(peerId);
  return away !== undefined && <Tag tone="calm" icon="airplane-outline" label={away} className="mt-1.5" />;
}

type Props = { personId: string; name: string };

const WHY_QUIET = 'They have kept nothing that they share with peers for three days or more.';
const HOW_OFTEN = 'You can send one every three days.';

/** For a row. It draws nothing unless the peer has gone quiet. */
export function QuietBadge({ personId, name }: Props) {
  const { isQuiet, thoughtSent } = useQuietPeer(personId);
  const { mutate, isPending } = useCommand('thinkOf');
  if (!isQuiet) return null;

  async function askToSend() {
    const title = `Send ${name} a “thinking of you”?`;
    if (await askToConfirm({ title, message: `${WHY_QUIET} ${HOW_OFTEN}`, confirmLabel: 'Send' }))
      mutate({ personId });
  }

  return (
    <View className="-my-1 items-center">
      <IconButton
        variant="card"
        tone="flame"
        icon={thoughtSent ? 'checkmark' : 'heart-outline'}
        label={`${thoughtSent ? 'You sent' : 'Send'} ${name} a “thinking of you”`}
        disabled={thoughtSent || isPending}
        onPress={askToSend}
      />
      <Tag plain label={thoughtSent ? 'Sent' : 'Quiet'} />
    </View>
  );
}

/** For a profile. It draws nothing unless the peer is away or has gone quiet. */
export function QuietCallout({ personId, name }: Props) {
  const { isQuiet, thoughtSent } = useQuietPeer(personId);
  const { mutate, isPending: busy } = useCommand('thinkOf');
  const away = useAbsence(personId);
  if (away) return <Callout icon="airplane-outline" title={away} message="They can’t be nudged meanwhile." />;
  if (!isQuiet) return null;

  const send = { label: 'Send a “thinking of you”', busy, onPress: () => mutate({ personId }) };
  return (
    <Callout
      icon="heart-outline"
      title={`${name} has gone quiet`}
      message={thoughtSent ? `You sent a “thinking of you”. ${HOW_OFTEN}` : WHY_QUIET}
      action={thoughtSent ? undefined : send}
    />
  );
}
