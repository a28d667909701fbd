import { inviteLink, invitingHandle } from './inviteLinks';

const SITE = 'https://upheld.example';

it.each([
  inviteLink(SITE, 'ann_1'),
  ' HTTPS://UPHELD.EXAMPLE/INVITE/ANN_1\n',
  `${SITE}/invite/@ann_1/`,
  `${SITE}/invite/ann_1?from=chat#top`,
])('reads the handle in %j', (scanned) => {
  expect(invitingHandle(SITE, scanned)).toBe('ann_1');
});

it.each([
  '',
  'ann_1',
  'WIFI:S:home;T:WPA;P:secret;;',
  'https://elsewhere.example/invite/ann_1',
  'https://upheld.example.org/invite/ann_1',
  `${SITE}/invite/`,
  `${SITE}/invite/ann_1/../../settings`,
  `${SITE}/invite/${'a'.repeat(21)}`,
])('finds no handle in %j', (scanned) => {
  expect(invitingHandle(SITE, scanned)).toBeNull();
});
