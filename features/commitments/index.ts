export { CommitmentRow } from './components/CommitmentRow';
export { Countdown } from './components/Countdown';
export { STATE_NAMES, StateMark } from './components/StateMark';
export { UndoBar, UndoHost } from './components/UndoBar';
export { describeWeek } from './services/describeWeek';
