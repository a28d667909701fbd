export { RoutinesScreen as default } from '@/features/routines/components/RoutinesScreen';
