export { InboxScreen } from './components/InboxScreen';
