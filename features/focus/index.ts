export { FocusHost } from './components/FocusHost';
export { useSavedProof } from './hooks/useRecentSessions';
