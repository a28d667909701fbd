export { ProviderReturnScreen as default } from '@/features/auth';
