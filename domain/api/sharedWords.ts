import type { WordFilter } from '../actions';
import type { Commitment } from '../commitments/commitment';
import { Refusal } from '../input/refusals';
import { wordsRefusal } from '../input/wordFilter';
import type { RecurringRule } from '../recurrence/rule';
import type { Profile } from '../social/people';
import type { Comment } from '../social/thread';
import { type ChangeSet, createChangeSet, type Documents, mergeChangeSet } from '../store/changeSet';
import { type Doc, paths } from '../store/paths';
import type { CommandInput, CommandName } from './commands';

// Which words of a command or an action reach other members, and so must pass the word filter.

const termsWords = ({ title, note }: { title: string; note: string }) => [title, note];

const SHARED_BY_COMMAND: { [Name in CommandName]?: (input: CommandInput<Name>) => string[] } = {
  onboard: ({ displayName, handle }) => [displayName, handle],
  createGroup: ({ name, rules }) => [name, ...rules.flatMap(({ terms }) => termsWords(terms))],
  renameGroup: ({ name }) => [name],
  setChallenge: ({ stake }) => [stake],
  saveRule: ({ terms }) => termsWords(terms),
};

export const commandWordsRefusal = <Name extends CommandName>(name: Name, input: CommandInput<Name>) =>
  wordsRefusal(...(SHARED_BY_COMMAND[name]?.(input) ?? []));

const isShared = (item?: { visibility: string }) => item !== undefined && item.visibility !== 'private';

/** By the name of the collection. */
const SHARED_IN: Record<string, (doc: never, docs: Documents) => string[]> = {
  profiles: ({ displayName }: Profile) => [displayName],
  recurring: ({ versions }: RecurringRule) => versions.filter(isShared).flatMap(termsWords),
  comments: ({ commitmentId, body }: Comment, docs) =>
    isShared(docs.get(paths.commitments.doc(commitmentId))) ? [body] : [],
  commitments(commitment: Commitment) {
    const { recurringId, completion } = commitment;
    if (!isShared(commitment)) return [];
    // An occurrence's terms were judged with its rule.
    return [
      ...(recurringId ? [] : termsWords(commitment)),
      ...(completion ? [completion.caption, completion.context] : []),
    ];
  },
};

const collectionOf = (path: string) => path.split('/').at(-2)!;

function sharedAt(path: string, docs: Documents) {
  const wordsOf = SHARED_IN[collectionOf(path)];
  const doc = wordsOf && docs.get<Doc>(path);
  return doc ? wordsOf(doc as never, docs) : [];
}

const newlyShared = (path: string, before: Documents, after: Documents) =>
  sharedAt(path, after).filter((words) => !sharedAt(path, before).includes(words));

/** Leaves refused words off a post. A title that could not be shared makes it private. */
function withhold(done: Commitment, before: Documents, after: ChangeSet) {
  const path = paths.commitments.doc(done.id);
  const written = done.completion!;
  const allowed = (words: string) => (wordsRefusal(words) ? '' : words);
  const completion = { ...written, caption: allowed(written.caption), context: allowed(written.context) };
  after.set(path, { ...done, completion });
  if (wordsRefusal(...newlyShared(path, before, after))) {
    after.set(path, { ...done, visibility: 'private' });
    return null;
  }
  after.set(paths.completions(done.id).doc(completion.id), completion);
  // The device keeps a refused action, with its words, until the member dismisses it.
  return new Refusal('words-withheld');
}

/** Judges an action by what it wrote, so that no kind of action, and no change of audience, can slip past. */
export const filterActionWords: WordFilter = (docs, apply) => {
  const trial = createChangeSet(docs);
  try {
    apply(trial);
  } catch (error) {
    // A change to Private stands even when its action is refused.
    mergeChangeSet(docs, trial);
    throw error;
  }

  const changed = [...trial.changes.keys()];
  const commitments = changed
    .filter((path) => collectionOf(path) === 'commitments')
    .map((path) => ({ was: docs.get<Commitment>(path), now: trial.get<Commitment>(path) }));
  const openedComments = commitments.flatMap(({ was, now }) =>
    was && !isShared(was) && isShared(now)
      ? Object.keys(was.commentAuthors ?? {}).map(paths.comments(was.id).doc)
      : [],
  );
  const refusal = wordsRefusal(
    ...[...changed, ...openedComments].flatMap((path) => newlyShared(path, docs, trial)),
  );
  if (!refusal) return mergeChangeSet(docs, trial);

  // Words never cost a completion.
  const done = commitments.find(({ was, now }) => now?.completion && !was?.completion)?.now;
  if (!done) throw refusal;
  const withheld = withhold(done, docs, trial);
  mergeChangeSet(docs, trial);
  if (withheld) throw withheld;
};
