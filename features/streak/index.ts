export { FlameButton } from './components/FlameButton';
export { MilestoneHost } from './components/MilestoneHost';
export { StreakAtStakeCallout } from './components/StreakAtStakeCallout';
export { useOwnStreak } from './hooks/useOwnStreak';
