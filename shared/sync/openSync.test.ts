import { Refusal } from '@/domain/input/refusals';
import { paths } from '@/domain/store/paths';
import { HOUR, MINUTE, SECOND } from '@/domain/time';
import { followMember } from '@/shared/session/followMember';
import { CARRIERS, type Device, NOON, openDevice, wait } from '@/tests/simulation/device';
import { ANN } from '@/tests/simulation/memoryServer';
import { sampleCommitment } from '@/tests/support/domainSamples';
import { complete, create, edit, react, unsent } from '@/tests/support/intents';

const ACCESS = paths.access.doc(ANN.id);
const run = unsent(ANN, NOON);

let ann: Device;

const connection = () => ann.sync.connection.getState();
const observers = () => [...ann.listeners.keys()];
const removePeer = () => ann.server.transact((docs) => docs.update(ACCESS, { peerIds: [] }));

beforeEach(async () => {
  jest.useFakeTimers({ now: NOON });
  ann = await openDevice();
});
afterEach(() => jest.clearAllTimers());

test.each([
  ['hang', CARRIERS.hangs],
  ['fail', CARRIERS.requestLost],
])('a network on which all requests %s counts as offline until one gets through', async (_, requests) => {
  Object.assign(ann, { requests, deaf: true });
  await ann.act(create(run));
  await wait(20 * SECOND);
  expect(connection().online).toBe(false);

  Object.assign(ann, { requests: CARRIERS.fine, deaf: false });
  await wait(20 * SECOND);
  expect(connection().online).toBe(true);
  expect(ann.server.commitment(run)).toBeDefined();
});

test('a dead network is noticed with nothing to send', async () => {
  Object.assign(ann, { requests: CARRIERS.hangs, deaf: true });
  await ann.launch();
  await wait(25 * SECOND);
  expect(connection().online).toBe(false);
});

test.each([
  ['calls fail', { requests: CARRIERS.requestLost }],
  ['listeners are silent', { deaf: true }],
])('a device is online while only its %s', async (_, trouble) => {
  Object.assign(ann, trouble);
  const changed = jest.fn();
  ann.sync.connection.subscribe(changed);
  await ann.act(create(run));
  await wait(MINUTE);
  expect(changed).not.toHaveBeenCalled();
});

test('listeners that stay silent while the server answers are connected again', async () => {
  ann.deaf = true;
  ann.hear();
  ann.deaf = false;
  await wait(10 * SECOND);
  expect(ann.sync.watches.caughtUp()).toBe(false);
  await wait(10 * SECOND);
  expect(ann.sync.watches.caughtUp()).toBe(true);
});

test('an outdated app says so, and keeps its queue for the update', async () => {
  ann.requests = () => Promise.reject(new Refusal('app-outdated'));
  await ann.act(create(run), complete(run));
  await wait(MINUTE);
  expect(connection()).toEqual({ online: true, appOutdated: true });
  expect(ann.waiting()).toHaveLength(2);
  expect(ann.crashReports).toEqual([]);

  ann.requests = CARRIERS.fine;
  await ann.launch();
  expect(connection().appOutdated).toBe(false);
  expect(ann.server.commitment(run)).toMatchObject({ state: 'done', resolvedAt: NOON });
});

test('what was made private offline in its first hour stays so, however late it arrives', async () => {
  await ann.act(create(run));
  await ann.setNetwork(false);
  await ann.act(edit(run, { visibility: 'private' }));
  await ann.act(
    edit(ann.shown(run), { note: 'Secret' }),
    complete(ann.shown(run), { photo: ann.takePhoto() }),
  );
  ann.sleep(2 * HOUR);
  const seen: unknown[] = [];
  ann.server.onCommit(() => seen.push(...ann.server.seenByPeer()));
  await ann.setNetwork(true);
  expect(ann.server.commitment(run)).toMatchObject({ state: 'done', note: 'Secret' });
  expect(seen).toEqual([]);
});

test.each(['👏', null] as const)(
  'a request that timed out does not overtake a later change to %s',
  async (emoji) => {
    await ann.act(create(run));
    ann.requests = (deliver) => new Promise(() => setTimeout(deliver, 25 * SECOND));
    await ann.act(react(run, '🔥'));
    ann.requests = CARRIERS.fine;
    await ann.act(react(run, emoji));
    await wait(MINUTE);
    expect(ann.server.commitment(run)!.reactions.ann ?? null).toBe(emoji);
    expect(ann.queued()).toEqual([]);
  },
);

test('denials that come of a lost sign-in drop no action, and do not pass for a deleted account', async () => {
  ann.requests = () => {
    ann.auth.currentUser = null;
    observers()[0].onError(new Refusal('not-allowed'));
    return Promise.reject(new Refusal('not-allowed'));
  };
  await ann.act(create(run));
  await wait(MINUTE);
  expect(ann.waiting()).toHaveLength(1);
  expect(ann.calls).toHaveLength(1);
  expect(ann.sync.cache.getDoc(ACCESS)).toMatchObject({ active: true });
});

test('an applied action stays on screen until a broken listener is back', async () => {
  const [openList] = [...ann.listeners].find(([, { target }]) => typeof target !== 'string')!;
  openList.onError(new Error('resource-exhausted'));
  await ann.act(create(run));
  await wait(14 * SECOND);
  expect(ann.shown(run)).toBeDefined();
  expect(ann.queued()).toHaveLength(1);
  await wait(10 * SECOND);
  expect(ann.shown(run)).toBeDefined();
  expect(ann.queued()).toEqual([]);
});

test("a removed peer's items leave storage even when it is full", async () => {
  ann.sync.cache.put('feed', {
    docs: [sampleCommitment({ ownerId: 'bob' })],
    hasMore: false,
    keep: 'always',
  });
  await wait(0);
  expect([...ann.storage.items.values()].join()).toContain('Run 5 km');
  ann.storage.full = true;
  removePeer();
  await wait(0);
  expect([...ann.storage.items.values()].join()).not.toContain('Run 5 km');
});

test("no listener lingers with a removed peer's items", async () => {
  followMember(ann.sync, { onSession() {}, onAccessRevoked() {}, onDeleted() {} });
  const before = observers().length;
  const [leaveBefore, leaveAfter] = ['run', 'swim'].map((id) =>
    ann.sync.watches.watch({ key: paths.commitments.doc(id) }),
  );
  await wait(0);
  expect(observers()).toHaveLength(before + 2);
  leaveBefore();
  removePeer();
  leaveAfter();
  await wait(0);
  expect(observers()).toHaveLength(before);
});

test('a completion that a background task sent still shows when the app is next opened offline', async () => {
  await ann.act(create(run));
  await ann.setNetwork(false);
  await ann.act(complete(run));
  await ann.launch({ withScreens: false });
  await ann.setNetwork(true);
  await wait(MINUTE);
  expect(ann.server.commitment(run)?.state).toBe('done');

  await ann.setNetwork(false);
  await ann.launch();
  expect(ann.shown(run).state).toBe('done');

  await ann.setNetwork(true);
  await wait(MINUTE);
  expect([ann.shown(run).state, ann.queued()]).toEqual(['done', []]);
});
