export { useReturnFromPicker } from './hooks/useReturnFromPicker';
