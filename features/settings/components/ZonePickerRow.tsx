import { useState } from 'react';

import { Row } from '@/shared/components/ui/Row';
import { Spinner } from '@/shared/components/ui/Spinner';
import { useClock } from '@/shared/hooks/useClock';
import { formatTime } from '@/shared/utils/format/dates';

import { cityOf, formatOffset } from '../services/zoneWords';
import { ZoneSheet } from './ZoneSheet';

type Props = { value: string; onChange(zone: string): void; busy?: boolean };

export function ZonePickerRow({ value, onChange, busy = false }: Props) {
  const [picking, setPicking] = useState(false);
  const timeThere = useClock((now) => `${formatTime(now, value)} now · ${formatOffset(value, now)}`);

  function choose(zone: string) {
    setPicking(false);
    if (zone !== value) onChange(zone);
  }

  return (
    <>
      <Row
        icon="globe-outline"
        title="Timezone"
        value={cityOf(value)}
        subtitle={timeThere}
        trailing={busy && <Spinner label="Switching" />}
        onPress={() => setPicking(true)}
      />
      {picking && <ZoneSheet value={value} onChoose={choose} onClose={() => setPicking(false)} />}
    </>
  );
}
