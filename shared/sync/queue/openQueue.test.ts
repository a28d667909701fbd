import fc from 'fast-check';

import type { Commitment } from '@/domain/commitments/commitment';
import { Refusal } from '@/domain/input/refusals';
import { paths } from '@/domain/store/paths';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';
import { RequestError } from '@/shared/services/failures';
import { type Carrier, CARRIERS, type Device, NOON, openDevice, wait } from '@/tests/simulation/device';
import { ANN } from '@/tests/simulation/memoryServer';
import { comment, complete, create, edit, react, remove, rename, unsent } from '@/tests/support/intents';

let ann: Device;
let run: Commitment;
/** Every state of the server, as her peer could read it. */
let seenByPeer: Commitment[];

const item = (fields?: Partial<Commitment>) => unsent(ANN, Date.now(), fields);
const openTab = () => openDevice(ann.server, ann.storage, { hasNetwork: false });
const calls = () => ann.calls.map(({ sent, at }) => `${sent.join(' + ')} at ${(at - NOON) / SECOND}`);
const onDisk = () => [...ann.storage.items.keys()].filter((key) => key.includes('/queue/'));
const storedName = () => ann.server.get(paths.profiles.doc(ANN.id))!.displayName;
const reasons = () => ann.notSent().map(({ verdict }) => verdict.message);
const failWith =
  (error: Error): Carrier =>
  () =>
    Promise.reject(error);
const slowly: Carrier = (deliver) =>
  new Promise((resolve) => setTimeout(() => resolve(deliver()), 5 * SECOND));

beforeEach(async () => {
  jest.useFakeTimers({ now: NOON });
  ann = await openDevice();
  run = item();
  seenByPeer = [];
  ann.server.onCommit(() => seenByPeer.push(...ann.server.seenByPeer()));
});
afterEach(() => jest.clearAllTimers());

