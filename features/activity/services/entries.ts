import { isActivityEvent, type Notice } from '@/domain/social/notices';

import { describeEvent } from './describeEvent';

/** A card in Activity: one notice, or several of a kind about one commitment. */
export type Entry = { id: string; latest: Notice; notices: Notice[]; isNew: boolean };

/** The notices come newest first, and an entry stands where its newest does. New ones never join those already seen. */
export function entriesOf(notices: Notice[], isUnseen: (notice: Notice) => boolean): Entry[] {
  const entries = new Map<string, Entry>();
  for (const notice of notices) {
    const isNew = isUnseen(notice);
    const repeats = isActivityEvent(notice) && 'commitmentId' in notice;
    const id = repeats ? [notice.kind, notice.commitmentId, isNew].join() : notice.id;
    const entry = entries.get(id) ?? { id, latest: notice, notices: [], isNew };
    entry.notices.push(notice);
    entries.set(id, entry);
  }
  return [...entries.values()];
}

/** `deed` follows the names of the actors, of whom the latest comes first. */
export function describeEntry({ latest, notices }: Entry) {
  if (!isActivityEvent(latest)) return { actorIds: [], deed: latest.title, detail: latest.body };
  const actorIds = [...new Set(notices.filter(isActivityEvent).map(({ actorId }) => actorId))];
  const { deed, detail } = describeEvent(latest);
  const [, ...otherEmoji] = new Set(
    notices.flatMap((notice) => (notice.kind === 'reaction' ? notice.emoji : [])),
  );
  return { actorIds, deed: deed + otherEmoji.join(''), detail };
}
