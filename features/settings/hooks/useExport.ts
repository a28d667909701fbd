import { useEffect, useRef, useState } from 'react';

import { askToConfirm } from '@/shared/components/feedback/confirm';
import { showToast } from '@/shared/components/feedback/toast';
import { useMember } from '@/shared/hooks/useMember';
import { useWaitingActions } from '@/shared/hooks/useQueue';
import { services } from '@/shared/services/registry';
import { plural } from '@/shared/utils/format/words';

import { discardArchiveFile } from '../services/archiveFile';
import { type Archive, type FailedStep, runExport } from '../services/runExport';
import type { ArchiveProgress } from '../services/writeArchive';

const askToGoOnWithout = (waiting: number) =>
  askToConfirm({
    title: `${plural(waiting, 'action is', 'actions are')} waiting to sync`,
    message: 'The archive holds only what has reached the server.',
    confirmLabel: 'Export anyway',
  });

function tellFault(message: string, error: unknown) {
  services().crashes.report(error);
  showToast(message, 'error');
}

export const saveArchive = ({ handOver }: Archive) =>
  handOver().catch((error) => tellFault('The archive couldn’t be saved. Try again.', error));

/** One export at a time. It ends with its screen, which leaves no copy on the device. */
export function useExport() {
  const { profile, zone } = useMember();
  const waiting = useWaitingActions().length;
  const running = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<ArchiveProgress | null>(null);
  const [failedStep, setFailedStep] = useState<FailedStep | null>(null);
  const [archive, setArchive] = useState<Archive | null>(null);

  useEffect(
    () => () => {
      if (running.current) showToast('The export stopped when you left Settings.');
      running.current?.abort();
      discardArchiveFile();
    },
    [],
  );

  async function start() {
    if (waiting > 0 && !(await askToGoOnWithout(waiting))) return;
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    setArchive(null);
    setProgress({ records: 0, photosDone: 0, photoCount: 0 });
    try {
      const made = await runExport({
        handle: profile.handle,
        zone,
        signal,
        onProgress: setProgress,
        onFailedStep: setFailedStep,
      });
      setArchive(made);
      void saveArchive(made);
    } catch (error) {
      discardArchiveFile();
      if (!signal.aborted)
        tellFault('This device couldn’t store the archive. Free up some space and try again.', error);
    } finally {
      running.current = null;
      setProgress(null);
      setFailedStep(null);
    }
  }

  return { progress, failedStep, archive, start, cancel: () => running.current?.abort() };
}
