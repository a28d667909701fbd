import { useClock } from '@/shared/hooks/useClock';

/** Its caller redraws every second. The clock's last tick can be a moment older than the start. */
export const useTimeLeft = (start: number, end: number) =>
  useClock((now) => Math.max(0, end - Math.max(now, start)));
