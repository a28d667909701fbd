export { CodeSignInScreen } from './components/CodeSignInScreen';
export { ProviderReturnScreen } from './components/ProviderReturnScreen';
export { openedLink } from './services/notes';
