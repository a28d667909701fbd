export { MissingPageScreen as default } from '@/shared/components/shell/MissingPageScreen';
