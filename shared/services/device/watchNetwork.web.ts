export function watchNetwork(onChange: (online: boolean) => void) {
  const report = () => onChange(navigator.onLine);
  addEventListener('online', report);
  addEventListener('offline', report);
  report();
}
