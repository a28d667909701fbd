import { addDays, localDate, type LocalTime, zonedInstant } from '@/domain/time';

import { type Person, TEST_ACCOUNTS } from './accounts';
import type { Member } from './actions';
import type { ClockedServer } from './clockedServer';

type Step = { instant: number; act(): Promise<unknown> };

export const zoneOf = (person: Person) =>
  TEST_ACCOUNTS[person].timezone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Each subject says what happened when. The story then plays it all in order, on the server's clock. */
export function createStory(server: ClockedServer) {
  const now = server.now();
  const steps: Step[] = [];

  return {
    server,
    now,
    /** Filled in as people sign up, so it can be read only inside a step. */
    members: {} as Record<Person, Member>,

    /** That time of day on the person's own clock. */
    when(person: Person, daysAgo: number, time: LocalTime) {
      const zone = zoneOf(person);
      return zonedInstant(addDays(localDate(now, zone), -daysAgo), time, zone);
    },

    /** A step whose time is yet to come is left out. */
    at(instant: number, act: Step['act']) {
      if (instant <= now) steps.push({ instant, act });
    },

    async play() {
      for (const { instant, act } of steps.sort((one, other) => one.instant - other.instant)) {
        server.setTime(instant);
        await act();
      }
      await server.runJob(now);
    },
  };
}

export type Story = ReturnType<typeof createStory>;
