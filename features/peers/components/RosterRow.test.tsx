import { render } from '@testing-library/react-native';

import { type Account, DEFAULT_PREFERENCES } from '@/domain/accounts/account';
import type { Profile } from '@/domain/social/people';
import { paths } from '@/domain/store/paths';
import { MemberProvider } from '@/shared/hooks/useMember';
import type { MemberDocs } from '@/shared/session/sessionStore';
import { openSilentSync } from '@/tests/support/silentSync';

import { RosterRow } from './RosterRow';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const BO: MemberDocs = {
  access: { id: 'bo', active: true, peerIds: ['ann'], groupIds: [], joinedAt: {}, blockedIds: [] },
  account: { timezone: 'UTC' } as Account,
  profile: { id: 'bo', handle: 'bo_d', displayName: 'Bo Diaz', avatarKey: null },
  preferences: DEFAULT_PREFERENCES,
};

test('a peer’s week and streak are read only once their name has put the row in its place', async () => {
  const sync = await openSilentSync(BO);
  const row = (profile?: Profile) => (
    <MemberProvider sync={sync} docs={BO}>
      <RosterRow id="ann" profile={profile} relationship="peer" first last />
    </MemberProvider>
  );
  const watch = jest.spyOn(sync.watches, 'watch');
  const watched = () => new Set(watch.mock.calls.map(([{ key }]) => key));

  const { rerender, unmount } = render(row());
  const whileUnnamed = watched();
  rerender(row({ id: 'ann', handle: 'ann_l', displayName: 'Ann Lee', avatarKey: null }));
  const onceNamed = watched();
  unmount();
  sync.close();

  expect(whileUnnamed.size).toBe(0);
  expect(onceNamed).toContain('peers/ann/week');
  expect(onceNamed).toContain(paths.streaks.doc('ann'));
});
