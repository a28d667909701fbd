export { PeersScreen as default } from '@/features/peers/components/PeersScreen';
