import type { Compare, Records } from './records';
import { describe, enteredIn, itemOf, shownAudience, wordsIn } from './words';
import type { Deed, World } from './world';

const isShared = ({ visibility }: { visibility: string }) => visibility !== 'private';

/** What a member wrote or marked as private has reached nobody else, unless they went on to share it knowingly. */
export function checkAudiences({ deeds, notSent, readers }: World, records: Records, compare: Compare) {
  const { commitments, routines, commentsOn } = records;
  const sharedWords = new Set(
    wordsIn([
      [...commitments.values()].filter(isShared).map((one) => [one, commentsOn(one.id)]),
      [...routines.values()].map(({ versions }) => versions.filter(isShared)),
    ]),
  );
  const switchesTo = (visibility: string, deed: Deed) =>
    (deed.kind === 'edit' || (deed.kind === 'saveRoutine' && deed.payload.shown !== null)) &&
    enteredIn(deed).visibility === visibility;
  const shares = deeds.filter((deed) => switchesTo('peers', deed) && !notSent.has(deed.id));

  for (const deed of deeds.filter((one) => shownAudience(one) === 'private')) {
    const item = itemOf(deed)!;
    const sharesOfItem = shares.filter((share) => itemOf(share) === item);

    for (const words of wordsIn(enteredIn(deed))) {
      const hadInView = ({ kind, payload }: Deed) =>
        deed.kind === 'comment'
          ? kind === 'edit' && payload.commitment.commentCount > 0
          : wordsIn(payload).includes(words);
      if (sharesOfItem.some(hadInView)) continue;
      const subject = `${words} in ${describe(deed)}`;
      const others = [...(readers.get(words) ?? [])].filter((id) => id !== deed.device.member.id);
      compare(`The audience of ${subject}`, sharedWords.has(words) ? 'shared' : 'private', 'private');
      compare(`Others who were sent ${subject}`, others, []);
    }

    // Between two devices, the order of arrival decides.
    const mayFollow = (share: Deed) =>
      share.device !== deed.device || deeds.indexOf(share) > deeds.indexOf(deed);
    const stored = commitments.get(item) ?? routines.get(item)?.versions.at(-1);
    if (stored && switchesTo('private', deed) && !sharesOfItem.some(mayFollow)) {
      compare(`The audience after ${describe(deed)}`, stored.visibility, 'private');
    }
  }
}
