export { MemberSettingsScreen as default } from '@/features/settings/components/MemberSettingsScreen';
