export { BlockedPeopleScreen as default } from '@/features/safety/components/BlockedPeopleScreen';
