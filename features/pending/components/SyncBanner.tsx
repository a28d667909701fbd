import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { showToast } from '@/shared/components/feedback/toast';
import { Strip } from '@/shared/components/ui/Strip';
import { useSync } from '@/shared/hooks/useMember';
import { useRefusedActions, useWaitingActions } from '@/shared/hooks/useQueue';
import { useSyncTrouble } from '@/shared/hooks/useSyncTrouble';
import type { Sync } from '@/shared/sync/openSync';
import { isRefused } from '@/shared/sync/queue/queuedAction';
import { plural } from '@/shared/utils/format/words';

import { describeAction } from '../services/describeAction';

const LOOKS = {
  offline: { state: 'Offline', icon: 'cloud-offline-outline', tone: 'quiet' },
  slow: { state: 'Syncing', icon: 'cloud-upload-outline', tone: 'quiet' },
  failing: { state: 'Can’t sync', icon: 'alert-circle-outline', tone: 'failed' },
  outdated: { state: 'Update Upheld', icon: 'sparkles-outline', tone: 'calm' },
} as const;

/** The banner counts the rest. */
const MOST_TOASTS = 3;

const openPending = () => router.navigate('/pending');

/** Gives each refusal a toast that names its item. */
const announceRefusals = (sync: Sync) =>
  sync.queue.store.subscribe(({ actions }, before) => {
    const earlier = new Map(before.actions.map((action) => [action.id, action]));
    // Describing a new action notes its post's title, which may be gone by the time of a refusal.
    for (const action of actions) if (!earlier.has(action.id)) describeAction(action, sync);

    const justRefused = actions.filter(isRefused).filter(({ id }) => !earlier.get(id)?.verdict);
    for (const action of justRefused.slice(0, MOST_TOASTS)) {
      showToast(action.verdict.message, 'error', describeAction(action, sync).title);
    }
  });

function NotSentStrip({ count }: { count: number }) {
  if (usePathname() === '/pending') return null;
  const message = `${plural(count, 'action')} not sent`;
  return <Strip icon="alert-circle-outline" tone="failed" message={message} onPress={openPending} />;
}

/** Above every screen while the device is offline, or while actions are held up or were refused. */
export function SyncBanner() {
  const sync = useSync();
  const trouble = useSyncTrouble();
  const waiting = useWaitingActions().length;
  const refused = useRefusedActions().length;
  useEffect(() => announceRefusals(sync), [sync]);

  if (!trouble) return refused > 0 && <NotSentStrip count={refused} />;
  const { state, ...look } = LOOKS[trouble];
  const counts = [
    waiting > 0 && `${plural(waiting, 'action')} pending`,
    refused > 0 && `${refused} not sent`,
  ];
  const detail = counts.filter(Boolean).join(' · ') || 'what you do will sync later';
  return <Strip {...look} message={`${state} · ${detail}`} onPress={openPending} />;
}
