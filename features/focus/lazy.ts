export { FocusingFriends } from './components/FocusingFriends';
export { FocusScreen } from './components/FocusScreen';
export { LengthField } from './components/LengthField';
export { useProofSession } from './hooks/useProofSession';
export { useActiveTimer } from './services/activeTimer';
