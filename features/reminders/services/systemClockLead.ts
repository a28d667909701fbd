import { SECOND } from '@/domain/time';
import { clock } from '@/shared/services/clock/clock';

/** A smaller change is noise, and not worth a new schedule. */
const TOLERANCE = 5 * SECOND;

let lead = 0;

/** How far the system's clock, by which notifications ring, is ahead of the true time. */
export function systemClockLead() {
  const measured = Date.now() - clock.now();
  if (Math.abs(measured - lead) > TOLERANCE) lead = measured;
  return lead;
}
