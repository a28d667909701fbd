export { FocusScreen } from './components/FocusScreen';
export { LengthField } from './components/LengthField';
export { useProofSession } from './hooks/useProofSession';
export { useActiveTimer } from './services/activeTimer';
