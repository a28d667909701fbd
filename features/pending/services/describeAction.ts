import type { Intent } from '@/domain/actions';
import { routineAt, rulePath } from '@/domain/actions/ruleChanges';
import type { Commitment } from '@/domain/commitments/commitment';
import { isolate, quoted } from '@/domain/input/text';
import { changedRuleTerms, latestTerms, type RuleEdit } from '@/domain/recurrence/rule';
import { canSee } from '@/domain/social/access';
import { type Doc, type DocPath, paths } from '@/domain/store/paths';
import type { IconName } from '@/shared/components/ui/Icon';
import type { Sync } from '@/shared/sync/openSync';
import { type KnownPerson, PEOPLE_KEY } from '@/shared/sync/peopleLoader';

/** `words` are what the member typed for it. */
type Description = { icon: IconName; title: string; words?: (string | undefined)[] };

const SESSION_STATES = {
  running: 'started',
  finished: 'finished',
  interrupted: 'interrupted',
  abandoned: 'ended early',
};

/** Other people's words never reach the queue's storage. This names their posts while the app stays open. */
const postsSeen = new WeakMap<Sync, Map<string, Commitment>>();

function find<T extends Doc>({ overlay, cache }: Sync, collection: string, path: DocPath<T>) {
  return (overlay.getState().expected[collection]?.[path] as T | undefined) ?? cache.documents.get(path);
}

function nameOfPost(sync: Sync, { id, ownerId }: { id: string; ownerId: string | null }) {
  const { cache, memberId } = sync;
  const seen = postsSeen.get(sync) ?? new Map<string, Commitment>();
  const post = find(sync, 'commitments', paths.commitments.doc(id)) ?? seen.get(id);
  const access = cache.getDoc(paths.access.doc(memberId));
  if (post && access && canSee(access, post)) {
    postsSeen.set(sync, seen.set(id, post));
    return quoted(post.title);
  }
  seen.delete(id);
  if (ownerId === memberId) return 'your commitment';
  const owner = cache.get<KnownPerson>(PEOPLE_KEY)?.docs.find((person) => person.id === ownerId)?.profile;
  return owner ? `${isolate(owner.displayName)}’s commitment` : 'a friend’s commitment';
}

function describeRoutineEdit({ shown, terms }: RuleEdit): Description {
  const { title, note, active, ...others } = shown ? changedRuleTerms(shown, terms) : terms;
  const onlyPauses = shown && active !== undefined && Object.keys(others).length === 0;
  const verb = onlyPauses ? (active ? 'Resume' : 'Pause') : 'Save';
  return { icon: 'repeat', title: `${verb} the routine ${quoted(terms.title)}`, words: [title, note] };
}

/** An action as the member would put it, naming its commitment or routine. */
export function describeAction({ kind, payload }: Intent, sync: Sync): Description {
  switch (kind) {
    case 'create': {
      const { title, note } = payload.terms;
      return { icon: 'add', title: `Create ${quoted(title)}`, words: [title, note] };
    }
    case 'edit': {
      const { title, note } = payload.changes;
      return {
        icon: 'create-outline',
        title: `Edit ${quoted(title ?? payload.commitment.title)}`,
        words: [title, note],
      };
    }
    case 'delete':
      return { icon: 'trash-outline', title: `Delete ${quoted(payload.commitment.title)}` };
    case 'complete':
      return {
        icon: 'checkmark',
        title: `Complete ${quoted(payload.commitment.title)}${payload.photo ? ' with a photo' : ''}`,
        words: [payload.caption, payload.context],
      };
    case 'react': {
      const deed = payload.emoji ? `React with ${payload.emoji} to` : 'Remove your reaction to';
      return { icon: 'happy-outline', title: `${deed} ${nameOfPost(sync, payload.post)}` };
    }
    case 'comment':
      return {
        icon: 'chatbubble-outline',
        title: `Comment on ${nameOfPost(sync, payload.post)}`,
        words: [payload.body],
      };
    case 'uncomment':
      return { icon: 'trash-outline', title: `Delete a comment on ${nameOfPost(sync, payload.post)}` };
    case 'mute':
      return {
        icon: 'notifications-outline',
        title: `${payload.muted ? 'Mute' : 'Unmute'} the comments on ${nameOfPost(sync, payload.post)}`,
      };
    case 'removePhoto':
      return { icon: 'trash-outline', title: `Remove the photo from ${nameOfPost(sync, payload.post)}` };
    case 'focus': {
      const { plannedMinutes, state, commitmentId: id, ownerId } = payload.session;
      const link = id ? ` for ${nameOfPost(sync, { id, ownerId })}` : '';
      return {
        icon: 'timer-outline',
        title: `${plannedMinutes}-minute focus session ${SESSION_STATES[state]}${link}`,
      };
    }
    case 'sessionPhoto':
      return { icon: 'image-outline', title: 'Add a photo to a focus session' };
    case 'saveRoutine':
      return describeRoutineEdit(payload);
    case 'endRoutine': {
      const rule = find(sync, 'recurring', rulePath(routineAt(payload.ruleId, sync.memberId)));
      return {
        icon: 'repeat',
        title: rule ? `End the routine ${quoted(latestTerms(rule).title)}` : 'End a routine',
      };
    }
    case 'rename':
      return {
        icon: 'person-outline',
        title: `Change your name to ${quoted(payload.displayName)}`,
        words: [payload.displayName],
      };
    case 'prefer':
      return { icon: 'settings-outline', title: 'Save your settings' };
  }
}
