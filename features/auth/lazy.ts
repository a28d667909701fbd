export { NewMemberScreen } from './components/NewMemberScreen';
