import type { Preferences } from '@/domain/account';
import { paths } from '@/domain/paths';
import { HOUR } from '@/domain/time';

import { allowedAmong, attemptsOn, expect, misshapen, test } from './cast';

test('a member changes each of their preferences, to values of the right kind only', async ({
  sandbox,
  deviceOf,
}) => {
  const member = await sandbox.addMember();
  const device = attemptsOn(deviceOf(member));
  const path = paths.settings.doc(member.id);
  const change = (value: unknown, field: string) => device.update(path, { [field]: value });
  const celebrated = { milestone: 7, date: '2027-01-07' };
  const chosen: Preferences = { haptics: false, nudgesOn: false, activitySeenAt: Date.now(), celebrated };
  const forged = {
    id: 'peer',
    haptics: 'on',
    nudgesOn: null,
    activitySeenAt: Date.now() + HOUR,
    celebrated: 7,
    'celebrated.milestone': 'seven',
    'celebrated.date': 'x'.repeat(1000),
    'celebrated.extra': true,
  };

  expect(await allowedAmong(chosen, change)).toEqual(Object.keys(chosen));
  expect(await allowedAmong(forged, change)).toEqual([]);
  expect(
    await allowedAmong(misshapen({ id: member.id, ...chosen }), (data) => device.set(path, data)),
  ).toEqual([]);
});

test('of their profile a member changes the display name alone', async ({ sandbox, deviceOf }) => {
  const member = await sandbox.addMember();
  const device = attemptsOn(deviceOf(member));
  const changes = { id: 'peer', handle: 'taken', avatarKey: 'peer_photo', extra: true, displayName: 'Liv' };

  expect(
    await allowedAmong(changes, (value, field) =>
      device.update(paths.profiles.doc(member.id), { [field]: value }),
    ),
  ).toEqual(['displayName']);
});
