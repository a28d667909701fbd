export { NewGroupScreen as default } from '@/features/groups/components/NewGroupScreen';
