export { Byline } from './components/Byline';
export { ReactionPills } from './components/ReactionPills';
export { ThreadPage } from './components/ThreadPage';
