export { MissingPage } from './components/MissingPage';
export { RoutineScreen } from './components/RoutineScreen';
export { RoutinesScreen } from './components/RoutinesScreen';
export { RuleRow } from './components/RuleRow';
export { SavedRuleRow } from './components/SavedRuleRow';
export { useCurrentRules, useWhatChangesToday } from './hooks/useCurrentRules';
