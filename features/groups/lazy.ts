export { DraftRuleScreen } from './components/DraftRuleScreen';
export { GroupRuleScreen } from './components/GroupRuleScreen';
export { GroupScreen } from './components/GroupScreen';
export { GroupSettingsScreen } from './components/GroupSettingsScreen';
export { GroupsScreen } from './components/GroupsScreen';
export { NewGroupScreen } from './components/NewGroupScreen';
