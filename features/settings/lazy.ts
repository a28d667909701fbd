export { EraseAccountScreen } from './components/EraseAccountScreen';
export { MemberSettingsScreen } from './components/MemberSettingsScreen';
export { ZonePickerRow } from './components/ZonePickerRow';
