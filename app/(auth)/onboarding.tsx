export { NewMemberScreen as default } from '@/features/auth/components/NewMemberScreen';
