import { randomUUID } from 'node:crypto';

import { paths } from '@/domain/store/paths';

import { sampleTerms } from '../support/domainSamples';
import { changeRoutine, comment, complete, create, edit, rename, ruleEdit, unsent } from '../support/intents';
import { pathsMentioning } from '../support/mentions';
import { expect, test } from '../support/server';
import { resultsOf, verdictOf } from '../support/verdicts';

const SLUR = 'faggot';
const REFUSED = 'words-refused';

test('no name, handle, group or shared text takes a slur', async ({ sandbox }) => {
  const [ann, newcomer] = await Promise.all([sandbox.addMember(), sandbox.addNewcomer()]);
  const post = await sandbox.addCommitment(ann);
  const group = { groupId: randomUUID(), name: 'Scunthorpe bastards', inviteeIds: [], rules: [] };
  await sandbox.command(ann, 'createGroup', group);
  const rule = { ...ruleEdit(randomUUID(), { note: SLUR }), shown: null };

  for (const [caller, name, input] of [
    [newcomer, 'onboard', { ...newcomer, displayName: SLUR }],
    [newcomer, 'onboard', { ...newcomer, handle: `${SLUR}_1` }],
    [ann, 'createGroup', { ...group, groupId: randomUUID(), name: SLUR }],
    [ann, 'createGroup', { ...group, groupId: randomUUID(), rules: [rule] }],
    [ann, 'renameGroup', { ...group, name: SLUR }],
    [ann, 'saveRule', { ...group, ...rule }],
  ] as const) {
    expect(await verdictOf(sandbox.command(caller, name, input)), name).toBe(REFUSED);
  }
  const intents = [
    rename(SLUR),
    create(unsent(ann, sandbox.now(), { title: SLUR })),
    edit(post, { note: SLUR }),
    comment(post, SLUR),
    { kind: 'saveRoutine', payload: rule } as const,
  ];
  expect(await resultsOf(sandbox.send(ann, ...intents))).toEqual(intents.map(() => REFUSED));
  const mentions = await pathsMentioning(sandbox.db, [SLUR]);
  expect(mentions.filter((path) => !path.includes('/receipts/'))).toEqual([]);
  expect(await resultsOf(sandbox.send(ann, comment(post, 'Fuck yes, Dickens!')))).toEqual(['applied']);
});

test('a private item takes any words, and is judged with its thread when it is shared', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const titled = unsent(ann, sandbox.now(), { title: SLUR, visibility: 'private' });
  const discussed = unsent(ann, sandbox.now(), { visibility: 'private' });
  const [ruleId, terms] = [randomUUID(), sampleTerms({ title: SLUR, visibility: 'private' })];
  const routine = {
    kind: 'saveRoutine',
    payload: { ruleId, versionId: randomUUID(), shown: null, terms },
  } as const;
  expect(
    await resultsOf(sandbox.send(ann, create(titled), create(discussed), comment(discussed, SLUR), routine)),
  ).toEqual(Array(4).fill('applied'));

  const shared = { visibility: 'peers' } as const;
  const sharing = sandbox.send(
    ann,
    edit(titled, shared),
    edit({ ...discussed, commentCount: 1 }, shared),
    changeRoutine(ruleId, shared, terms),
    edit(titled, { ...shared, title: 'Kinder words' }),
  );
  expect(await resultsOf(sharing)).toEqual([REFUSED, REFUSED, REFUSED, 'applied']);
  expect(await sandbox.get(paths.commitments.doc(discussed.id))).toMatchObject({ visibility: 'private' });
});

test('a completion with refused words counts once, without them, and its device is told to keep them', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const post = await sandbox.addCommitment(ann);
  const action = { ...complete(post, { caption: SLUR, context: 'In the rain' }), id: randomUUID() };
  for (let sends = 0; sends < 2; sends += 1)
    expect(await resultsOf(sandbox.send(ann, action))).toEqual(['words-withheld']);

  const completion = { caption: '', context: 'In the rain' };
  expect(await sandbox.get(paths.commitments.doc(post.id))).toMatchObject({
    state: 'done',
    visibility: 'peers',
    completion,
  });
  expect(await pathsMentioning(sandbox.db, [SLUR])).toEqual([]);
  expect(await sandbox.get(paths.streaks.doc(ann.id))).toMatchObject({ current: 1 });
  expect(await sandbox.all(paths.streakDays)).toMatchObject([{ completions: 1 }]);
});

test('the completion of a commitment whose title was refused counts, as a private one', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const item = unsent(ann, sandbox.now(), { title: SLUR });
  const sent = sandbox.send(ann, create(item), complete(item, { caption: SLUR }));

  expect(await resultsOf(sent)).toEqual([REFUSED, 'applied']);
  expect(await sandbox.get(paths.commitments.doc(item.id))).toMatchObject({
    state: 'done',
    visibility: 'private',
    title: SLUR,
    completion: { caption: SLUR },
  });
});