describe('sending', () => {
  test('a fault is retried after 2, 4, 8, 16 and then every 32 seconds, and at once on reconnecting', async () => {
    ann.requests = CARRIERS.requestLost;
    await ann.act(create(run));
    await wait(100 * SECOND);
    await ann.setNetwork(false);
    await ann.setNetwork(true);
    expect(calls()).toEqual([0, 2, 6, 14, 30, 62, 94, 100].map((second) => `create at ${second}`));
    expect(ann.crashReports).toEqual([]);
  });

  test('an error that nobody expected reaches the crash reporter once, and costs no action', async () => {
    const error = new TypeError('undefined is not a function');
    ann.requests = failWith(error);
    await ann.act(create(run));
    await wait(MINUTE);
    expect(ann.crashReports).toEqual([error]);
    expect(ann.waiting()).toHaveLength(1);
  });

  test('being told to slow down loses nothing', async () => {
    ann.requests = failWith(new Refusal('too-frequent'));
    await ann.act(create(run));
    ann.requests = CARRIERS.fine;
    await wait(2 * SECOND);
    expect(ann.queued()).toMatchObject([{ verdict: { status: 'applied' } }]);
  });

  test('actions whose replies are lost take effect once', async () => {
    ann.requests = CARRIERS.replyLost;
    await ann.act(create(run), complete(run), comment(run));
    await wait(10 * SECOND);
    ann.requests = CARRIERS.fine;
    await wait(MINUTE);
    expect(ann.server.commitment(run)).toMatchObject({ state: 'done', commentCount: 1 });
    expect(ann.server.ledger).toHaveLength(1);
    expect(ann.queued()).toEqual([]);
  });

  test('an applied action stays on screen until the listeners have caught up', async () => {
    ann.deaf = true;
    await ann.act(create(run));
    await wait(MINUTE);
    expect(ann.shown(run)).toMatchObject({ state: 'open' });
    ann.deaf = false;
    ann.hear();
    await wait(10 * SECOND);
    expect(ann.shown(run)).toMatchObject({ state: 'open' });
    expect([...ann.queued(), ...onDisk()]).toEqual([]);
  });

  test("a week's 500 actions go in at most 25 calls, and none is refused", async () => {
    await ann.setNetwork(false);
    for (let made = 0; made < 500; made += 4) {
      const next = item({ deadline: NOON + 30 * DAY });
      await ann.act(create(next), comment(next), react(next, '🔥'), complete(next));
      ann.sleep(80 * MINUTE);
    }
    await ann.setNetwork(true);
    expect(ann.queued().map(({ verdict }) => verdict?.status)).toEqual(Array(500).fill('applied'));
    expect(ann.calls.length).toBeLessThanOrEqual(25);
  });

  test('under any mix of faults and restarts, each action takes effect once and in order, or is kept as not sent', async () => {
    const steps = fc.array(fc.constantFrom('add', 'addRefused', 'restart', 'offline', 'online', 'wait'), {
      maxLength: 40,
      size: 'max',
    });
    const slowReply: Carrier = (deliver) =>
      new Promise((resolve) => setTimeout(resolve, 10 * SECOND, deliver()));
    const fates = fc.array(fc.constantFrom<Carrier>(...Object.values(CARRIERS), slowReply), {
      maxLength: 30,
      size: 'max',
    });

    await fc.assert(
      fc.asyncProperty(steps, fates, async (script, [...luck]) => {
        const [wanted, unwanted]: string[][] = [[], []];
        ann = await openDevice();
        const gone = item();
        for (const one of [run, gone])
          ann.server.transact((docs) => docs.set(paths.commitments.doc(one.id), one));
        ann.deaf = true;
        ann.server.transact((docs) => docs.remove(paths.commitments.doc(gone.id)));
        ann.requests = (deliver) => (luck.shift() ?? CARRIERS.fine)(deliver);

        for (const [index, step] of script.entries()) {
          const words = `Words ${index}`;
          if (step === 'add' || step === 'addRefused') {
            (step === 'add' ? wanted : unwanted).push(words);
            await ann.act(comment(step === 'add' ? run : gone, words));
          } else if (step === 'restart') await ann.launch();
          else if (step === 'wait') await wait(5 * SECOND);
          else await ann.setNetwork(step === 'online');
        }
        await ann.setNetwork(true);
        for (let round = 0; round < 100 && ann.waiting().length > 0; round++) await wait(15 * SECOND);
        ann.sync.close();

        expect(ann.server.all(paths.comments(run.id)).map(({ body }) => body)).toEqual(wanted);
        expect(ann.server.commitment(run)!.commentCount).toBe(wanted.length);
        expect(ann.notSent()).toMatchObject(unwanted.map((body) => ({ payload: { body } })));
      }),
      { seed: 20270107, numRuns: 100 },
    );
  });
});

describe('what is taken back before it is sent', () => {
  const takingBack = [
    ['deleted', () => remove(run)],
    ['made private', () => edit(run, { visibility: 'private' })],
  ] as const;

  test.each(takingBack)(
    'nobody sees an item that was made and %s on a network with no internet',
    async (_, takeBack) => {
      Object.assign(ann, { requests: CARRIERS.hangs, deaf: true });
      await ann.act(create(run));
      await ann.act(takeBack());
      await wait(MINUTE);
      ann.sleep(2 * HOUR);
      Object.assign(ann, { requests: CARRIERS.fine, deaf: false });
      await wait(MINUTE);
      ann.server.runMinuteJob();
      expect(ann.queued()).toEqual([]);
      expect(seenByPeer).toEqual([]);
    },
  );

  test.each(takingBack)('trying a create again does not publish what was %s since', async (_, takeBack) => {
    ann.requests = CARRIERS.requestLost;
    await ann.act(create(run), takeBack());
    await wait(3 * SECOND);
    ann.requests = CARRIERS.fine;
    ann.sync.queue.retry(ann.waiting()[0].id);
    await wait(0);
    expect(seenByPeer).toEqual([]);
    expect(ann.waiting()).toEqual([]);
  });

  test('a long queue is never cut between an item and its change to private', async () => {
    await ann.setNetwork(false);
    const items = Array.from({ length: 50 }, () => item());
    await ann.act(...items.map(create));
    for (const changes of [{ note: 'One' }, { note: 'Two' }, { visibility: 'private' }] as const) {
      await ann.act(...items.map((one) => edit(one, changes)));
    }
    await ann.setNetwork(true);
    expect(ann.server.all(paths.commitments)).toHaveLength(50);
    expect(seenByPeer.length).toBe(0);
  });

  test('a delete follows a create that arrived without a reply', async () => {
    ann.requests = CARRIERS.replyLost;
    await ann.act(create(run));
    expect(ann.server.commitment(run)).toBeDefined();
    ann.requests = CARRIERS.fine;
    await ann.act(remove(run));
    await wait(2 * SECOND);
    expect(ann.server.commitment(run)).toBeUndefined();
  });
});

