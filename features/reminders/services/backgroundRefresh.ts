import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { reportUnexpected, type Services } from '@/shared/services/registry';
import { restoreSession } from '@/shared/session/lifecycle';
import { useSession } from '@/shared/session/sessionStore';

import { refreshFromServer } from './refreshFromServer';

const TASK = 'refresh-reminders';

/** The system runs it no more often than this, and usually less often. */
const INTERVAL_MINUTES = 30;

/** An entry calls this at module scope: the system can start the app for the task alone, with no screen. */
export function defineBackgroundRefresh(services: Services) {
  defineTask(TASK, async () => {
    await restoreSession();
    const { sync } = useSession.getState();
    try {
      if (sync) await refreshFromServer(sync);
      return BackgroundTaskResult.Success;
    } catch (error) {
      reportUnexpected(error);
      // As a rule the network is down. What is scheduled stays.
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(services.crashes.report);
}
