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

/** The pending actions, in order, in memory and on disk. */
export async function openJournal({ shelf, now, newId, onGone, onStorageFault }: JournalOptions) {
  const restored = [...(await shelf.all()).values()].sort((a, b) => a.createdAt - b.createdAt);
  const store = createStore(() => ({ actions: restored }));
  const actions = () => store.getState().actions;
  const exclusively = inTurn();

  function show(changed: PendingAction) {
    store.setState({ actions: actions().map((action) => (action.id === changed.id ? changed : action)) });
  }

  async function remove(unwanted: (action: PendingAction) => boolean) {
    const gone = actions().filter(unwanted);
    await shelf.remove(...gone.map(({ id }) => id)).catch(onStorageFault);
    store.setState({ actions: actions().filter((action) => !unwanted(action)) });
    gone.forEach(onGone);
  }

  /** An edit or a delete of what has never been sent changes the create itself. */
  async function fold({ kind, payload }: Action<'edit' | 'delete'>) {
    const concerned = (action: Action) => commitmentIdOf(action) === payload.commitment.id;
    const first = actions().find(concerned);
    // From disk, where another browser tab's attempt shows too.
    const create = first && (await shelf.get(first.id));
    if (create?.kind !== 'create' || create.attempts > 0 || first?.attempts) return false;

    if (kind === 'delete') {
      await remove(concerned);
    } else {
      const commitment = { ...create.payload.commitment, ...editedFields(payload.changes) };
      const folded = { ...create, payload: { commitment } };
      await shelf.put(folded.id, folded);
      show(folded);
    }
    return true;
  }

  return {
    store,
    /** The action is on disk before any screen shows it. Rejects, changing nothing, if storage refuses. */
    add: (action: Action) =>
      exclusively(async () => {
        if ((action.kind === 'edit' || action.kind === 'delete') && (await fold(action))) return;
        const createdAt = Math.max(now(), (actions().at(-1)?.createdAt ?? 0) + 1);
        const pending = { ...action, id: newId(), createdAt, attempts: 0, delivered: false };
        await shelf.put(pending.id, pending);
        store.setState({ actions: [...actions(), pending] });
      }),
    /** Resolves to undefined if the action has left the queue. */
    update: (id: string, change: (action: PendingAction) => PendingAction) =>
      exclusively(async () => {
        const held = actions().find((action) => action.id === id);
        if (!held) return undefined;
        const changed = change(held);
        await shelf.put(id, changed).catch(onStorageFault);
        show(changed);
        return changed;
      }),
    remove: (...ids: string[]) => exclusively(() => remove(({ id }) => ids.includes(id))),
  };
}