describe('refusals', () => {
  test('each keeps its reason, words and photo through a restart until it is dismissed, and the next action goes', async () => {
    const [gone, photo] = [item(), ann.takePhoto()];
    await ann.act(create(run), create(gone));
    await wait(10 * SECOND);
    await ann.setNetwork(false);
    await (await openDevice(ann.server)).act(remove(gone));
    await ann.act(comment(gone, 'Nearly there'), complete(run, { caption: 'Done!', photo }), rename('Anna'));
    ann.sleep(26 * HOUR);
    await ann.setNetwork(true);
    await wait(MINUTE);
    await ann.launch();

    expect(storedName()).toBe('Anna');
    expect(ann.shown(run).state).toBe('failed');
    expect(reasons()).toEqual([
      'That commitment is no longer available.',
      'Deadline passed — outcome is final.',
    ]);
    expect(ann.notSent()).toMatchObject([
      { payload: { body: 'Nearly there' } },
      { payload: { caption: 'Done!', photo } },
    ]);
    expect([...ann.photos]).toEqual([photo.key]);

    await ann.sync.queue.discard(...ann.notSent().map(({ id }) => id));
    expect([...ann.photos, ...onDisk()]).toEqual([]);
  });

  test('what the server would refuse is refused at the tap', async () => {
    await ann.act(create(run));
    ann.sleep(HOUR);
    await expect(ann.act(complete(run))).rejects.toThrow('Deadline passed — outcome is final.');
    expect(calls()).toEqual(['create at 0']);
  });

  test('an action that relied on a refused one is judged again before it goes', async () => {
    await ann.act(create({ ...run, requiresProof: true }));
    ann.deaf = true;
    await (await openDevice(ann.server)).act(remove(run));
    ann.requests = slowly;
    await ann.act(edit(ann.shown(run), { requiresProof: false }));
    await ann.act(complete(ann.shown(run), { caption: 'No photo' }));
    await wait(MINUTE);
    expect(ann.notSent()).toMatchObject([{ kind: 'edit' }, { payload: { caption: 'No photo' } }]);
    expect(calls()).toEqual(['create at 0', 'edit at 0']);
  });

  test.each([
    ['is still there', () => edit(run, { requiresProof: true }), ['complete'], 1],
    ['was deleted', () => remove(run), ['complete', 'comment', 'react'], undefined],
  ])(
    'after a refused completion, the server says whether a commitment that left the cache %s',
    async (_, elsewhere, refused, commentCount) => {
      await ann.act(create(run));
      await wait(10 * SECOND);
      ann.deaf = true;
      await (await openDevice(ann.server)).act(elsewhere());
      ann.requests = slowly;
      await ann.act(complete(run));
      ann.sync.cache.put('own/open', { docs: [], hasMore: false });
      await ann.act(comment(run), react(run, '🔥'));
      await wait(MINUTE);
      expect(ann.notSent().map(({ kind }) => kind)).toEqual(refused);
      expect(ann.server.commitment(run)?.commentCount).toBe(commentCount);
    },
  );
});

