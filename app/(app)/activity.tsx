export { InboxScreen as default } from '@/features/activity/components/InboxScreen';
