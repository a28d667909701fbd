export { RemindersHost } from './components/RemindersHost';
export { defineBackgroundRefresh } from './services/backgroundRefresh';
