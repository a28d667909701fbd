export { ActivityBell } from './components/ActivityBell';
export { describeEvent } from './services/describeEvent';
export { openPlace } from './services/openPlace';
