import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { Button } from '@/shared/components/ui/Button';
import { Callout } from '@/shared/components/ui/Callout';
import { useClock } from '@/shared/hooks/useClock';
import { useMember } from '@/shared/hooks/useMember';
import { onReturnToApp } from '@/shared/services/device/onReturnToApp';
import { services } from '@/shared/services/registry';
import { accountStorage } from '@/shared/services/storage';
import { deviceZone } from '@/shared/utils/deviceZone';
import { formatTime } from '@/shared/utils/format/dates';

import { useZoneSwitch } from '../hooks/useZoneSwitch';
import { cityOf } from '../services/zoneWords';

function Offer({ offered }: { offered: string }) {
  const { id, zone } = useMember();
  const { switchTo, switching } = useZoneSwitch();
  const timeThere = useClock((now) => formatTime(now, offered));
  const declinedZones = useMemo(() => accountStorage<boolean>(AsyncStorage, id, 'declinedZones'), [id]);
  const [shown, setShown] = useState(false);

  useEffect(() => {
    void declinedZones.get(offered).then((declined) => setShown(!declined));
  }, [declinedZones, offered]);

  function decline() {
    setShown(false);
    declinedZones.put(offered, true).catch(services().crashes.report);
  }

  if (!shown) return null;
  return (
    <Callout
      icon="globe-outline"
      title={`Switch to ${cityOf(offered)} time?`}
      message={`It’s ${timeThere} on this device, but your days and reminders still follow ${cityOf(zone)}.`}
      action={{ label: 'Switch', busy: switching, onPress: () => void switchTo(offered) }}
    >
      <Button compact variant="quiet" label={`Keep ${cityOf(zone)}`} onPress={decline} />
    </Callout>
  );
}

export function ZoneSwitchOffer() {
  const { zone } = useMember();
  const here = useSyncExternalStore(onReturnToApp, deviceZone);
  return here && cityOf(here) !== cityOf(zone) ? <Offer key={here} offered={here} /> : null;
}
