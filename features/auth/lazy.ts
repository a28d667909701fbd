export { NewMemberScreen } from './components/NewMemberScreen';
export { LinkWelcomeScreen } from './components/LinkWelcomeScreen';
