import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import type { Situation } from '@/domain/reminders/plan';
import { placeOf } from '@/domain/social/notices';
import { clock } from '@/shared/services/clock/clock';
import { services } from '@/shared/services/registry';
import { accountStorage } from '@/shared/services/storage';
import type { Sync } from '@/shared/sync/openSync';
import { createMutex } from '@/shared/utils/mutex';

import { deviceSchedule, type PlanMemory } from './deviceSchedule';
import { stillSignedIn } from './signedIn';
import { systemClockLead } from './systemClockLead';

const exclusively = createMutex();

export const scheduleReminders = (sync: Sync, situation: Situation) =>
  exclusively(async () => {
    const notes = accountStorage<PlanMemory>(AsyncStorage, sync.memberId, 'reminders');
    const { given = [], visitedAt = 0 } = (await notes.get('plan')) ?? {};
    if (!stillSignedIn(sync)) return;

    const [now, lead] = [clock.now(), systemClockLead()];
    const visiting = AppState.currentState !== 'background';
    const { reminders, memory } = deviceSchedule(
      situation,
      { given, visitedAt: visiting ? now : visitedAt },
      now,
    );
    const notifications = reminders.map((reminder) => {
      const { id, at, title, body } = reminder;
      return { id, at: at + lead, title, body, path: placeOf(reminder) };
    });
    await Promise.all([services().push.schedule(notifications), notes.put('plan', memory)]);
  });
