export { StreakScreen } from './components/StreakScreen';
