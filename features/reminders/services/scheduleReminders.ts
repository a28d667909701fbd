import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import type { Situation } from '@/domain/reminders/plan';
import { placeOf } from '@/domain/social/notices';
import { clock } from '@/shared/services/clock/clock';
import { services } from '@/shared/services/registry';
import { accountStorage } from '@/shared/services/storage';
import type { Sync } from '@/shared/sync/openSync';
import { formatClock } from '@/shared/utils/format/dates';
import { createMutex } from '@/shared/utils/mutex';

import { deviceSchedule, type PlanMemory } from './deviceSchedule';
import { stillSignedIn } from './signedIn';
import { syncWarnings } from './syncWarnings';
import { systemClockLead } from './systemClockLead';

const exclusively = createMutex();

export const scheduleReminders = (sync: Sync, situation: Situation) =>
  exclusively(async () => {
    const notes = accountStorage<PlanMemory>(AsyncStorage, sync.memberId, 'reminders');
    const { given = [], visitedAt = 0, times } = (await notes.get('plan')) ?? {};
    if (!stillSignedIn(sync)) return;

    const [now, lead] = [clock.now(), systemClockLead()];
    const visiting = AppState.currentState !== 'background';
    const { reminders, memory } = deviceSchedule(
      { ...situation, formatClock },
      { given, times, visitedAt: visiting ? now : visitedAt },
      now,
    );
    const notifications = [
      ...reminders.map((reminder) => ({ ...reminder, path: placeOf(reminder) })),
      ...syncWarnings(sync, situation.member.timezone, now),
    ].map(({ id, at, title, body, path }) => ({ id, at: at + lead, title, body, path }));
    await Promise.all([services().push.schedule(notifications), notes.put('plan', memory)]);
  });
