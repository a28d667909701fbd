import { MINUTE } from '@/domain/time';

/** How long one run of a job may last. What a run has claimed and not finished by then is another's to take. */
export const JOB_TIME_LIMIT = 5 * MINUTE;
