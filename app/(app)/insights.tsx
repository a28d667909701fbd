export { InsightsScreen as default } from '@/features/insights/components/InsightsScreen';
