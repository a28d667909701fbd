export { SyncBanner } from './components/SyncBanner';
