export { BlockedPeopleScreen } from './components/BlockedPeopleScreen';
export { SafetyMenu } from './components/SafetyMenu';
