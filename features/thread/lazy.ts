export { Byline, useByline } from './components/Byline';
export { NudgeButton } from './components/NudgeButton';
export { ReactionPills } from './components/ReactionPills';
export { ThreadPage } from './components/ThreadPage';
export { useLatestComment } from './hooks/useComments';
export { useIsThreadOpen } from './hooks/useIsThreadOpen';
export { useOpenThread } from './hooks/useOpenThread';
