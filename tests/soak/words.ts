import { randomBytes } from 'node:crypto';

import type { Intent } from '@/domain/actions';

/** No two texts are alike, so each can be found wherever it ends up, under any id. */
export const newWords = () => `words-${randomBytes(6).toString('hex')}`;

export const wordsIn = (value: unknown): string[] =>
  JSON.stringify(value ?? null).match(/words-\w{12}/g) ?? [];

/** What the member typed or chose in an action, apart from what the screen already held. */
export function enteredIn({ kind, payload }: Intent): Record<string, unknown> {
  switch (kind) {
    case 'create':
      return payload.terms;
    case 'edit':
    case 'prefer':
      return payload.changes;
    case 'complete':
      return { caption: payload.caption };
    case 'comment':
      return { body: payload.body };
    case 'react':
      return { emoji: payload.emoji };
    case 'mute':
      return { muted: payload.muted };
    case 'rename':
      return payload;
    case 'saveRoutine':
      return Object.fromEntries(
        Object.entries(payload.terms).filter(([name, value]) => `${value}` !== `${payload.shown?.[name]}`),
      );
    default:
      return {};
  }
}

/** The audience that the screen named when the member acted. */
export function shownAudience({ kind, payload }: Intent) {
  if (kind === 'create' || kind === 'saveRoutine') return payload.terms.visibility;
  if (kind === 'edit') return payload.changes.visibility ?? payload.commitment.visibility;
  if (kind === 'complete') return payload.commitment.visibility;
  return kind === 'comment' ? payload.post.visibility : undefined;
}

/** The id of the commitment or routine that an action is about. */
export function itemOf({ payload }: Intent) {
  if ('commitment' in payload) return payload.commitment.id;
  if ('post' in payload) return payload.post.id;
  if ('commitmentId' in payload) return payload.commitmentId;
  return 'ruleId' in payload ? payload.ruleId : undefined;
}

export const describe = (intent: Intent) =>
  `${intent.kind} ${itemOf(intent) ?? JSON.stringify(intent.payload)} ${JSON.stringify(enteredIn(intent))}`;
