export { InviteScreen } from './components/InviteScreen';
export { PeersScreen } from './components/PeersScreen';
export { PersonScreen } from './components/PersonScreen';
export { QrScreen } from './components/QrScreen';
