import '../global.css';

export { RootFrame as default } from '@/features/shell/components/RootFrame';
export { RootErrorBoundary as ErrorBoundary } from '@/features/shell/components/RootErrorBoundary';
