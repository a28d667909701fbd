import { MINUTE } from '@/domain/time';
import { useClock } from '@/shared/clock/clock';

/** The start of the current minute. */
export const useMinute = () => useClock((now) => now - (now % MINUTE));
