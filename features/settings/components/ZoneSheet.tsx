import { useCallback, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { isZone } from '@/domain/time';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Icon } from '@/shared/components/ui/Icon';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { RowSummary } from '@/shared/components/ui/RowSummary';
import { SearchField } from '@/shared/components/ui/SearchField';
import { Sheet } from '@/shared/components/ui/Sheet';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useCramped } from '@/shared/components/ui/useCramped';
import { clock } from '@/shared/services/clock/clock';
import { deviceZone } from '@/shared/utils/deviceZone';
import { formatTime } from '@/shared/utils/format/dates';

import type { ZoneChoice } from '../services/findZones';
import { cityOf, formatOffset } from '../services/zoneWords';

type Finder = typeof import('../services/findZones');

/** The zone list is large, so it loads when a picker first opens. */
function useZoneFinder() {
  const [finder, setFinder] = useState<Partial<Finder> & { failed?: true }>({});
  const load = useCallback(
    () => void import('../services/findZones').then(setFinder, () => setFinder({ failed: true })),
    [],
  );
  useEffect(load, [load]);
  return { findZones: finder.findZones, failed: finder.failed, retry: load };
}

type Props = { choice: ZoneChoice; now: number; chosen: boolean; onPress(): void };

function ZoneOption({ choice: { zone, places }, now, chosen, onPress }: Props) {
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

const SHOWN_AT_ONCE = 30;

type Choosing = { value: string; onChoose(zone: string): void };

function Matches({ found, now, value, onChoose }: Choosing & { found: ZoneChoice[]; now: number }) {
  const [count, setCount] = useState(SHOWN_AT_ONCE);
  // An older phone may not know the newest zones.
  const shown = found.slice(0, count).filter(({ zone }) => isZone(zone));

  if (shown.length === 0) {
    return (
      <EmptyView
        icon="globe-outline"
        tone="quiet"
        title="No timezone found"
        message="Try the English name of your country or a large city nearby, or an offset such as UTC+2."
      />
    );
  }
  return (
    <>
      <View role="radiogroup" aria-label="Timezones">
        {shown.map((choice) => (
          <ZoneOption
            key={choice.zone}
            choice={choice}
            now={now}
            chosen={choice.zone === value}
            onPress={() => onChoose(choice.zone)}
          />
        ))}
      </View>
      {found.length > count && (
        <Button variant="quiet" label="Show more" onPress={() => setCount(count + 2 * SHOWN_AT_ONCE)} />
      )}
    </>
  );
}

export function ZoneSheet({ onClose, ...choosing }: Choosing & { onClose(): void }) {
  const [query, setQuery] = useState('');
  const [now] = useState(clock.now);
  const { findZones, failed, retry } = useZoneFinder();
  const { height } = useWindowDimensions();
  const pinned = [...new Set([choosing.value, deviceZone() ?? choosing.value])];

  return (
    <Sheet visible title="Timezone" onClose={onClose}>
      <SearchField label="City, country or offset" value={query} onChangeText={setQuery} autoFocus />
      {/* The sheet stays at its full height, so the field holds still as the list shrinks. */}
      <View style={{ minHeight: height * 0.85 }}>
        {findZones ? (
          <Matches key={query} found={findZones(query, now, pinned)} now={now} {...choosing} />
        ) : (
          <NotReadyView status={failed ? 'failed' : 'loading'} retry={retry} />
        )}
      </View>
    </Sheet>
  );
}
