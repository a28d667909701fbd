export { PendingScreen as default } from '@/features/pending/components/PendingScreen';
