export { PermissionCard } from './components/PermissionCard';
export { PunctualityRow, remindersMayBeLate } from './components/PunctualityRow';
export { askPermission, usePushPermission } from './services/permission';
export { systemClockLead } from './services/systemClockLead';
