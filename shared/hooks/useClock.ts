import { MINUTE } from '@/domain/time';
import { useTick } from '@/shared/services/clock/clock';

/** A value that follows the time. The caller redraws only when it changes, so select a string, number or boolean. */
export const useClock = <Value extends string | number | boolean | null>(select: (now: number) => Value) =>
  useTick(select);

/** The start of the current minute. */
export const useMinute = () => useClock((now) => now - (now % MINUTE));
