import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { placeOf } from '@/domain/notices';
import type { Situation } from '@/domain/reminders';
import { clock } from '@/shared/clock/clock';
import { accountShelf } from '@/shared/device/shelf';
import { services } from '@/shared/services/current';
import { inTurn } from '@/shared/sync/inTurn';
import type { Sync } from '@/shared/sync/openSync';

import { deviceSchedule, type PlanMemory } from './deviceSchedule';
import { stillSignedIn } from './signedIn';
import { systemClockLead } from './systemClockLead';

const inOrder = inTurn();

export const scheduleReminders = (sync: Sync, situation: Situation) =>
  inOrder(async () => {
    const notes = accountShelf<PlanMemory>(AsyncStorage, sync.memberId, 'reminders');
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
