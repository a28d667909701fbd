import { asActiveMember, dateAt, DEFAULT_PREFERENCES, DEFAULT_REMINDERS } from '@/domain/accounts/account';
import type { Action } from '@/domain/actions';
import { type ActionResult, applyBatch, batchSchema, parseBatch } from '@/domain/actions/batch';
import { openDueDays } from '@/domain/actions/openDays';
import { failedFields } from '@/domain/commitments/commitment';
import { missCount } from '@/domain/commitments/week';
import { CLOCK_TOLERANCE } from '@/domain/input/limits';
import { canSee, newAccess } from '@/domain/social/access';
import { type ChangeSet, createChangeSet, type Documents } from '@/domain/store/changeSet';
import { type Collection, type Doc, type DocPath, paths } from '@/domain/store/paths';
import { rulesOf } from '@/domain/store/queries';
import { collectionName, selectLocally } from '@/domain/store/query';
import type { LedgerEntry } from '@/domain/streaks/ledger';
import { NO_STREAK } from '@/domain/streaks/streak';
import { DAY } from '@/domain/time';

export const ANN = { id: 'ann', timezone: 'Europe/Berlin', formerZones: [] };

const PEER = { ...newAccess('bob'), peerIds: [ANN.id] };

export type Request = { actions: Action[]; deviceTime: number };

/** Ann's account on a server with no Firebase: the real judge of actions, over documents in memory. */
export function memoryServer() {
  const collections: Record<string, Record<string, Doc>> = {};
  const watchers = new Set<() => void>();
  const ledger: LedgerEntry[] = [];

  const collectionOf = (path: string) => (collections[path.slice(0, path.lastIndexOf('/'))] ??= {});
  const get = <T>(path: DocPath<T>) => collectionOf(path)[path] as T | undefined;
  const all = <T extends Doc>({ path }: Collection<T>) => Object.values(collections[path] ?? {}) as T[];
  const collectionGroup = <T extends Doc>(from: Collection<T>) =>
    Object.keys(collections)
      .filter((path) => collectionName({ path }) === collectionName(from))
      .flatMap((path) => all({ ...from, path }));
  const committed: Documents = {
    get,
    list: (spec) =>
      selectLocally((spec.collectionGroup ? collectionGroup : all)(spec.from), [spec]).slice(0, spec.limit),
  };
  const member = () => asActiveMember(get(paths.access.doc(ANN.id)), get(paths.accounts.doc(ANN.id)))!;

  function transact<Result>(work: (docs: ChangeSet) => Result) {
    const docs = createChangeSet(committed);
    const result = work(docs);
    docs.changes.forEach((doc, path) => {
      if (doc) collectionOf(path)[path] = doc;
      else delete collectionOf(path)[path];
    });
    ledger.push(...docs.ledgerEntries);
    if (docs.changes.size > 0) [...watchers].forEach((watcher) => watcher());
    return result;
  }

  function openDays(docs: ChangeSet) {
    const now = Date.now();
    const ann = { ...member(), lastSeenAt: now };
    if (ann.dayDueAt === null || ann.dayDueAt > now) return;
    docs.update(paths.accounts.doc(ann.id), openDueDays(docs, ann, committed.list(rulesOf(ann.id)), now));
  }

  function failOverdue(docs: ChangeSet) {
    for (const { id, state, deadline, week } of all(paths.commitments)) {
      if (state !== 'open' || deadline > Date.now()) continue;
      docs.update(paths.commitments.doc(id), failedFields({ deadline }));
      docs.addToLedger({
        memberId: ANN.id,
        date: dateAt(ANN, deadline),
        figure: 'failed',
        amount: missCount({ week }),
      });
    }
  }

  function sweepThreads(docs: ChangeSet) {
    for (const { id } of all(paths.threadSweeps)) {
      docs.remove(paths.threadSweeps.doc(id));
      if (get(paths.commitments.doc(id))) continue;
      for (const { path } of [paths.comments(id), paths.reactions(id)]) {
        Object.keys(collections[path] ?? {}).forEach(docs.remove);
      }
    }
  }

  transact((docs) => {
    const { id } = ANN;
    const createdAt = Date.now() - 30 * DAY;
    docs.set(paths.access.doc(id), { ...newAccess(id), peerIds: [PEER.id] });
    docs.set(paths.profiles.doc(id), { id, handle: id, displayName: 'Ann', avatarKey: null });
    docs.set(paths.settings.doc(id), { id, ...DEFAULT_PREFERENCES });
    docs.set(paths.accounts.doc(id), {
      ...ANN,
      ...DEFAULT_REMINDERS,
      createdAt,
      lastSeenAt: createdAt,
      streak: NO_STREAK,
      dayDueAt: null,
      morningDueAt: createdAt,
      inactivityDueAt: null,
    });
  });

  return {
    ...committed,
    all,
    member,
    ledger,
    transact,
    commitment: ({ id }: Doc) => get(paths.commitments.doc(id)),
    /** Each commitment that her peer may read now, with its comments. */
    seenByPeer: () =>
      all(paths.commitments)
        .filter((commitment) => canSee(PEER, commitment))
        .map((commitment) => ({ ...commitment, comments: all(paths.comments(commitment.id)) })),
    onCommit(watcher: () => void) {
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },
    sendActions(request: Request): ActionResult[] {
      const { actions, deviceTime } = batchSchema.parse(JSON.parse(JSON.stringify(request)));
      const arrivedAt = Date.now();
      if (Math.abs(deviceTime - arrivedAt) > CLOCK_TOLERANCE)
        return actions.map(() => ({ status: 'deferred' }));
      const { results, errors } = transact((docs) =>
        applyBatch(docs, parseBatch(actions), { memberId: ANN.id, arrivedAt, committed }),
      );
      if (errors.length > 0) throw errors[0];
      transact(sweepThreads);
      return results;
    },
    storePhoto(id: string) {
      const record = { id, ownerId: ANN.id, width: 1, height: 1, createdAt: Date.now() };
      if (get(paths.photos.doc(id))) return;
      transact((docs) => docs.set(paths.photos.doc(id), { ...record, use: null, expiresAt: null }));
    },
    runMinuteJob: () => [openDays, failOverdue].forEach(transact),
  };
}

export type MemoryServer = ReturnType<typeof memoryServer>;
