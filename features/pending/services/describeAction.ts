import type { Action } from '@/domain/actions';
import type { IconName } from '@/shared/components/ui/Icon';

const SESSION_STATES = {
  running: 'started',
  finished: 'finished',
  interrupted: 'interrupted',
  abandoned: 'ended early',
};

/** An action in the member's words. */
export function describeAction({ kind, payload }: Action): { icon: IconName; title: string } {
  switch (kind) {
    case 'create':
      return { icon: 'add', title: `Create “${payload.commitment.title}”` };
    case 'edit':
      return { icon: 'create-outline', title: `Edit “${payload.changes.title ?? payload.commitment.title}”` };
    case 'delete':
      return { icon: 'trash-outline', title: `Delete “${payload.commitment.title}”` };
    case 'complete':
      return {
        icon: 'checkmark',
        title: `Complete “${payload.commitment.title}”${payload.completion.photo ? ' with a photo' : ''}`,
      };
    case 'react':
      return {
        icon: 'happy-outline',
        title: payload.emoji ? `React with ${payload.emoji}` : 'Remove a reaction',
      };
    case 'comment':
      return { icon: 'chatbubble-outline', title: `Comment “${payload.comment.body}”` };
    case 'uncomment':
      return { icon: 'trash-outline', title: 'Delete a comment' };
    case 'focus': {
      const { plannedMinutes, state } = payload.session;
      return {
        icon: 'timer-outline',
        title: `${plannedMinutes}-minute focus session ${SESSION_STATES[state]}`,
      };
    }
    case 'sessionPhoto':
      return { icon: 'image-outline', title: 'Add a photo to a focus session' };
    case 'saveRoutine':
      return { icon: 'repeat', title: `Save the routine “${payload.version.title}”` };
    case 'endRoutine':
      return { icon: 'repeat', title: 'End a routine' };
    case 'rename':
      return { icon: 'person-outline', title: `Change your name to “${payload.displayName}”` };
    case 'prefer':
      return { icon: 'settings-outline', title: 'Save your settings' };
  }
}
