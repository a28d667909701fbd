import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';

import { plural } from './words';

/** "25 min", "2 h" or "1 h 30 min". */
export function formatMinutes(total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "2 days 3 h left", "2 h 5 min left" or "40 s left". It rounds down, so it never promises too much. */
export function formatCountdown(deadline: number, now: number): string {
  const left = deadline - now;
  if (left <= 0) return 'Time is up';
  if (left < MINUTE) return `${Math.max(1, Math.floor(left / SECOND))} s left`;
  if (left < DAY) return `${formatMinutes(Math.floor(left / MINUTE))} left`;
  const days = plural(Math.floor(left / DAY), 'day');
  const hours = Math.floor((left % DAY) / HOUR);
  return hours === 0 ? `${days} left` : `${days} ${hours} h left`;
}

/** A timer's face, "19:10". It reads 00:00 only once no time is left. */
export function formatTimer(leftMs: number): string {
  const seconds = Math.max(0, Math.ceil(leftMs / SECOND));
  return [Math.floor(seconds / 60), seconds % 60].map((part) => String(part).padStart(2, '0')).join(':');
}
