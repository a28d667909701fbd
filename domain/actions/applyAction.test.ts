import { randomUUID } from 'node:crypto';

import { at, sampleSession, sampleTerms } from '@/tests/support/domainSamples';
import * as tap from '@/tests/support/intents';

import { DEFAULT_PREFERENCES } from '../accounts/account';
import { photoKey } from '../commitments/photo';
import { newAccess } from '../social/access';
import { createChangeSet, type Documents } from '../store/changeSet';
import { type Doc, paths } from '../store/paths';
import { NO_STREAK } from '../streaks/streak';
import { DAY, MINUTE } from '../time';
import { ACTIONS, applyAction, type Intent, usagePath } from '.';

const NOW = at('2027-02-10T09:00Z');
const id = 'ann';
const [run, swim] = [tap.unsent({ id }, NOW - 30 * MINUTE), tap.unsent({ id }, NOW)];
const session = sampleSession(run, { id: randomUUID() });
const [ruleId, commentId, key] = [randomUUID(), randomUUID(), photoKey(id, randomUUID())];

const photo = { key: photoKey(id, randomUUID()), width: 4, height: 3 };

const EVERY_KIND: Intent[] = [
  tap.create(run),
  tap.create(swim),
  tap.edit(run, { title: 'Run 10 km' }),
  tap.remove(swim),
  tap.focus({ ...session, state: 'running' }),
  tap.focus(session),
  tap.sessionPhoto(session.id, key),
  tap.complete(run, { session, photo }),
  tap.removePhoto(run, photo.key),
  tap.mute(run),
  tap.react(run, '🔥'),
  tap.comment(run, 'Phew', commentId),
  tap.uncomment(run, commentId),
  { kind: 'saveRoutine', payload: { ruleId, versionId: randomUUID(), shown: null, terms: sampleTerms() } },
  tap.changeRoutine(ruleId, { visibility: 'private' }),
  { kind: 'endRoutine', payload: { ruleId } },
  tap.rename('Annie'),
  { kind: 'prefer', payload: { changes: { haptics: false } } },
];

function newMember(): Documents {
  const account = {
    id,
    createdAt: NOW - DAY,
    timezone: 'UTC',
    formerZones: [],
    streak: NO_STREAK,
    dayDueAt: null,
  };
  const docs = createChangeSet({ get: () => undefined, list: () => [] });
  docs.set(paths.access.doc(id), newAccess(id));
  docs.set(paths.settings.doc(id), { id, ...DEFAULT_PREFERENCES });
  docs.set<Doc>(paths.accounts.doc(id), account);
  docs.set<Doc>(paths.profiles.doc(id), { id });
  for (const uploaded of [key, photo.key]) {
    docs.set(paths.photos.doc(uploaded), { ...photo, id: uploaded, ownerId: id, createdAt: NOW, use: null });
  }
  return docs;
}

/** What the action changes, apart from its quota. */
function apply(committed: Documents, intent: Intent) {
  const docs = createChangeSet(committed);
  const action = { id: randomUUID(), madeAt: NOW, ...intent };
  expect(applyAction(docs, action, { memberId: id, arrivedAt: NOW, committed })).toBeNull();
  docs.changes.delete(usagePath(id));
  return docs;
}

const heldAt = (docs: Documents, changes: Map<string, unknown>) =>
  new Map([...changes.keys()].map((path) => [path, docs.get(path) ?? null]));

test('every kind of action changes something, and nothing more when it is run over its own result', () => {
  expect(new Set(EVERY_KIND.map(({ kind }) => kind))).toEqual(new Set(Object.keys(ACTIONS)));

  let committed = newMember();
  for (const intent of EVERY_KIND) {
    const once = apply(committed, intent);
    const twice = apply(once, intent);
    expect(once.changes).not.toEqual(heldAt(committed, once.changes));
    expect(twice.changes).toEqual(heldAt(once, twice.changes));
    expect(twice.ledgerEntries).toEqual([]);
    committed = once;
  }
});
