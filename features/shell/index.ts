export { MainTabs } from './components/MainTabs';
export { MemberFrame } from './components/MemberFrame';
export { MissingPageScreen } from './components/MissingPageScreen';
export { RootErrorBoundary } from './components/RootErrorBoundary';
export { RootFrame } from './components/RootFrame';
export { SessionLoadingScreen } from './components/SessionLoadingScreen';
export { ReturnFromSignIn, SendToSignIn } from './components/SignInDetour';
export { memberScreen } from './memberScreen';
