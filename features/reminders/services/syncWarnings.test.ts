import { HOUR, MINUTE } from '@/domain/time';
import type { Sync } from '@/shared/sync/openSync';
import { at } from '@/tests/support/domainSamples';

import { syncWarnings } from './syncWarnings';

jest.mock('@/shared/utils/format/deviceHabits', () => ({ uses24HourClock: () => true }));

const NOON = at('2027-02-10T12:00Z');

/** The warnings, in minutes from noon, for actions made at noon that have so long to sync. */
function warningsFor(timesLeft: (number | null)[], now = NOON) {
  const actions = timesLeft.map((left, id) => ({ id, madeAt: NOON, limit: left && NOON + left }));
  const queue = {
    store: { getState: () => ({ actions }) },
    syncBy: ({ limit }: (typeof actions)[0]) => limit,
  };
  return syncWarnings({ queue } as unknown as Sync, 'UTC', now).map((one) => (one.at - NOON) / MINUTE);
}

test('an action is warned of two hours before its time runs out, or half-way there, or never if it can wait', () => {
  expect(warningsFor([24 * HOUR, null, 30 * MINUTE])).toEqual([15, 22 * 60]);
});

test('actions that run out together share one warning, also once it has rung', () => {
  const timesLeft = [24 * HOUR, 24 * HOUR + MINUTE, 25 * HOUR];
  expect(warningsFor(timesLeft)).toEqual([22 * 60]);
  expect(warningsFor(timesLeft, NOON + 22 * HOUR)).toEqual([]);
});
