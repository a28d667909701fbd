export { StreakScreen as default } from '@/features/streak/components/StreakScreen';
