import { createStore } from 'zustand/vanilla';

import { type Action, commitmentIdOf, type PendingAction } from '@/domain/actions';
import { editedFields } from '@/domain/commitment';
import type { Shelf } from '@/shared/device/shelf';
import { inTurn } from '@/shared/sync/inTurn';

export type JournalOptions = {
  shelf: Shelf<PendingAction>;
  now(): number;
  newId(): string;
  /** The action has left the queue, for whatever reason. */
  onGone(action: PendingAction): void;
  onStorageFault(error: unknown): void;
};

/** The pending actions, in order. Browser tabs share the disk, so it has the last word over memory. */
export async function openJournal({ shelf, now, newId, onGone, onStorageFault }: JournalOptions) {
  const store = createStore(() => ({ actions: [] as PendingAction[] }));
  const actions = () => store.getState().actions;
  const exclusively = inTurn();
  /** Those whose latest change storage refused. */
  const unsaved = new Set<string>();

  /** Of any other, an attempt that storage refused to record may have been forgotten. */
  const addedHere = new Set<string>();

  const latest = async (id: string) =>
    unsaved.has(id) ? actions().find((action) => action.id === id) : shelf.get(id);

  async function catchUp() {
    const unseen = new Set(await shelf.keys());
    const kept = actions().filter(({ id }) => unseen.delete(id) || unsaved.has(id));
    const added = await shelf.read([...unseen].filter((id) => !unsaved.has(id)));
    if (added.size === 0 && kept.length === actions().length) return;
    store.setState({ actions: [...kept, ...added.values()].sort((a, b) => a.createdAt - b.createdAt) });
  }

  function noteUnsaved(error: unknown, ids: string[]) {
    ids.forEach((id) => unsaved.add(id));
    onStorageFault(error);
  }

  function show(changed: PendingAction) {
    store.setState({ actions: actions().map((action) => (action.id === changed.id ? changed : action)) });
  }

  async function remove(unwanted: (action: PendingAction) => boolean) {
    const gone = actions().filter(unwanted);
    const ids = gone.map(({ id }) => id);
    await shelf.remove(...ids).catch((error: unknown) => noteUnsaved(error, ids));
    store.setState({ actions: actions().filter((action) => !unwanted(action)) });
    gone.forEach(onGone);
  }

  /** An edit or a delete of what has never been sent changes the create itself. True if that is all it takes. */
  async function fold({ kind, payload }: Action<'edit' | 'delete'>) {
    const concerned = (action: Action) => commitmentIdOf(action) === payload.commitment.id;
    const first = actions().find(concerned);
    const create = first && (await latest(first.id));
    if (create?.kind !== 'create' || create.attempts > 0) return false;
    // Another tab may have completed it while this one still showed it open.
    if (actions().some((action) => action.kind === 'complete' && concerned(action))) return false;

    if (kind === 'delete') {
      await remove(concerned);
      return addedHere.has(create.id);
    }
    const commitment = { ...create.payload.commitment, ...editedFields(payload.changes) };
    const edited = {
      ...create,
      payload: { commitment, folded: { ...create.payload.folded, ...payload.changes } },
    };
    await shelf.put(edited.id, edited);
    show(edited);
    return true;
  }

  await catchUp();

  return {
    store,
    latest,
    /** Takes in what other tabs have added or removed. */
    catchUp: () => exclusively(catchUp).catch(onStorageFault),
    /** The action is on disk before any screen shows it. Rejects, changing nothing, if storage refuses. */
    add: (action: Action) =>
      exclusively(async () => {
        await catchUp();
        if ((action.kind === 'edit' || action.kind === 'delete') && (await fold(action))) return;
        const createdAt = Math.max(now(), (actions().at(-1)?.createdAt ?? 0) + 1);
        const pending = { ...action, id: newId(), createdAt, attempts: 0, delivered: false };
        await shelf.put(pending.id, pending);
        addedHere.add(pending.id);
        store.setState({ actions: [...actions(), pending] });
      }),
    /** Resolves to undefined if the action has left the queue. */
    update: (id: string, change: (action: PendingAction) => PendingAction) =>
      exclusively(async () => {
        const held = await latest(id);
        if (!held) return void (await remove((action) => action.id === id));
        const changed = change(held);
        try {
          await shelf.put(id, changed);
          unsaved.delete(id);
        } catch (error) {
          noteUnsaved(error, [id]);
          // After a restart, the stored copy would pass for unsent.
          if (changed.delivered) await shelf.remove(id).catch(onStorageFault);
        }
        show(changed);
        return changed;
      }),
    remove: (...ids: string[]) => exclusively(() => remove(({ id }) => ids.includes(id))),
  };
}
