import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { isZone } from '@/domain/time';
import { clock } from '@/shared/clock/clock';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { SearchField } from '@/shared/components/ui/SearchField';
import { Sheet } from '@/shared/components/ui/Sheet';
import { NotReadyView } from '@/shared/data/NotReadyView';
import { deviceZone } from '@/shared/device/zone';

import { useZoneFinder } from '../hooks/useZoneFinder';
import type { ZoneChoice } from '../services/findZones';
import { ZoneOption } from './ZoneOption';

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
