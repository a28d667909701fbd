export { PendingScreen } from './components/PendingScreen';
