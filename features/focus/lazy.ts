export { FocusScreen } from './components/FocusScreen';
export { LengthField } from './components/LengthField';
export { useProofSession } from './hooks/useProofSession';
