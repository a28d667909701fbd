import { View } from 'react-native';

import { Icon } from '@/shared/components/ui/Icon';
import { RowSummary } from '@/shared/components/ui/RowSummary';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useCramped } from '@/shared/components/ui/useCramped';
import { formatTime } from '@/shared/format/dates';

import type { ZoneChoice } from '../services/findZones';
import { cityOf, formatOffset } from '../services/zoneWords';

type Props = { choice: ZoneChoice; now: number; chosen: boolean; onPress(): void };

export function ZoneOption({ choice: { zone, places }, now, chosen, onPress }: Props) {
  const cramped = useCramped();
  const [time, offset] = [formatTime(now, zone), formatOffset(zone, now)];

  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      className={`ring-inside min-h-14 flex-row items-center gap-3 rounded-2xl px-3 py-2 ${chosen ? 'bg-flame-tint' : ''}`}
    >
      <RowSummary
        title={cityOf(zone)}
        value={cramped ? `${time} · ${offset}` : undefined}
        subtitle={places}
        lines={1}
      />
      {chosen && <Icon name="checkmark" size={20} tone="flame" />}
      {!cramped && (
        <View className="items-end">
          <Text maxFontSizeMultiplier={1.2}>{time}</Text>
          <Text variant="caption" tone="quiet" maxFontSizeMultiplier={1.2}>
            {offset}
          </Text>
        </View>
      )}
    </Tappable>
  );
}
