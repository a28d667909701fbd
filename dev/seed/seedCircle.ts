import type { ClockedServer } from './clockedServer';
import { tellFriends } from './friends';
import { tellGroups } from './groups';
import { tellOpenCommitments } from './openCommitments';
import { tellOutcomes } from './outcomes';
import { tellPeople } from './people';
import { tellAvatars, tellFocus } from './proof';
import { createStory } from './story';

const SUBJECTS = [
  tellPeople,
  tellAvatars,
  tellFocus,
  tellOutcomes,
  tellOpenCommitments,
  tellFriends,
  tellGroups,
];

/** Makes the test accounts and their last three weeks, up to the time on the server's clock. */
export async function seedCircle(server: ClockedServer) {
  const story = createStory(server);
  for (const tell of SUBJECTS) tell(story);
  await story.play();
  return story.members;
}
