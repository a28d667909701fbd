export { PermissionCard } from './components/PermissionCard';
export { PunctualityRow, remindersMayBeLate } from './components/PunctualityRow';
