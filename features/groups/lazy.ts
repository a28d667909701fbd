export { ChallengeScreen } from './components/ChallengeScreen';
export { DraftRuleScreen } from './components/DraftRuleScreen';
export { EditGroupRuleScreen, GroupRuleScreen, NewGroupRuleScreen } from './components/GroupRuleScreen';
export { GroupScreen } from './components/GroupScreen';
export { GroupSettingsScreen } from './components/GroupSettingsScreen';
export { GroupsScreen } from './components/GroupsScreen';
export { JoinScreen, LinkOffer, LinkTrouble } from './components/JoinScreen';
export { NewChallengeScreen } from './components/NewChallengeScreen';
export { NewGroupScreen } from './components/NewGroupScreen';
