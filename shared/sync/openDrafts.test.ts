import { accountStorage } from '@/shared/services/storage';
import { memoryStorage } from '@/tests/support/memoryStorage';

import { DRAFT_LIFETIME, openDrafts } from './openDrafts';

test("a draft is its account's alone, is not written after sign-out, and does not wait for ever", async () => {
  const disk = memoryStorage();
  const open = (memberId: string, now = 0) =>
    openDrafts({
      storage: accountStorage(disk, memberId, 'drafts'),
      now: () => now,
      onStorageFault: jest.fn(),
    });
  const drafts = await open('ann');
  drafts.put('comment', 'Well d');
  drafts.close();
  drafts.put('comment', 'Well done');

  expect((await open('bo')).get('comment')).toBeUndefined();
  expect((await open('ann', DRAFT_LIFETIME)).get('comment')).toBe('Well d');
  expect((await open('ann', DRAFT_LIFETIME + 1)).get('comment')).toBeUndefined();
  expect(await disk.getAllKeys()).toEqual([]);
});
