import NetInfo from '@react-native-community/netinfo';

import { onReturnToApp } from './onReturnToApp';

export function watchNetwork(onChange: (online: boolean) => void) {
  // The default reachability check would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
  // iOS tells a suspended app of no change, and a stale "offline" would hold up the queue.
  onReturnToApp(NetInfo.refresh);
}
