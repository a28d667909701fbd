export { EraseAccountScreen as default } from '@/features/settings/components/EraseAccountScreen';