describe('photos', () => {
  test('an item made and completed offline stays on screen through a restart, a stale snapshot and a failed upload', async () => {
    await ann.setNetwork(false);
    await ann.act(create(run), complete(run, { photo: ann.takePhoto() }));
    await ann.launch();
    const [shown, steps] = [new Set([ann.shown(run).state]), new Set<string>()];
    const step = (name?: string) => steps.add(`${name} at ${(Date.now() - NOON) / SECOND}`);
    ann.sync.overlay.subscribe(() => shown.add(ann.shown(run)?.state));
    ann.sync.cache.onChange(() => shown.add(ann.shown(run)?.state));
    let stored: string | undefined;
    ann.server.onCommit(() => {
      const state = ann.server.commitment(run)?.state;
      if (state !== stored) step((stored = state));
    });
    ann.uploads = (deliver) => {
      step('upload');
      return Date.now() === NOON ? CARRIERS.requestLost() : CARRIERS.fine(deliver);
    };

    await ann.setNetwork(true);
    await wait(20 * SECOND);
    expect([...steps]).toEqual(['open at 0', 'upload at 0', 'upload at 2', 'done at 2']);
    expect([...shown]).toEqual(['done']);
    expect([...ann.queued(), ...ann.photos]).toEqual([]);
  });

  const tooMany = new Refusal('too-frequent');
  test.each([
    [
      'answers 400',
      failWith(new RequestError('It answered 400.')),
      { problem: { step: 'upload', message: 'It answered 400.' } },
    ],
    ['meets its limit', failWith(tooMany), { problem: { step: 'upload', message: tooMany.message } }],
    ['hangs', CARRIERS.hangs, { stage: 'uploading' }],
  ])(
    'an upload that %s says so, holds up only its own item, and can be begun again',
    async (_, uploads, progress) => {
      const [swim, read] = [item(), item()];
      ann.uploads = uploads;
      await ann.act(create(run), complete(run, { photo: ann.takePhoto() }), comment(run));
      ann.uploads = CARRIERS.fine;
      await ann.act(create(swim), complete(swim, { photo: ann.takePhoto() }), create(read), complete(read));
      expect([run, swim, read].map((one) => ann.server.commitment(one)?.state)).toEqual([
        'open',
        'done',
        'done',
      ]);
      expect(ann.waiting()).toMatchObject([{ kind: 'complete' }, { kind: 'comment' }]);

      const [{ id }] = ann.waiting();
      expect(ann.sync.queue.progress.getState()[id]).toMatchObject(progress);
      ann.sync.queue.retry(id);
      await wait(0);
      expect(ann.server.commitment(run)).toMatchObject({ state: 'done', commentCount: 1 });
    },
  );

  test('a completion whose upload hangs can go without its photo, and keeps its time', async () => {
    ann.uploads = CARRIERS.hangs;
    await ann.act(create(run), complete(run, { photo: ann.takePhoto() }));
    ann.sleep(2 * HOUR);
    await ann.sync.queue.replace(ann.waiting()[0].id, complete(run));
    await wait(0);
    expect(ann.server.commitment(run)?.completion).toMatchObject({ photo: null, completedAt: NOON });
    expect(ann.photos.size).toBe(0);
  });

  test('leaving the app begins the uploads that can still count, before the server has asked for them', async () => {
    await ann.act(create(run));
    ann.requests = CARRIERS.hangs;
    await ann.act(complete(run, { photo: ann.takePhoto() }));
    expect(calls().join()).not.toContain('upload');
    ann.uploads = CARRIERS.requestLost;
    ann.sync.queue.uploadNow();
    await wait(0);
    expect(
      calls()
        .join()
        .match(/upload/g),
    ).toHaveLength(1);

    ann.sleep(26 * HOUR);
    ann.sync.queue.uploadNow();
    expect(
      calls()
        .join()
        .match(/upload/g),
    ).toHaveLength(1);
  });

  test('no photo is uploaded for a completion that can only be refused', async () => {
    await ann.act(create(run));
    await ann.setNetwork(false);
    await ann.act(complete(run, { photo: ann.takePhoto() }));
    ann.sleep(26 * HOUR);
    await ann.setNetwork(true);
    expect(reasons()).toEqual(['Deadline passed — outcome is final.']);
    expect(calls().join()).not.toContain('upload');
  });
});

