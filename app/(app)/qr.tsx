export { QrScreen as default } from '@/features/invites/components/QrScreen';
