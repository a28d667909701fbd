export { CodeSignInScreen as default } from '@/features/auth/components/CodeSignInScreen';
