import { getCalendars } from 'expo-localization';

import { isZone } from '@/domain/time';
import { currentZoneName } from '@/domain/time/zoneNames';

/** Null when the device reports none that can be used. */
export function deviceZone(): string | null {
  const zone = currentZoneName(getCalendars()[0].timeZone ?? '');
  return isZone(zone) ? zone : null;
}
