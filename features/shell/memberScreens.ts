// Reached only through memberScreen.tsx.

// A browser runs a module at its first use. This gets the actions ready before the first tap.
import '@/domain/actions/batch';

export { InboxScreen } from '@/features/activity/lazy';
export { LinkWelcomeScreen, NewMemberScreen } from '@/features/auth/lazy';
export {
  CommitmentScreen,
  CompleteScreen,
  EditCommitmentScreen,
  NewCommitmentScreen,
} from '@/features/commitments/lazy';
export { FeedScreen } from '@/features/feed/lazy';
export { FocusScreen } from '@/features/focus/lazy';
export {
  ChallengeScreen,
  DraftRuleScreen,
  EditGroupRuleScreen,
  GroupRuleScreen,
  GroupScreen,
  GroupSettingsScreen,
  GroupsScreen,
  JoinScreen,
  NewChallengeScreen,
  NewGroupRuleScreen,
  NewGroupScreen,
} from '@/features/groups/lazy';
export { ArticleScreen } from '@/features/legal/lazy';
export { InviteScreen, PeersScreen, PersonScreen, QrScreen } from '@/features/peers/lazy';
export { PendingScreen } from '@/features/pending/lazy';
export { InsightsScreen, OwnProfileScreen } from '@/features/profile/lazy';
export {
  AwayScreen,
  EditRoutineScreen,
  NewRoutineScreen,
  RoutineScreen,
  RoutinesScreen,
} from '@/features/recurring/lazy';
export { BlockedPeopleScreen } from '@/features/safety/lazy';
export { EraseAccountScreen, MemberSettingsScreen, SuspendedScreen } from '@/features/settings/lazy';
export { StreakScreen } from '@/features/streak/lazy';
