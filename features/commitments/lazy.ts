export { CommitmentScreen } from './components/CommitmentScreen';
export { CompleteScreen } from './components/CompleteScreen';
export { EditCommitmentScreen } from './components/EditCommitmentScreen';
export { NewCommitmentScreen } from './components/NewCommitmentScreen';
export { RuleForm } from './components/RuleForm';
export { useSaveDraft } from './hooks/useSaveDraft';
export { firstDue } from './services/firstDue';
