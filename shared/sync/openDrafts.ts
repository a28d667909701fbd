import { DAY } from '@/domain/time';
import type { ScopedStorage } from '@/shared/services/storage';

/** How long a draft waits for its screen to be opened again. */
export const DRAFT_LIFETIME = 30 * DAY;

type Options = {
  storage: ScopedStorage<{ content: unknown; savedAt: number }>;
  now(): number;
  onStorageFault(error: unknown): void;
};

/** What a member had entered and not yet sent, by name. Read once, so that a form has its draft at its first frame. */
export async function openDrafts({ storage, now, onStorageFault }: Options) {
  const drafts = await storage.all();
  let closed = false;

  function remove(name: string) {
    if (drafts.delete(name)) storage.remove(name).catch(onStorageFault);
  }

  for (const [name, { savedAt }] of drafts) if (savedAt < now() - DRAFT_LIFETIME) remove(name);

  return {
    get: (name: string) => drafts.get(name)?.content,
    put(name: string, content: unknown) {
      if (closed) return;
      const draft = { content, savedAt: now() };
      drafts.set(name, draft);
      storage.put(name, draft).catch(onStorageFault);
    },
    remove,
    close() {
      closed = true;
    },
  };
}
