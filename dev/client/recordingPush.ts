import type { Alarm, LocalNotification, PushPermission, PushService } from '@/shared/services/registry';

export type PushRecord = {
  permission: PushPermission;
  /** What the member says when asked for permission. */
  answer: PushPermission;
  calls: ('register' | 'schedule' | 'announce' | 'clear')[];
  scheduled: LocalNotification[];
  announced: LocalNotification[];
  alarm?: Alarm | null;
};

export type PushSetup = Partial<Pick<PushRecord, 'permission' | 'answer'>>;

export function createRecordingPush({ permission = 'undetermined', answer = 'granted' }: PushSetup = {}) {
  const record: PushRecord = { permission, answer, calls: [], scheduled: [], announced: [] };
  const listeners = new Set<(path: string) => void>();
  /** The tap that starts the app comes before anything listens. */
  let unheard: string | undefined;

  const service: PushService = {
    permission: async () => record.permission,
    async register() {
      record.calls.push('register');
      if (record.permission === 'undetermined') record.permission = record.answer;
      return record.permission;
    },
    async schedule(notifications) {
      record.calls.push('schedule');
      record.scheduled = notifications;
    },
    async announce(notification) {
      record.calls.push('announce');
      record.announced.push(notification);
    },
    async setAlarm(alarm) {
      record.alarm = alarm;
    },
    async clear() {
      record.calls.push('clear');
      record.scheduled = [];
      record.announced = [];
      record.alarm = null;
      unheard = undefined;
    },
    onOpen(open) {
      if (unheard) open(unheard);
      unheard = undefined;
      listeners.add(open);
      return () => void listeners.delete(open);
    },
  };

  function tap(path: string) {
    if (listeners.size === 0) unheard = path;
    listeners.forEach((open) => open(path));
  }

  return { service, record, tap };
}
