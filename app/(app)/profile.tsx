export { OwnProfileScreen as default } from '@/features/profile/components/OwnProfileScreen';
