export { CodeSignInScreen as default } from '@/features/auth';
