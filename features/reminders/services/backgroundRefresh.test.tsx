import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { createRecordingPush } from '@/dev/client/recordingPush';
import type { Notice } from '@/domain/social/notices';
import type { Doc } from '@/domain/store/paths';
import { selectLocally } from '@/domain/store/query';
import { HOUR } from '@/domain/time';
import { clock } from '@/shared/services/clock/clock';
import type { Remote, Target } from '@/shared/services/firebase/remote';
import { provideServices, type Services } from '@/shared/services/registry';
import { setSession, useSession } from '@/shared/session/sessionStore';
import { openSync } from '@/shared/sync/openSync';
import { at, sampleCommitment, sampleRule } from '@/tests/support/domainSamples';
import { sampleMember } from '@/tests/support/reminders';

import { defineBackgroundRefresh } from './backgroundRefresh';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock('@/shared/session/lifecycle', () => ({ restoreSession: async () => undefined }));

const NOW = at('2027-02-10T12:00Z');
const RUN = sampleCommitment();

const nudge = (actorId: string, createdAt: number): Notice => ({
  id: `nudge_${createdAt}`,
  kind: 'nudge',
  actorId,
  commitmentId: RUN.id,
  subject: RUN.title,
  createdAt,
});

/** Ann's phone with the app closed. `stored` is what the server holds, by path. */
async function closedApp(systemClockLead = 0) {
  AppState.currentState = 'background';
  jest.spyOn(clock, 'now').mockReturnValue(NOW);
  jest.spyOn(Date, 'now').mockReturnValue(NOW + systemClockLead);
  await AsyncStorage.clear();

  const ann = sampleMember({ peerIds: ['ben'], blockedIds: ['cid'] });
  const stored: Record<string, (Doc & Record<string, unknown>)[]> = {
    'access/ann': [ann],
    'accounts/ann': [ann],
    'settings/ann': [{ id: 'ann', activitySeenAt: 10 }],
    'profiles/ben': [{ id: 'ben', displayName: 'Ben' }],
    'profiles/cid': [{ id: 'cid', displayName: 'Cid' }],
    commitments: [RUN],
  };
  const find = (target: Target<Doc>) =>
    typeof target === 'string'
      ? (stored[target] ?? [])
      : selectLocally(stored[target.from.path] ?? [], [target]);
  const read = jest.fn(async (target: Target<Doc>) => find(target));
  const command = jest.fn();
  const sync = await openSync({
    memberId: 'ann',
    storage: AsyncStorage,
    remote: { read, command, listen: () => jest.fn(), reconnect: async () => undefined } as unknown as Remote,
    clock,
    newId: () => 'action',
    uploadPhoto: jest.fn(),
    releasePhoto: jest.fn(),
    onError: jest.fn(),
    onStorageFault: jest.fn(),
  });
  sync.setNetwork(true);
  setSession({ stage: 'loading', sync });

  const { service, record } = createRecordingPush({ permission: 'granted' });
  const services = { push: service, crashes: { report: jest.fn() } } as unknown as Services;
  provideServices(services);
  defineBackgroundRefresh(services);
  const [name, task] = jest.mocked(defineTask).mock.lastCall!;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(name, expect.anything());
  return { stored, find, read, command, sync, record, wake: () => task({} as never) };
}

afterEach(() => useSession.getState().sync?.close());

test('it schedules by the system’s own clock, and drops what another device finished', async () => {
  const { stored, record, wake } = await closedApp(-2 * HOUR);
  expect(await wake()).toBe(BackgroundTaskResult.Success);
  expect(record.scheduled).toMatchObject([
    { at: at('2027-02-10T15:00Z'), body: RUN.title, path: '/commitments/run' },
  ]);

  stored.commitments = [{ ...RUN, state: 'done' }];
  await wake();
  expect(record.scheduled).toEqual([]);
});

test('it leaves out an occurrence that was finished before a late job made its day', async () => {
  const { stored, record, wake } = await closedApp();
  stored['accounts/ann'] = stored['access/ann'] = [sampleMember({ dayDueAt: at('2027-02-10T00:00Z') })];
  stored['accounts/ann/recurring'] = [sampleRule(0)];
  stored.commitments = [{ ...RUN, id: 'read_ann_2027-02-10', state: 'done', resolvedAt: NOW }];
  await wake();
  expect(record.scheduled[0]).toMatchObject({ at: at('2027-02-11T08:00Z'), body: 'Read ten pages' });
});

test('it does not count as a visit', async () => {
  const { stored, record, wake } = await closedApp();
  stored['access/ann'] = stored['accounts/ann'] = [sampleMember({ inactivityOn: true })];
  await wake();
  expect(record.scheduled[1]).toMatchObject({ at: at('2027-02-13T09:00Z'), path: '/' });
});

test('it announces unseen activity once, and never a reminder, an answered request or a blocked person’s', async () => {
  const { stored, record, wake } = await closedApp();
  const reminder: Notice = {
    id: 'm',
    kind: 'morning',
    commitmentId: null,
    title: '',
    body: '',
    createdAt: 13,
  };
  const accepted: Notice = { id: 'request', kind: 'peerRequest', actorId: 'ben', createdAt: 12 };
  const inbox = [nudge('ben', 10), nudge('ben', 11), nudge('cid', 12), accepted, reminder];
  stored['accounts/ann/inbox'] = inbox;
  await wake();
  inbox.push(nudge('ben', 14));
  await wake();
  await wake();
  expect(record.announced).toMatchObject([
    { id: 'nudge_11', title: 'Ben nudged you', body: RUN.title, path: '/commitments/run' },
    { id: 'nudge_14' },
  ]);
});

test('it sends what is waiting first, so the server’s older word brings no reminder back', async () => {
  const { stored, command, sync, record, wake } = await closedApp();
  command.mockRejectedValueOnce(new Error('No signal')).mockImplementation(async () => {
    stored.commitments = [];
    return [{ status: 'applied', arrivedAt: NOW }];
  });
  for (const key of ['access/ann', 'accounts/ann'])
    sync.cache.put(key, { docs: stored[key], hasMore: false });
  await sync.queue.add({ kind: 'delete', payload: { commitment: RUN } });
  await wake();
  expect([record.calls, record.scheduled]).toEqual([['schedule'], []]);
});

test('offline, it keeps the schedule', async () => {
  const { read, record, wake } = await closedApp();
  await wake();
  read.mockRejectedValue(new Error('No signal'));
  expect(await wake()).toBe(BackgroundTaskResult.Failed);
  expect(record.scheduled).toHaveLength(1);
});

test('a sign-out in the middle of it leaves nothing scheduled, shown or stored', async () => {
  const { stored, find, read, sync, record, wake } = await closedApp();
  stored['accounts/ann/inbox'] = [nudge('ben', 11)];
  read.mockImplementationOnce(async (target) => {
    setSession({ stage: 'signedOut' });
    sync.close();
    return find(target);
  });
  await wake();
  await wake();
  expect([record.calls, await AsyncStorage.getAllKeys()]).toEqual([[], []]);
});