describe('tabs', () => {
  beforeEach(() => ann.setNetwork(false));

  test('a tab sends what a closed tab left waiting', async () => {
    const closing = await openTab();
    await closing.act(create(run));
    closing.sync.close();
    await ann.setNetwork(true);
    expect(ann.server.commitment(run)).toBeDefined();
  });

  test.each([
    ['made private', () => edit(run, { visibility: 'private' })],
    ['deleted', () => remove(run)],
  ])('a tab does not publish what another tab has %s', async (_, takeBack) => {
    await ann.act(create(run));
    const second = await openTab();
    await ann.act(takeBack());
    await second.setNetwork(true);
    expect(second.queued().map(({ verdict }) => verdict?.status)).toEqual(['applied', 'applied']);
    expect(seenByPeer).toEqual([]);
  });

  test("a delete in one tab does not take another tab's completion with it", async () => {
    await ann.act(create(run));
    const second = await openTab();
    await ann.act(complete(run));
    await expect(second.act(remove(run))).rejects.toThrow('already completed');
    expect(second.queued().map(({ kind }) => kind)).toEqual(['create', 'complete']);
  });

  test('two tabs keep one order, and what both send takes effect once', async () => {
    const second = await openTab();
    await ann.act(rename('Annie'));
    await second.act(rename('Anna'));
    await second.setNetwork(true);
    expect(storedName()).toBe('Anna');
    await (await openDevice(ann.server)).act(rename('Anne'));
    await ann.setNetwork(true);
    expect(storedName()).toBe('Anne');
    expect([...ann.waiting(), ...ann.notSent()]).toEqual([]);
  });

  test('a tab does not bring back a photo that another tab took off a completion', async () => {
    await ann.act(create(run), complete(run, { photo: ann.takePhoto() }));
    const second = await openTab();
    await second.sync.queue.replace(ann.waiting()[1].id, complete(run));
    await ann.setNetwork(true);
    expect(ann.server.commitment(run)?.completion).toMatchObject({ photo: null });
  });
});

describe('storage', () => {
  test('an action that storage refuses is neither shown nor sent', async () => {
    ann.storage.full = true;
    await expect(ann.act(create(run))).rejects.toThrow('full');
    await wait(MINUTE);
    expect([...ann.queued(), ...ann.commitments(), ...ann.calls]).toEqual([]);
  });

  test.each(['fine', 'replyLost'] as const)(
    'a create that was sent (%s) while storage was full can be deleted after a restart',
    async (fate) => {
      await ann.setNetwork(false);
      await ann.act(create(run));
      ann.storage.full = true;
      ann.requests = CARRIERS[fate];
      await ann.setNetwork(true);
      expect(ann.server.commitment(run)).toBeDefined();

      await ann.setNetwork(false);
      ann.storage.full = false;
      ann.requests = CARRIERS.fine;
      await ann.launch();
      await ann.act(remove(run));
      await ann.setNetwork(true);
      expect(ann.server.commitment(run)).toBeUndefined();
    },
  );

  test('a queue in the first format opens whole beside a damaged entry', async () => {
    const id = '5b0c1f1e-7c1d-4b7e-9a55-0d6f3f1c2a10';
    ann.storage.items.set('upheld/accounts/ann/queue/a', '{"version":1,"val');
    ann.storage.items.set(
      `upheld/accounts/ann/queue/${id}`,
      `{"version":1,"value":{"kind":"rename","payload":{"displayName":"Anna"},"id":"${id}","createdAt":5,"attempts":2,"delivered":false}}`,
    );
    await ann.launch();
    expect(storedName()).toBe('Anna');
  });
});
