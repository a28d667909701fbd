import type { Identified } from '@/dev/seed/actions';
import type { Commitment } from '@/domain/commitments/commitment';
import { abandoned } from '@/domain/commitments/focusTimer';
import { paths } from '@/domain/store/paths';
import { MINUTE } from '@/domain/time';

import { addGroup, addRule } from '../support/groups';
import { focus, startedSession } from '../support/intents';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';

test.beforeEach(({ sandbox }) => sandbox.setTime('2027-02-10T09:00Z'));

async function start(sandbox: Sandbox, member: Identified, fields: object) {
  const session = startedSession(member, sandbox.now(), fields);
  await sandbox.act(member, focus(session));
  return session;
}

const on = ({ id }: Identified) => ({ commitmentId: id, shownOn: id });

async function companyOf(sandbox: Sandbox, { id }: Pick<Commitment, 'id'>) {
  const { focusUntil = null, joinerIds = [] } = (await sandbox.get(paths.commitments.doc(id)))!;
  return { focusUntil, joinerIds };
}

const NOBODY = { focusUntil: null, joinerIds: [] };

test('a shared commitment carries its session and who joined, until each ends', async ({ sandbox }) => {
  const [ann, bo] = [await sandbox.addMember(), await sandbox.addMember()];
  await sandbox.makePeers(ann, bo);
  const essay = await sandbox.addCommitment(ann);
  const focusUntil = sandbox.now() + 25 * MINUTE;
  const anns = await start(sandbox, ann, on(essay));
  const bos = await start(sandbox, bo, { shownOn: essay.id });
  await sandbox.act(ann, focus(anns));
  expect(await companyOf(sandbox, essay)).toEqual({ focusUntil, joinerIds: [bo.id] });
  expect(JSON.stringify(await sandbox.get(paths.focusSessions.doc(bos.id)))).not.toContain(essay.id);

  await sandbox.act(bo, focus(abandoned(bos, sandbox.now())));
  expect(await companyOf(sandbox, essay)).toEqual({ focusUntil, joinerIds: [] });
  // Another device knows the session only as the server stores it.
  await sandbox.act(
    ann,
    focus(abandoned((await sandbox.get(paths.focusSessions.doc(anns.id)))!, sandbox.now())),
  );
  expect(await companyOf(sandbox, essay)).toEqual(NOBODY);
});

test('a session that is private, was shown as private, is unlinked or is over shows to nobody', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const [essay, diary] = [
    await sandbox.addCommitment(ann),
    await sandbox.addCommitment(ann, { visibility: 'private' }),
  ];
  const startedAt = sandbox.now();
  await start(sandbox, ann, on(diary));
  await start(sandbox, ann, { commitmentId: essay.id });
  await start(sandbox, ann, { shownOn: essay.id });
  sandbox.advance(25 * MINUTE);
  await start(sandbox, ann, { ...on(essay), startedAt });
  expect([await companyOf(sandbox, essay), await companyOf(sandbox, diary)]).toEqual([NOBODY, NOBODY]);
});

test('nobody shows as joining unless a session runs, they may see it and its owner has not blocked them', async ({
  sandbox,
}) => {
  const [ann, bo, blocked, stranger] = await Promise.all([1, 2, 3, 4].map(() => sandbox.addMember()));
  const reading = (await addRule(sandbox, ann, await addGroup(sandbox, ann, [bo, blocked]))).on('2027-02-10');
  await sandbox.command(ann, 'block', { personId: blocked.id });
  await start(sandbox, bo, on(reading));
  expect(await companyOf(sandbox, reading)).toEqual(NOBODY);

  await start(sandbox, ann, on(reading));
  await start(sandbox, blocked, { shownOn: reading.id });
  const strangers = await start(sandbox, stranger, on(reading));
  const alone = { focusUntil: sandbox.now() + 25 * MINUTE, joinerIds: [] };
  expect(await companyOf(sandbox, reading)).toEqual(alone);
  await sandbox.act(stranger, focus(abandoned(strangers, sandbox.now())));
  expect(await companyOf(sandbox, reading)).toEqual(alone);
});
