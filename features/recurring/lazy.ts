export { AwayRow, AwayScreen } from './components/AwayScreen';
export { MissingPage } from './components/MissingPage';
export { EditRoutineScreen, NewRoutineScreen, RoutineScreen } from './components/RoutineScreen';
export { RoutinesScreen } from './components/RoutinesScreen';
export { RuleRow } from './components/RuleRow';
export { SavedRuleRow } from './components/SavedRuleRow';
export { TrackRecordView } from './components/TrackRecordView';
export { useCurrentRules, useWhatChangesToday } from './hooks/useCurrentRules';
