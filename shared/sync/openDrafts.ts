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
  const leftOver = new Set(drafts.keys());
  let closed = false;

  function remove(name: string) {
    leftOver.delete(name);
    if (drafts.delete(name)) storage.remove(name).catch(onStorageFault);
  }

  for (const [name, { savedAt }] of drafts) if (savedAt < now() - DRAFT_LIFETIME) remove(name);

  return {
    get: (name: string) => drafts.get(name)?.content,
    /** Whether a form has a draft that it has not shown yet, counting its parts, such as `<name>/photo`. */
    wasLeftOver: (name: string) => [...leftOver].some((key) => `${key}/`.startsWith(`${name}/`)),
    put(name: string, content: unknown) {
      if (closed) return;
      const draft = { content, savedAt: now() };
      leftOver.delete(name);
      drafts.set(name, draft);
      storage.put(name, draft).catch(onStorageFault);
    },
    remove,
    close() {
      closed = true;
    },
  };
}
