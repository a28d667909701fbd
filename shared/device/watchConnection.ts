import NetInfo from '@react-native-community/netinfo';

export function watchConnection(onChange: (online: boolean) => void) {
  // The default reachability check would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
