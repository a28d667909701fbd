export { useSeats } from './hooks/useSeats';
