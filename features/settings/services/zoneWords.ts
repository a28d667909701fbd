import { MINUTE, zoneOffset } from '@/domain/time';

/** "New York", from 'America/New_York'. */
export const cityOf = (zone: string) => zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');

/** "UTC+5:30", "UTC−8" or "UTC". */
export function formatOffset(zone: string, now: number) {
  const offset = zoneOffset(now, zone) / MINUTE;
  if (offset === 0) return 'UTC';
  const [hours, minutes] = [Math.floor(Math.abs(offset) / 60), Math.abs(offset) % 60];
  return `UTC${offset < 0 ? '−' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
}
