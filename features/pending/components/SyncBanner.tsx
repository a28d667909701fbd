import { router } from 'expo-router';

import { useSyncTrouble } from '@/features/commitments/hooks/useSyncTrouble';
import { Strip } from '@/shared/components/ui/Strip';
import { plural } from '@/shared/format/plural';
import { useWaitingActions } from '@/shared/queue/useQueue';

const LOOKS = {
  offline: { state: 'Offline', icon: 'cloud-offline-outline', tone: 'quiet' },
  slow: { state: 'Syncing', icon: 'cloud-upload-outline', tone: 'quiet' },
  failing: { state: 'Can’t sync', icon: 'alert-circle-outline', tone: 'failed' },
} as const;

/** Above every screen while the device is offline, or while actions are held up. */
export function SyncBanner() {
  const trouble = useSyncTrouble();
  const count = useWaitingActions().length;
  if (!trouble || (count === 0 && trouble !== 'offline')) return null;

  const { state, ...look } = LOOKS[trouble];
  const detail = count === 0 ? 'what you do will sync later' : `${plural(count, 'action')} pending`;
  return <Strip {...look} message={`${state} · ${detail}`} onPress={() => router.navigate('/pending')} />;
}
