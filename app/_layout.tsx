import '../global.css';

export { RootFrame as default } from '@/features/shell';
export { RootErrorBoundary as ErrorBoundary } from '@/features/shell';
