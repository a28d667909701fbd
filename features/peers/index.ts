export { useIncomingRequestCount } from './hooks/usePendingLinks';
