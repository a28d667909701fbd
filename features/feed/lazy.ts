export { FeedEnd } from './components/FeedEnd';
export { FeedScreen } from './components/FeedScreen';
export { OutcomeCard } from './components/OutcomeCard';
