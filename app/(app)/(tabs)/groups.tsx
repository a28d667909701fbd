export { GroupsScreen as default } from '@/features/groups/components/GroupsScreen';
