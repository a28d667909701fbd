import { Platform } from 'react-native';

import { createRecordingPush } from '@/dev/client/recordingPush';
import { HOUR } from '@/domain/time';
import { controlAppState } from '@/tests/support/jest/appState';
import { phone, resetPhone, tapOnPhone } from '@/tests/support/notificationCentre';

import type { LocalNotification, PushPermission } from '../registry';
import { createDevicePush } from './createDevicePush';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('@/tests/support/notificationCentre').notificationsLibrary,
);

const SOON = Date.now() + HOUR;

const note = (id: string, fields?: Partial<LocalNotification>): LocalNotification => ({
  id,
  at: SOON,
  title: 'Due at 18:00',
  body: id,
  path: `/commitments/${id}`,
  ...fields,
});

function onDevice(answer: PushPermission = 'granted') {
  resetPhone(answer);
  return {
    push: createDevicePush(),
    tap: tapOnPhone,
    scheduled: () => [...phone.scheduled.values()].map(({ content }) => content.body),
    shown: () => phone.shown.map(({ content }) => content.body),
  };
}

function recorded(answer: PushPermission = 'granted') {
  const { service, record, tap } = createRecordingPush({ answer });
  return {
    push: service,
    tap,
    scheduled: () => record.scheduled.map(({ body }) => body),
    shown: () => record.announced.map(({ body }) => body),
  };
}

describe.each([
  ['the push service of a phone', onDevice],
  ['its stand-in', recorded],
])('%s', (_, start) => {
  test.each(['granted', 'denied'] as const)(
    'is undetermined until asked, and then stays %s',
    async (answer) => {
      const { push } = start(answer);
      expect(await push.permission()).toBe('undetermined');
      expect([await push.register(), await push.permission()]).toEqual([answer, answer]);
    },
  );

  test('replaces the whole schedule, and leaves what is shown', async () => {
    const { push, scheduled, shown } = start();
    await push.announce(note('news'));
    await push.schedule([note('run'), note('read'), note('swim')]);
    await push.schedule([note('run'), note('read', { body: 'read more' }), note('cook')]);
    expect([scheduled(), shown()]).toEqual([['run', 'read more', 'cook'], ['news']]);
  });

  test('clears everything, also what was still being written', async () => {
    const { push, scheduled, shown } = start();
    await Promise.all([
      push.schedule([note('run'), note('read')]),
      push.announce(note('news')),
      push.clear(),
    ]);
    expect([scheduled(), shown()]).toEqual([[], []]);
  });

  test('reports each tap once, the one that started the app too, and none from before a clear', async () => {
    const { push, tap } = start();
    const open = jest.fn();
    tap('/launch');
    const stop = push.onOpen(open);
    tap('/running');
    stop();
    push.onOpen(open)();
    tap('/of-the-last-member');
    await push.clear();
    push.onOpen(open);
    expect(open.mock.calls).toEqual([['/launch'], ['/running']]);
  });
});

test('a phone is given a new time for a moved reminder, never a past one, and keeps the rest untouched', async () => {
  const { push } = onDevice();
  await push.schedule([note('run'), note('read')]);
  const [run, before] = [phone.scheduled.get('run'), Date.now()];
  await push.schedule([note('run'), note('read', { at: SOON + HOUR }), note('now', { at: before })]);

  expect(phone.scheduled.get('run')).toBe(run);
  expect(phone.scheduled.get('read')).toMatchObject({
    content: { data: { path: '/commitments/read' } },
    trigger: { type: 'date', date: SOON + HOUR, channelId: 'reminders' },
  });
  expect((phone.scheduled.get('now')?.trigger as { date: number }).date).toBeGreaterThan(before);
});

test('Android arms what it already lists again after each start and return, and its channels vibrate', async () => {
  const setAppState = controlAppState();
  await onDevice().push.schedule([note('run')]);
  const restarted = createDevicePush();
  async function armsAgain() {
    const before = phone.scheduled.get('run');
    await restarted.schedule([note('run')]);
    return phone.scheduled.get('run') !== before;
  }

  const onAndroid = Platform.OS === 'android';
  expect([await armsAgain(), await armsAgain()]).toEqual([onAndroid, false]);
  setAppState('active');
  expect([await armsAgain(), await armsAgain()]).toEqual([onAndroid, false]);
  expect(phone.channels.get('reminders')).toMatchObject({ enableVibrate: true });
});

test('the alarm outlasts a new schedule, and is cancelled by itself', async () => {
  const { push, scheduled } = onDevice();
  await push.setAlarm(note('break'));
  await push.schedule([note('run')]);
  expect(scheduled()).toEqual(['break', 'run']);
  await push.setAlarm(null);
  expect(scheduled()).toEqual(['run']);
});
