export { EraseAccountScreen } from './components/EraseAccountScreen';
export { MemberSettingsScreen } from './components/MemberSettingsScreen';
export { SuspendedScreen } from './components/SuspendedScreen';
export { ZonePickerRow } from './components/ZonePickerRow';
