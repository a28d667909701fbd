import type { Preferences } from '@/domain/accounts/account';
import { paths } from '@/domain/store/paths';
import { HOUR } from '@/domain/time';

import { forged, rename } from '../support/intents';
import { expect, test } from '../support/server';
import { resultsOf } from '../support/verdicts';

const prefer = (changes: object) => ({ kind: 'prefer', payload: { changes } }) as const;

test('a member changes each of their preferences, to values of the right kind only', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const celebrated = { milestone: 7, date: '2027-01-07' };
  const chosen: Preferences = { haptics: false, nudgesOn: false, activitySeenAt: sandbox.now(), celebrated };
  for (const [name, value] of Object.entries(chosen)) await sandbox.act(ann, prefer({ [name]: value }));

  const malformed = [
    { haptics: 'on' },
    { nudgesOn: null },
    { celebrated: 7 },
    { celebrated: { ...celebrated, milestone: 'seven' } },
    { celebrated: { ...celebrated, date: 'x'.repeat(1000) } },
  ];
  expect(await resultsOf(sandbox.send(ann, ...malformed.map(prefer)))).toEqual(
    malformed.map(() => 'invalid-input'),
  );
  await sandbox.act(
    ann,
    prefer({
      id: 'ben',
      extra: true,
      activitySeenAt: sandbox.now() + HOUR,
      celebrated: { ...celebrated, extra: true },
    }),
  );
  expect(await sandbox.all(paths.settings)).toEqual([{ id: ann.id, ...chosen }]);
});

test('of their profile a member changes the display name alone', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const profile = await sandbox.get(paths.profiles.doc(ann.id));
  await sandbox.act(
    ann,
    forged(rename('Liv'), { id: 'ben', handle: 'taken', avatarKey: 'ben_photo', extra: true }),
  );
  expect(await sandbox.all(paths.profiles)).toEqual([{ ...profile, displayName: 'Liv' }]);
});
