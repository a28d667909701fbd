export { MissingPageScreen as default } from '@/features/shell';
